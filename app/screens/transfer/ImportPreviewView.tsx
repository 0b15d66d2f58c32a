import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { FileCard } from "@app/components/base/FileCard"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { ScreenTitle } from "@app/components/base/ScreenTitle"
import { ItemCountsCard } from "@app/components/vault/ItemCountsCard"
import { t } from "@app/i18n/translate"

import { ImportResultList } from "./ImportResultList"
import type { ImportSummary } from "./useImportFlow"

interface ImportPreviewViewProps {
  summary: ImportSummary
  onImport: () => void
  onBack: () => void
}

export function ImportPreviewView({
  summary,
  onImport,
  onBack,
}: ImportPreviewViewProps): ReactElement {
  const { fileName, format, plan } = summary
  const count = plan.newItems.length
  return (
    <Screen
      preset="fixed"
      header={<Header onLeave={onBack} />}
      footer={<Button label={t("transfer.import.action", { count })} onPress={onImport} />}
    >
      <ImportResultList plan={plan} isImported={false}>
        <ScreenTitle
          title={t("transfer.import.previewTitle", { count })}
          message={t("transfer.import.previewMessage")}
        />
        <FileCard name={fileName} details={t(`transfer.format.${format}`)} />
        <ItemCountsCard items={plan.newItems.map(({ item }) => item)} />
      </ImportResultList>
    </Screen>
  )
}
