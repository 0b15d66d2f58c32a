import { format } from "date-fns/format"

import { showErrorToast } from "@app/components/base/toasts"
import { useConfirmUser } from "@app/hooks/useConfirmUser"
import { useFiles } from "@app/hooks/useFiles"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { useSession, useVaultStore } from "@app/stores/storeContexts"
import { encryptBackup } from "@core/backup/backupEncryption"
import { recordBackup } from "@core/backup/backupStatus"
import { getTimestamp } from "@core/clock"

export interface SavedBackup {
  fileName: string
  itemCount: number
}

/** Returns a function that saves a backup file, or resolves to null when it saved none. */
export function useBackupExport(): (passphrase: string) => Promise<SavedBackup | null> {
  const { clock, crypto } = useServices()
  const navigation = useAppNavigation()
  const session = useSession()
  const vaultStore = useVaultStore()
  const confirmUser = useConfirmUser()
  const { saveFile } = useFiles()

  async function exportBackup(passphrase: string): Promise<SavedBackup | null> {
    if (!(await confirmUser(t("backup.export.prompt")))) return null
    const { vault } = vaultStore
    const now = getTimestamp(clock)
    const bytes = await encryptBackup(crypto, recordBackup(vault, vault, now), passphrase)
    const isAbandoned = session.vaultStore !== vaultStore || !navigation.isFocused()
    if (isAbandoned) return null

    const fileName = `fernkey-backup-${format(now, "yyyy-MM-dd")}.json`
    const { kind } = await saveFile({ name: fileName, bytes })
    if (kind === "cancelled") return null
    if (kind === "failed") throw new Error(`Could not write ${fileName}`)

    try {
      // The vault can lock while the picker is open.
      session.vaultStore?.update((latestVault) => recordBackup(latestVault, vault, now))
    } catch {
      // The file is saved, perhaps to another drive than the full one. Only the reminder remains.
    }
    return { fileName, itemCount: vault.items.length }
  }

  return (passphrase) =>
    exportBackup(passphrase).catch(() => {
      showErrorToast(t("backup.export.failed"))
      return null
    })
}
