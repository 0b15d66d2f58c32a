import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up"
import FileX from "lucide-react-native/icons/file-x"
import LockKeyhole from "lucide-react-native/icons/lock-keyhole"
import type { ReactElement } from "react"

import { Button, type ButtonProps } from "@app/components/base/Button"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"
import type { KeySlot } from "@core/vault/keys/KeyStore"

import { ReplaceVaultActions } from "./ReplaceVaultActions"
import { useUnlock } from "./useUnlock"

interface UnlockFailedViewProps {
  isUnlocking: boolean
  onRetry: () => void
}

/** Both prompts gave an ambiguous error, which may or may not be permanent. */
export function UnlockFailedView({ isUnlocking, onRetry }: UnlockFailedViewProps): ReactElement {
  return (
    <Screen
      footer={
        <>
          <Button label={t("common.tryAgain")} isLoading={isUnlocking} onPress={onRetry} />
          <ReplaceVaultActions isPrimary={false} />
        </>
      }
    >
      <StateView
        icon={LockKeyhole}
        tone="warning"
        title={t("lock.unlockFailed.title")}
        message={t("lock.unlockFailed.message")}
      />
    </Screen>
  )
}

export function CorruptedView(): ReactElement {
  return (
    <Screen footer={<ReplaceVaultActions />}>
      <StateView
        icon={FileX}
        tone="danger"
        title={t("lock.corrupted.title")}
        message={t("lock.corrupted.message")}
      >
        {/* A restore that was killed at its prompt leaves the wrong key in the biometric slot. */}
        <RetryButton preset="text" slot="deviceCredential" />
      </StateView>
    </Screen>
  )
}

export function NewerFormatView(): ReactElement {
  return (
    <Screen footer={<RetryButton preset="secondary" slot="biometric" />}>
      <StateView
        icon={CircleArrowUp}
        tone="info"
        title={t("lock.newerFormat.title")}
        message={t("lock.newerFormat.message")}
      />
    </Screen>
  )
}

function RetryButton({
  preset,
  slot,
}: Pick<ButtonProps, "preset"> & { slot: KeySlot }): ReactElement {
  const { unlock, isUnlocking } = useUnlock()
  return (
    <Button
      preset={preset}
      label={t("common.tryAgain")}
      isLoading={isUnlocking}
      onPress={() => unlock(slot)}
    />
  )
}
