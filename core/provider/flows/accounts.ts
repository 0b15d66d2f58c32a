import type { Login, Passkey } from "@core/vault/model"

/** Returns a copy of `items` with the most recently used first. */
export function sortByLastUse<Item extends Login | Passkey>(items: readonly Item[]): Item[] {
  const getUseTime = ({ lastUsedAt }: Item): number => (lastUsedAt ? Date.parse(lastUsedAt) : 0)
  return [...items].sort((first, second) => getUseTime(second) - getUseTime(first))
}

export function filterByUsername(logins: readonly Login[], username: string): Login[] {
  return logins.filter((login) => login.username.toLowerCase() === username.toLowerCase())
}
