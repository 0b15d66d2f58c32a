import { showErrorToast } from "@app/components/base/toasts"
import { t } from "@app/i18n/translate"
import { useSession } from "@app/stores/storeContexts"

/** Returns a function that shows the biometric prompt, and a toast when it fails. */
export function useConfirmUser(): (promptTitle: string) => Promise<boolean> {
  const session = useSession()
  return async (promptTitle) => {
    const outcome = await session.confirmUser(promptTitle)
    if (outcome !== "ok" && outcome !== "cancelled") showErrorToast(t("lock.promptFailed"))
    return outcome === "ok"
  }
}
