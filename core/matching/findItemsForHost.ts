import { isLogin } from "@core/vault/items"
import type { Login, VaultItem } from "@core/vault/model"

import { getMatchingDomains } from "./domains"

/** Returns the logins and passkeys that match `host`. */
export function findItemsForHost(items: readonly VaultItem[], host: string): VaultItem[] {
  const domains = new Set(getMatchingDomains(host))
  const isMatch = domains.has.bind(domains)
  return items.filter((item) =>
    item.type === "login"
      ? item.websites.some(isMatch)
      : item.type === "passkey" && isMatch(item.rpId)
  )
}

export function findLoginsForHost(items: readonly VaultItem[], host: string): Login[] {
  return findItemsForHost(items, host).filter(isLogin)
}
