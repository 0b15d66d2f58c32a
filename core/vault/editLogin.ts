import type { HistoryEntry, Login, TotpSecret } from "./model"

export type LoginChanges = Partial<
  Pick<Login, "title" | "username" | "password" | "websites" | "appPackages" | "totp" | "notes">
>

/** Returns true when both secrets generate the same codes. */
export function isSameTotp(first: TotpSecret, second: TotpSecret | null): boolean {
  return (
    first.secret === second?.secret &&
    first.algorithm === second.algorithm &&
    first.digits === second.digits &&
    first.period === second.period
  )
}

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

/** Applies `changes` and moves a replaced password or TOTP secret to the history. */
export function editLogin(login: Login, changes: LoginChanges, now: string): Login {
  const editedLogin = { ...login, ...changes, updatedAt: now }
  const history = [...getReplacedSecrets(login, editedLogin, now), ...login.history]
  return { ...editedLogin, history }
}
