import { getRegistrableDomain } from "@core/matching/domains"
import type { Login } from "@core/vault/model"

/** Returns the groups of logins that share a password across different accounts, largest first. */
export function findReusedGroups(logins: readonly Login[]): Login[][] {
  const groupsByPassword = new Map<string, Login[]>()
  for (const login of logins) {
    const group = groupsByPassword.get(login.password)
    if (group) group.push(login)
    else groupsByPassword.set(login.password, [login])
  }
  return [...groupsByPassword.values()]
    .filter(hasSeveralAccounts)
    .sort((first, second) => second.length - first.length)
}

function hasSeveralAccounts(group: Login[]): boolean {
  const firstLogin = group[0]
  if (!firstLogin || group.length === 1) return false
  return group.some((login) => getAccountKey(login) !== getAccountKey(firstLogin))
}

/** Browsers export one account several times, once for each subdomain that it was used on. */
function getAccountKey({ id, username, websites: [host] }: Login): string {
  if (host === undefined) return id
  return `${getRegistrableDomain(host) ?? host} ${username.toLowerCase()}`
}
