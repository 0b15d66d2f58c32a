import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up"
import FileX from "lucide-react-native/icons/file-x"
import type { ReactElement } from "react"

import { Button, type ButtonProps } from "@app/components/base/Button"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"

import { ReplaceVaultActions } from "./ReplaceVaultActions"
import { useUnlock } from "./useUnlock"

export function CorruptedView(): ReactElement {
  return (
    <Screen footer={<ReplaceVaultActions />}>
      <StateView
        icon={FileX}
        tone="danger"
        title={t("lock.corrupted.title")}
        message={t("lock.corrupted.message")}
      >
        <RetryButton preset="text" />
      </StateView>
    </Screen>
  )
}

export function NewerFormatView(): ReactElement {
  return (
    <Screen footer={<RetryButton preset="secondary" />}>
      <StateView
        icon={CircleArrowUp}
        tone="info"
        title={t("lock.newerFormat.title")}
        message={t("lock.newerFormat.message")}
      />
    </Screen>
  )
}

function RetryButton({ preset }: Pick<ButtonProps, "preset">): ReactElement {
  const { unlock, isUnlocking } = useUnlock()
  return (
    <Button
      preset={preset}
      label={t("common.tryAgain")}
      isLoading={isUnlocking}
      onPress={() => unlock("biometric")}
    />
  )
}
