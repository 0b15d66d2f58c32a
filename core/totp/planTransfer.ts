import type { RandomSource } from "@core/crypto/CryptoProvider"
import { generateUuid } from "@core/crypto/uuid"
import { isLogin } from "@core/vault/items"
import type { Login } from "@core/vault/model"
import { filterItems } from "@core/vault/search/filterItems"
import type { SearchEntry } from "@core/vault/search/searchIndex"

import type { TotpAssignment } from "./assignTotps"
import { isSameTotp } from "./isSameTotp"
import type { TransferEntry } from "./parseTransferCode"
import { isSameAccount, suggestLogins } from "./suggestLogins"
import type { Transfer } from "./transfer"

export interface PlannedEntry {
  entry: TransferEntry
  outcome: "attached" | "created" | "duplicate" | "rejected"
  /** The stored login that receives the secret, or already has it. */
  login?: Login
  /** Present when the entry changes the vault. */
  assignment?: TotpAssignment
}

/**
 * Decides where each account of a transfer goes. A secret joins a stored login only when exactly
 * one fits both its issuer and its account name, and it never replaces another secret.
 */
export function planTransfer(
  crypto: RandomSource,
  index: readonly SearchEntry[],
  transfer: Transfer
): PlannedEntry[] {
  const loginsWithTotp = filterItems(index, "", "codes").filter(isLogin)
  const plan: PlannedEntry[] = []

  function canReceiveTotp(login: Login): boolean {
    return !login.totp && !plan.some((plannedEntry) => plannedEntry.login === login)
  }

  function planEntry(entry: TransferEntry): PlannedEntry {
    if (entry.kind !== "ok") return { entry, outcome: "rejected" }
    const { totp } = entry

    const owner = loginsWithTotp.find((login) => isSameTotp(totp, login.totp))
    if (owner || plan.some(({ assignment }) => assignment && isSameTotp(totp, assignment.totp))) {
      return { entry, outcome: "duplicate", login: owner }
    }

    const matches = suggestLogins(index, totp).filter((login) => isSameAccount(login, totp))
    const [login] = matches
    if (login && matches.length === 1 && totp.issuer !== "" && canReceiveTotp(login)) {
      return { entry, outcome: "attached", login, assignment: { loginId: login.id, totp } }
    }
    return { entry, outcome: "created", assignment: { loginId: generateUuid(crypto), totp } }
  }

  for (const entry of transfer.parts.flatMap((part) => part.entries)) plan.push(planEntry(entry))
  return plan
}
