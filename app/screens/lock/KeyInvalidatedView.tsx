import { type ReactElement, useCallback } from "react"
import KeyRound from "lucide-react-native/icons/key-round"

import { Button } from "@app/components/base/Button"
import { Notice } from "@app/components/base/Notice"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { useSystemStatus } from "@app/hooks/useSystemStatus"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"

import { ReplaceVaultActions } from "./ReplaceVaultActions"
import { useUnlock } from "./useUnlock"

export function KeyInvalidatedView(): ReactElement {
  const { keyStore } = useServices()
  const { unlock, isUnlocking, lastAttempt } = useUnlock()
  const outcome = lastAttempt?.outcome
  const hasFallbackKey = useSystemStatus(
    useCallback(() => keyStore.hasKey("deviceCredential"), [keyStore])
  )
  const isRecoverable = hasFallbackKey !== false && outcome !== "keyInvalidated"

  return (
    <Screen
      footer={
        <>
          {isRecoverable && (
            <Button
              label={t("lock.keyInvalidated.recover")}
              isLoading={isUnlocking}
              onPress={() => unlock("deviceCredential")}
            />
          )}
          <ReplaceVaultActions isPrimary={!isRecoverable} />
        </>
      }
    >
      <StateView
        icon={KeyRound}
        tone={isRecoverable ? "warning" : "danger"}
        title={t("lock.keyInvalidated.title")}
        message={t(`lock.keyInvalidated.${isRecoverable ? "recoverableMessage" : "message"}`)}
      >
        {(outcome === "authenticationFailed" || outcome === "lockedOut") && (
          <Notice tone="danger">{t("lock.promptFailed")}</Notice>
        )}
      </StateView>
    </Screen>
  )
}
