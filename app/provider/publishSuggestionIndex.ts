import { t } from "@app/i18n/translate"
import type { AutofillService } from "@app/services/AutofillService"
import { buildSuggestionIndex } from "@core/provider/buildSuggestionIndex"
import type { Vault } from "@core/vault/model"

/** Returns the label that replaces account names, or null when they are shown. */
export function getHiddenLabel({ settings }: Vault): string | null {
  return settings.hidesAccountNames ? t("provider.hiddenAccount") : null
}

/** Resolves to false after a failure. The index only suggests, and a return to the app retries. */
export function publishSuggestionIndex(
  autofill: Pick<AutofillService, "publishIndex">,
  vault: Vault
): Promise<boolean> {
  const index = buildSuggestionIndex(vault, getHiddenLabel(vault))
  return autofill.publishIndex(JSON.stringify(index)).then(
    () => true,
    () => false
  )
}
