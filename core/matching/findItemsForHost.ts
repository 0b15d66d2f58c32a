import type { Login, Passkey, VaultItem } from "@core/vault/model"

import { getMatchingDomains } from "./domains"

export function findLoginsForHost(items: readonly VaultItem[], host: string): Login[] {
  const domains = getMatchingDomains(host)
  const isMatch = (website: string): boolean => domains.includes(website)
  return items.filter((item): item is Login => item.type === "login" && item.websites.some(isMatch))
}

export function findPasskeysForHost(items: readonly VaultItem[], host: string): Passkey[] {
  const domains = getMatchingDomains(host)
  return items.filter(
    (item): item is Passkey => item.type === "passkey" && domains.includes(item.rpId)
  )
}
