import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import Import from "lucide-react-native/icons/import"
import Share from "lucide-react-native/icons/share"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { Header } from "@app/components/base/Header"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Screen } from "@app/components/base/Screen"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"

import { BackupStatusCard } from "./BackupStatusCard"

export function BackupScreen({ navigation }: ScreenProps<"Backup">): ReactElement {
  return (
    <Screen header={<Header />} title={t("backup.title")}>
      <BackupStatusCard onExport={() => navigation.navigate("ExportBackup")} />
      <Card title={t("backup.bringIn")} hasTiles>
        <ListRow
          leading={<IconTile icon={ArchiveRestore} />}
          title={t("backup.import.title")}
          subtitle={t("backup.importBackupHint")}
          onPress={() => navigation.navigate("ImportBackup")}
        />
        <ListRow
          leading={<IconTile icon={Import} tone="info" />}
          title={t("backup.importItems")}
          subtitle={t("backup.importItemsHint")}
          onPress={() => navigation.navigate("ImportItems")}
        />
      </Card>
      <Card title={t("backup.takeOut")}>
        <ListRow
          leading={<IconTile icon={Share} tone="passkey" />}
          title={t("backup.exportItems")}
          subtitle={t("backup.exportItemsHint")}
          onPress={() => navigation.navigate("ExportItems")}
        />
      </Card>
    </Screen>
  )
}
