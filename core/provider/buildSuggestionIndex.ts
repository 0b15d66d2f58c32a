import {
  EMAIL_PATTERN,
  NEW_PASSWORD_PATTERN,
  ONE_TIME_CODE_PATTERN,
  PASSWORD_PATTERN,
  USERNAME_PATTERN,
} from "@core/forms/keywords"
import { getAccountName } from "@core/vault/accounts"
import { isPasskey } from "@core/vault/items"
import type { Passkey, Vault, VaultItem } from "@core/vault/model"

import { listTrustedBrowsers, sharesLogins } from "./callers/apps"
import { listCredentialItems } from "./listCredentialItems"
import type { SuggestionIndex, Suggestions } from "./SuggestionIndex"

/** `hiddenLabel` replaces every account name and title, unless it is null. */
export function buildSuggestionIndex(vault: Vault, hiddenLabel: string | null): SuggestionIndex {
  return {
    ...buildSuggestions(listCredentialItems(vault), hiddenLabel),
    browsers: listTrustedBrowsers(vault),
    appLinks: vault.assetLinks
      .filter(({ relations }) => sharesLogins(relations))
      .map(({ domain, packageName, certificateHash }) => ({
        domain,
        packageName,
        certificateHash,
      })),
    fieldPattern: [USERNAME_PATTERN, EMAIL_PATTERN, PASSWORD_PATTERN]
      .map(({ source }) => source)
      .join("|"),
    newPasswordPattern: NEW_PASSWORD_PATTERN.source,
    oneTimeCodePattern: ONE_TIME_CODE_PATTERN.source,
  }
}

export function buildSuggestions(
  items: readonly VaultItem[],
  hiddenLabel: string | null
): Suggestions {
  const suggestions: Suggestions = { logins: [], passkeys: [] }
  const getPasskeyLabel = createPasskeyLabeler(items.filter(isPasskey))
  for (const item of items) {
    const title = hiddenLabel === null ? item.title : ""
    if (item.type === "login" && item.websites.length + item.appPackages.length > 0) {
      suggestions.logins.push({
        itemId: item.id,
        label: hiddenLabel ?? getAccountName(item),
        title,
        domains: item.websites,
        apps: item.appPackages,
        hasPassword: item.password !== "",
        hasCode: item.totp !== null,
      })
    } else if (item.type === "passkey") {
      suggestions.passkeys.push({
        itemId: item.id,
        label: hiddenLabel ?? getPasskeyLabel(item),
        title,
        rpId: item.rpId,
        credentialId: item.credentialId,
        userHandle: item.userHandle,
        backupEligible: item.backupEligible,
      })
    }
  }
  return suggestions
}

/** An account's earlier passkeys get their creation date, so that no two suggestions look alike. */
function createPasskeyLabeler(passkeys: Passkey[]): (passkey: Passkey) => string {
  const getAccountKey = ({ rpId, userHandle }: Passkey): string => `${rpId} ${userHandle}`
  const newestByAccount = new Map<string, Passkey>()
  for (const passkey of passkeys) {
    const key = getAccountKey(passkey)
    const newest = newestByAccount.get(key)
    if (!newest || passkey.createdAt >= newest.createdAt) newestByAccount.set(key, passkey)
  }

  return (passkey) => {
    const name = getAccountName(passkey)
    const isNewest = newestByAccount.get(getAccountKey(passkey)) === passkey
    return isNewest ? name : `${name} (${passkey.createdAt.slice(0, "YYYY-MM-DD".length)})`
  }
}
