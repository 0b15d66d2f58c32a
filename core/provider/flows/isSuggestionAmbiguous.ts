import type { Vault } from "@core/vault/model"

/** With account names hidden, suggestions look alike, so a tap cannot choose among several. */
export function isSuggestionAmbiguous(vault: Vault, accountCount: number): boolean {
  return vault.settings.hidesAccountNames && accountCount > 1
}
