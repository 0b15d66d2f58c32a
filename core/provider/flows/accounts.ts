import type { Login, Passkey, Vault } from "@core/vault/model"

/** Returns a copy of `items` with the most recently used first. */
export function sortByLastUse<Item extends Login | Passkey>(items: readonly Item[]): Item[] {
  const getUseTime = ({ lastUsedAt }: Item): number => (lastUsedAt ? Date.parse(lastUsedAt) : 0)
  return [...items].sort((first, second) => getUseTime(second) - getUseTime(first))
}

/** With account names hidden, suggestions look alike, so a tap cannot choose among several. */
export function isSuggestionAmbiguous(vault: Vault, accountCount: number): boolean {
  return vault.settings.hidesAccountNames && accountCount > 1
}

export function filterByUsername(logins: readonly Login[], username: string): Login[] {
  return logins.filter((login) => login.username.toLowerCase() === username.toLowerCase())
}
