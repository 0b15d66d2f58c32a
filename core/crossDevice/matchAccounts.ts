import { findItemsForHost } from "@core/matching/findItemsForHost"
import { getAccountName, isSameUsername, sortByLastUse } from "@core/vault/accounts"
import { isLogin, isPasskey } from "@core/vault/items"
import type { LinkedAccount, Login, Passkey, Vault, VaultItem } from "@core/vault/model"
import { findLogin } from "@core/vault/operations"
import { isRpIdValidForOrigin } from "@core/webauthn/client/rpId"

import type { CrossDeviceRequest } from "./verifyRequestCode"

/** An identity that can answer a request. `id` is the item id or the linked account's id. */
export type Account = { id: string; name: string } & (
  | { method: "password"; login: Login }
  | { method: "passkey"; passkey: Passkey }
  | { method: "linkedAccount"; linkedAccount: LinkedAccount }
)

export type AccountMatch =
  /** `accounts` is empty when the vault has nothing for the site. */
  | { kind: "ok"; accounts: Account[] }
  /** The request names an account that the vault does not have for the site. */
  | { kind: "mismatch" }

type AccountQuery = Pick<CrossDeviceRequest, "authMethod" | "requestedAccount" | "site">

/** Lists passkeys before passwords, and within each the most recently used first. */
export function matchAccounts(vault: Vault, query: AccountQuery): AccountMatch {
  const accounts =
    query.authMethod === "linkedAccount"
      ? findLinkedAccounts(vault, query)
      : findSiteAccounts(vault, query)
  const isMismatch = query.requestedAccount !== null && accounts.length === 0
  return isMismatch ? { kind: "mismatch" } : { kind: "ok", accounts }
}

function findLinkedAccounts({ linkedAccount }: Vault, query: AccountQuery): Account[] {
  if (!linkedAccount || !isRequestedName(linkedAccount.handle, query)) return []
  const { accountId, handle } = linkedAccount
  return [{ id: accountId, name: handle, method: "linkedAccount", linkedAccount }]
}

function findSiteAccounts(vault: Vault, query: AccountQuery): Account[] {
  const siteItems = findItemsForHost(vault.items, query.site.host)
  const passkeys =
    query.authMethod === "siteCredential" ? selectPasskeys(vault, siteItems, query) : []
  const hasPasskey = ({ id, username }: Login): boolean =>
    passkeys.some(({ loginId, userName }) => loginId === id || isSameUsername(userName, username))
  const logins = siteItems
    .filter(isLogin)
    .filter((login) => login.password !== "" && isRequestedName(login.username, query))
    .filter((login) => !hasPasskey(login))

  return [
    ...sortByLastUse(passkeys).map(toPasskeyAccount),
    ...sortByLastUse(logins).map(toPasswordAccount),
  ]
}

function selectPasskeys(vault: Vault, siteItems: VaultItem[], query: AccountQuery): Passkey[] {
  return siteItems
    .filter(isPasskey)
    .filter(({ rpId }) => isRpIdValidForOrigin(rpId, query.site))
    .filter(
      ({ userName, loginId }) =>
        isRequestedName(userName, query) ||
        isRequestedName(findLogin(vault, loginId)?.username ?? "", query)
    )
}

function toPasskeyAccount(passkey: Passkey): Account {
  return { id: passkey.id, name: getAccountName(passkey), method: "passkey", passkey }
}

function toPasswordAccount(login: Login): Account {
  return { id: login.id, name: getAccountName(login), method: "password", login }
}

function isRequestedName(name: string, { requestedAccount }: AccountQuery): boolean {
  return requestedAccount === null || isSameUsername(name, requestedAccount)
}
