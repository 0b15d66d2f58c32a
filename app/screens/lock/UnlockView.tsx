import { type ReactElement, useEffect } from "react"
import { when } from "mobx"

import { Button } from "@app/components/base/Button"
import { Logo } from "@app/components/base/Logo"
import { Notice } from "@app/components/base/Notice"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { hideToast } from "@app/components/base/toasts"
import { useSensor } from "@app/hooks/useSensor"
import { t } from "@app/i18n/translate"
import { useSession } from "@app/stores/storeContexts"

import { UnlockFailedView } from "./UnreadableVaultViews"
import { useUnlock } from "./useUnlock"

/** A sensor that reads nothing never locks out, so the user can only cancel its prompt. */
const MAX_ATTEMPT_COUNT = 5

export function UnlockView({ promptsOnOpen }: { promptsOnOpen: boolean }): ReactElement {
  const { autoLock } = useSession()
  const sensor = useSensor()
  const { unlock, isUnlocking, attemptCount, lastAttempt } = useUnlock()
  const outcome = lastAttempt?.outcome
  const hasFailed =
    outcome === "lockedOut" ||
    outcome === "authenticationFailed" ||
    attemptCount >= MAX_ATTEMPT_COUNT

  // A toast can name an item or show a code.
  useEffect(hideToast, [])

  useEffect(() => {
    if (!promptsOnOpen) return
    return when(
      () => autoLock.appState === "active",
      () => unlock("biometric")
    )
  }, [autoLock, promptsOnOpen, unlock])

  if (lastAttempt?.slot === "deviceCredential" && outcome === "authenticationFailed") {
    return <UnlockFailedView isUnlocking={isUnlocking} onRetry={() => unlock("biometric")} />
  }

  return (
    <Screen
      footer={
        <>
          {hasFailed && (
            <Button
              preset="secondary"
              label={t("lock.unlock.useScreenLock")}
              isDisabled={isUnlocking}
              onPress={() => unlock("deviceCredential")}
            />
          )}
          <Button
            icon={sensor.icon}
            label={t("lock.unlock.action")}
            isLoading={isUnlocking}
            onPress={() => unlock("biometric")}
          />
        </>
      }
    >
      <StateView
        icon={<Logo size={88} />}
        title={t("lock.unlock.title")}
        message={t("lock.unlock.message", { sensor: sensor.name })}
      >
        {hasFailed && (
          <Notice tone="warning">
            {t(outcome === "lockedOut" ? "lock.unlock.lockedOut" : "lock.unlock.failed")}
          </Notice>
        )}
      </StateView>
    </Screen>
  )
}
