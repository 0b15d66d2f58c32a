import { isSameTotp } from "@core/totp/isSameTotp"

import type { HistoryEntry, Login } from "./model"

/** Returns history entries for the password and TOTP secret of `previous` that `next` drops. */
export function getReplacedSecrets(previous: Login, next: Login, now: string): HistoryEntry[] {
  const entries: HistoryEntry[] = []
  if (previous.password !== "" && previous.password !== next.password) {
    entries.push({ kind: "password", password: previous.password, replacedAt: now })
  }
  if (previous.totp && !isSameTotp(previous.totp, next.totp)) {
    entries.push({ kind: "totp", totp: previous.totp, replacedAt: now })
  }
  return entries
}

/** Returns a copy of `entries` with the newest first. */
export function sortHistory(entries: readonly HistoryEntry[]): HistoryEntry[] {
  return [...entries].sort(
    (first, second) => Date.parse(second.replacedAt) - Date.parse(first.replacedAt)
  )
}
