import { showErrorToast } from "@app/components/base/toasts"
import { t } from "@app/i18n/translate"
import { useVaultStore } from "@app/stores/storeContexts"
import type { TimedVaultChange } from "@app/stores/VaultStore"

/** Returns a function that saves a change. After a failure it shows a toast and returns false. */
export function useVaultUpdate(): (change: TimedVaultChange) => boolean {
  const vaultStore = useVaultStore()
  return (change) => {
    try {
      vaultStore.update(change)
      return true
    } catch {
      showErrorToast(t("common.saveFailed"))
      return false
    }
  }
}
