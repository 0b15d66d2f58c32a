import type { ReactElement } from "react"

import { ListRow, type ListRowProps } from "@app/components/base/ListRow"
import { t } from "@app/i18n/translate"
import type { Login } from "@core/vault/model"

import { ItemIcon } from "./ItemIcon"

interface LoginRowProps extends Pick<ListRowProps, "trailing" | "onPress"> {
  login: Login
}

export function getLoginSubtitle({ title, username, websites }: Login): string {
  return username || (websites.find((website) => website !== title) ?? t("item.noUsername"))
}

export function LoginRow({ login, ...rowProps }: LoginRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<ItemIcon item={login} />}
      title={login.title}
      subtitle={getLoginSubtitle(login)}
      isTruncated
    />
  )
}
