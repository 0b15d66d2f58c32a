import { showToast } from "@app/components/base/toasts"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { assignTotps } from "@core/totp/assignTotps"
import type { TotpSecret } from "@core/vault/model"

/** Returns a function that stores a secret in a login, which it creates if the id is new. */
export function useSaveTotp(): (loginId: string, totp: TotpSecret) => boolean {
  const updateVault = useVaultUpdate()
  return (loginId, totp) => {
    const isSaved = updateVault((vault, now) =>
      assignTotps(vault, [{ loginId, totp }], { now, defaultTitle: t("authenticator.untitled") })
    )
    if (isSaved) showToast(t("authenticator.added"))
    return isSaved
  }
}
