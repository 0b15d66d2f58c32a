import { StyleSheet, View } from "react-native"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import type { BackupStatus } from "@core/vault/model"

export const BackupStatusCard = observer(function BackupStatusCard({
  onExport,
}: {
  onExport: () => void
}): ReactElement {
  const { clock } = useServices()
  const { backupStatus, items } = useVaultStore().vault
  const { lastBackupAt, changeCount } = backupStatus
  const isUpToDate = lastBackupAt !== null && changeCount === 0

  return (
    <Card>
      <View style={styles.content}>
        <ListRow
          leading={
            <IconTile
              icon={isUpToDate ? ShieldCheck : TriangleAlert}
              tone={isUpToDate ? "primary" : "warning"}
              size={48}
            />
          }
          title={getStatusTitle(backupStatus)}
          subtitle={
            lastBackupAt === null
              ? t("backup.status.neverDetails", { count: items.length })
              : t("backup.status.lastBackup", { time: formatTimeAgo(lastBackupAt, clock) })
          }
          style={styles.status}
        />
        <Text preset="secondary">{t("backup.status.explanation")}</Text>
        <Button label={t("backup.export.title")} onPress={onExport} />
      </View>
    </Card>
  )
})

function getStatusTitle({ lastBackupAt, changeCount }: BackupStatus): string {
  if (lastBackupAt === null) return t("backup.status.never")
  if (changeCount === 0) return t("backup.status.upToDate")
  return t("backup.status.changes", { count: changeCount })
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: spacing.lg },
  status: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
})
