import { t } from "@app/i18n/translate"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import type { Transition } from "@core/provider/FlowState"
import { getAccountName } from "@core/vault/accounts"
import type { Login, Passkey } from "@core/vault/model"

import type { ContentRow, SheetContext } from "./SheetContent"

/** A row among one site's accounts, where the username tells them apart. */
export function describeAccountRow(login: Login, run: Transition): ContentRow {
  const title = getAccountName(login)
  return { ...describeSearchRow(login, run), title, subtitle: describeSecrets(login) }
}

export function describeSearchRow(
  { id, title, username, websites }: Login,
  run: Transition
): ContentRow {
  return { id, title, subtitle: username || (websites[0] ?? ""), site: { title, websites }, run }
}

export function describePasskeyRow(
  passkey: Passkey,
  run: Transition,
  { clock }: SheetContext
): ContentRow {
  const { id, lastUsedAt } = passkey
  const title = getAccountName(passkey)
  const subtitle = lastUsedAt
    ? t("provider.accounts.passkeyUsed", { time: formatTimeAgo(lastUsedAt, clock) })
    : t("item.passkey")
  return { id, title, subtitle, icon: { name: "passkey", tone: "passkey" }, run }
}

function describeSecrets({ title, password, totp }: Login): string {
  if (password === "") return totp ? t("provider.accounts.code", { title }) : title
  return t(totp ? "provider.accounts.passwordAndCode" : "provider.accounts.password", { title })
}
