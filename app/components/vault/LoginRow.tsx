import type { ReactElement } from "react"

import { ListRow, type ListRowProps } from "@app/components/base/ListRow"
import type { Login } from "@core/vault/model"

import { ItemIcon } from "./ItemIcon"

interface LoginRowProps extends Pick<ListRowProps, "trailing" | "onPress"> {
  login: Login
}

export function LoginRow({ login, ...rowProps }: LoginRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<ItemIcon item={login} />}
      title={login.title}
      subtitle={login.username || login.websites[0]}
      isTruncated
    />
  )
}
