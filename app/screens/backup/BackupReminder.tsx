import Archive from "lucide-react-native/icons/archive"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ReminderCard } from "@app/components/base/ReminderCard"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { getReminderReason, updateBackupStatus } from "@core/backup/backupStatus"
import { getTimestamp } from "@core/clock"

export const BackupReminder = observer(function BackupReminder({
  fallback,
}: {
  fallback: ReactElement | null
}): ReactElement | null {
  const navigation = useAppNavigation()
  const updateVault = useVaultUpdate()
  const reason = getReminderReason(useVaultStore().vault, getTimestamp(useServices().clock))
  if (reason === null) return fallback

  return (
    <ReminderCard
      icon={Archive}
      tone="warning"
      title={t("backup.reminder.title")}
      message={t(`backup.reminder.${reason}`)}
      onPress={() => navigation.navigate("Backup")}
      onDismiss={() =>
        updateVault((vault, now) => updateBackupStatus(vault, { reminderDismissedAt: now }))
      }
    />
  )
})
