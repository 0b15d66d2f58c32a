import { type ReactElement, useState } from "react"
import CircleCheck from "lucide-react-native/icons/circle-check"
import LockOpen from "lucide-react-native/icons/lock-open"
import Share from "lucide-react-native/icons/share"
import Trash from "lucide-react-native/icons/trash"
import { observer } from "mobx-react-lite"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { FileCard } from "@app/components/base/FileCard"
import { Header } from "@app/components/base/Header"
import { Notice } from "@app/components/base/Notice"
import { RadioRow } from "@app/components/base/RadioRow"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { useSensor } from "@app/hooks/useSensor"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { useVaultStore } from "@app/stores/storeContexts"
import { EXPORT_FORMATS, type ExportFormat } from "@core/exporters/exportItems"

import { IncompatiblePasskeys } from "./IncompatiblePasskeys"
import { type SavedExport, useItemExport } from "./useItemExport"

export const ExportItemsScreen = observer(function ExportItemsScreen({
  navigation,
}: ScreenProps<"ExportItems">): ReactElement {
  const { items } = useVaultStore()
  const sensor = useSensor()
  const saveExport = useItemExport()
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>("bitwarden")
  const [isExporting, setIsExporting] = useState(false)
  const [savedExport, setSavedExport] = useState<SavedExport | null>(null)

  async function exportVault(): Promise<void> {
    setIsExporting(true)
    setSavedExport(await saveExport(selectedFormat))
    setIsExporting(false)
  }

  const doneButton = <Button label={t("common.done")} onPress={() => navigation.goBack()} />

  if (savedExport) {
    return (
      <Screen footer={doneButton}>
        <StateView
          icon={CircleCheck}
          title={t("transfer.export.doneTitle")}
          message={t("transfer.export.doneMessage")}
        >
          <Notice tone="warning" icon={Trash} title={t("transfer.export.deleteTitle")}>
            {t("transfer.export.deleteMessage")}
          </Notice>
          <IncompatiblePasskeys items={items} format={selectedFormat} />
          <FileCard
            name={savedExport.fileName}
            details={t("backup.itemCount", { count: savedExport.itemCount })}
          />
        </StateView>
      </Screen>
    )
  }

  if (items.length === 0) {
    return (
      <Screen header={<Header title={t("transfer.export.title")} />} footer={doneButton}>
        <StateView
          icon={Share}
          title={t("transfer.export.emptyTitle")}
          message={t("transfer.export.emptyMessage")}
        />
      </Screen>
    )
  }

  return (
    <Screen
      header={<Header />}
      title={t("transfer.export.title")}
      message={t("transfer.export.message")}
      footer={
        <Button
          icon={sensor.icon}
          label={t("transfer.export.action")}
          isLoading={isExporting}
          onPress={() => void exportVault()}
        />
      }
    >
      <Notice tone="danger" icon={LockOpen} title={t("transfer.export.warningTitle")}>
        {t("transfer.export.warning")}
      </Notice>
      <Card title={t("transfer.export.formats")}>
        {EXPORT_FORMATS.map((format) => (
          <RadioRow
            key={format}
            title={t(`transfer.export.${format}.name`)}
            subtitle={t(`transfer.export.${format}.hint`)}
            isSelected={format === selectedFormat}
            onPress={() => setSelectedFormat(format)}
          />
        ))}
      </Card>
      <IncompatiblePasskeys items={items} format={selectedFormat} />
    </Screen>
  )
})
