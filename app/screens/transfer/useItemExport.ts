import { format as formatDate } from "date-fns/format"

import { showErrorToast } from "@app/components/base/toasts"
import { useConfirmUser } from "@app/hooks/useConfirmUser"
import { useFiles } from "@app/hooks/useFiles"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { useSession } from "@app/stores/storeContexts"
import { getTimestamp } from "@core/clock"
import { type ExportFormat, exportItems } from "@core/exporters/exportItems"

export interface SavedExport {
  fileName: string
  itemCount: number
}

/** Returns a function that saves an unencrypted export, or resolves to null when it saved none. */
export function useItemExport(): (format: ExportFormat) => Promise<SavedExport | null> {
  const { clock, crypto } = useServices()
  const session = useSession()
  const confirmUser = useConfirmUser()
  const { saveFile } = useFiles()

  return async (format) => {
    // The vault can lock while the prompt is open.
    if (!(await confirmUser(t("transfer.export.prompt"))) || !session.vaultStore) return null

    const now = getTimestamp(clock)
    const { bytes, itemCount } = exportItems(session.vaultStore.items, { format, crypto, now })
    const fileName = `fernkey-unencrypted-${format}-${formatDate(now, "yyyy-MM-dd")}.json`
    const { kind } = await saveFile({ name: fileName, bytes })
    if (kind === "failed") showErrorToast(t("transfer.export.failed"))
    return kind === "ok" ? { fileName, itemCount } : null
  }
}
