import { addDays } from "date-fns/addDays"

import type { BackupStatus, Vault } from "@core/vault/model"

const REMINDER_INTERVAL_DAYS = 14

export type ReminderReason = "newPasskey" | "imported" | "noBackup" | "oldChanges"

export function updateBackupStatus(vault: Vault, changes: Partial<BackupStatus>): Vault {
  return { ...vault, backupStatus: { ...vault.backupStatus, ...changes } }
}

/** Records a backup of `exportedVault`. Changes that `vault` has gained since then stay counted. */
export function recordBackup(vault: Vault, exportedVault: Vault, exportedAt: string): Vault {
  const changeCount = vault.backupStatus.changeCount - exportedVault.backupStatus.changeCount
  const firstChangeAt = changeCount > 0 ? exportedAt : null
  return updateBackupStatus(vault, { lastBackupAt: exportedAt, changeCount, firstChangeAt })
}

/** Returns why the user should make a backup now. A dismissal covers the reasons before it. */
export function getReminderReason(vault: Vault, now: string): ReminderReason | null {
  if (vault.items.length === 0) return null
  const { lastBackupAt, firstChangeAt, lastImportAt, reminderDismissedAt } = vault.backupStatus
  const acknowledgedAt = getLaterTimestamp(lastBackupAt, reminderDismissedAt)

  if (lastImportAt !== null && lastImportAt > acknowledgedAt) return "imported"
  if (acknowledgedAt === "") return "noBackup"
  if (vault.items.some((item) => item.type === "passkey" && item.createdAt > acknowledgedAt)) {
    return "newPasskey"
  }
  if (firstChangeAt === null) return null
  const dueDate = addDays(getLaterTimestamp(firstChangeAt, acknowledgedAt), REMINDER_INTERVAL_DAYS)
  return now >= dueDate.toISOString() ? "oldChanges" : null
}

/** Returns "", which sorts before every timestamp, when both are null. */
function getLaterTimestamp(first: string | null, second: string | null): string {
  return [first ?? "", second ?? ""].sort()[1] ?? ""
}
