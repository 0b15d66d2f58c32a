import { getReplacedSecrets } from "./history"
import type { Login } from "./model"

export type LoginChanges = Partial<
  Pick<Login, "title" | "username" | "password" | "websites" | "appPackages" | "totp" | "notes">
>

/** Applies `changes` and moves a replaced password or TOTP secret to the history. */
export function editLogin(login: Login, changes: LoginChanges, now: string): Login {
  const editedLogin = { ...login, ...changes, updatedAt: now }
  const history = [...getReplacedSecrets(login, editedLogin, now), ...login.history]
  return { ...editedLogin, history }
}
