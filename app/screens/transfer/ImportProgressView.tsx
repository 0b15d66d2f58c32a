import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { ProgressBar } from "@app/components/base/ProgressBar"
import { Screen } from "@app/components/base/Screen"
import { Spinner } from "@app/components/base/Spinner"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"

interface ImportProgressViewProps {
  fileName: string
  progress: number
  onCancel: () => void
}

export function ImportProgressView({
  fileName,
  progress,
  onCancel,
}: ImportProgressViewProps): ReactElement {
  return (
    <Screen footer={<Button preset="secondary" label={t("common.cancel")} onPress={onCancel} />}>
      <StateView
        icon={<Spinner />}
        hasItemTiles
        title={t("transfer.import.reading")}
        message={fileName}
      >
        <ProgressBar label={t("transfer.import.reading")} progress={progress} />
      </StateView>
    </Screen>
  )
}
