import { type ReactElement, useEffect } from "react"
import { when } from "mobx"

import { Button } from "@app/components/base/Button"
import { Logo } from "@app/components/base/Logo"
import { Notice } from "@app/components/base/Notice"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { hideToast } from "@app/components/base/ToastHost"
import { useSensor } from "@app/hooks/useSensor"
import { t } from "@app/i18n/translate"
import { useSession } from "@app/stores/storeContexts"

import { useUnlock } from "./useUnlock"

export function UnlockView({ promptsOnOpen }: { promptsOnOpen: boolean }): ReactElement {
  const { autoLock } = useSession()
  const sensor = useSensor()
  const { unlock, isUnlocking, outcome } = useUnlock()
  const hasFailed = outcome === "lockedOut" || outcome === "authenticationFailed"

  // A toast can name an item or show a code.
  useEffect(hideToast, [])

  useEffect(() => {
    if (!promptsOnOpen) return
    return when(
      () => autoLock.appState === "active",
      () => unlock("biometric")
    )
  }, [autoLock, promptsOnOpen, unlock])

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
