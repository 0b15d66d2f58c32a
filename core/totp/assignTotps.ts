import { editLogin } from "@core/vault/editLogin"
import { createLogin, isLogin } from "@core/vault/items"
import type { TotpSecret, Vault } from "@core/vault/model"
import { putItems } from "@core/vault/operations"

export interface TotpAssignment {
  /** An id that the vault does not have creates a login, named after the issuer. */
  loginId: string
  totp: TotpSecret
}

/** Stores each secret in its login. A replaced secret moves to that login's history. */
export function assignTotps(
  vault: Vault,
  assignments: readonly TotpAssignment[],
  { now, defaultTitle }: { now: string; defaultTitle: string }
): Vault {
  const loginsById = new Map(vault.items.filter(isLogin).map((login) => [login.id, login]))
  const changedLogins = assignments.map(({ loginId, totp }) => {
    const login = loginsById.get(loginId)
    if (login) return editLogin(login, { totp }, now)
    const title = totp.issuer || totp.label || defaultTitle
    return createLogin({ id: loginId, createdAt: now, title, username: totp.label, totp })
  })
  return putItems(vault, changedLogins, now)
}
