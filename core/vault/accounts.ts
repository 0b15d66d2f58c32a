import type { Login, Passkey } from "./model"

/** Returns a copy of `items` with the most recently used first. */
export function sortByLastUse<Item extends Login | Passkey>(items: readonly Item[]): Item[] {
  const getUseTime = ({ lastUsedAt }: Item): number => (lastUsedAt ? Date.parse(lastUsedAt) : 0)
  return [...items].sort((first, second) => getUseTime(second) - getUseTime(first))
}

/** Ignores case, as sites do for usernames and email addresses. */
export function isSameUsername(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase()
}

export function filterByUsername(logins: readonly Login[], username: string): Login[] {
  return logins.filter((login) => isSameUsername(login.username, username))
}

/** Returns the username, or the title of an item that has none. */
export function getAccountName(item: Login | Passkey): string {
  return (item.type === "login" ? item.username : item.userName) || item.title
}
