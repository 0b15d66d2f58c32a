import { showToast } from "@app/components/base/toasts"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"

/** `name` is what the toast calls the copied text. */
type Copy = (name: string, text: string) => void

export function useClipboard(): { copyText: Copy; copySecret: Copy } {
  const { clipboard, device } = useServices()
  const vaultStore = useVaultStore()

  return {
    copyText(name, text) {
      clipboard.copyText(text)
      device.playHaptic()
      showToast(t("common.copied", { name }))
    },
    copySecret(name, text) {
      const seconds = vaultStore.settings.clipboardClearSeconds
      clipboard.copySecret(text, seconds)
      device.playHaptic()
      showToast(t("common.secretCopied", { name, seconds }))
    },
  }
}
