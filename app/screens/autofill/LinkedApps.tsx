import type { ReactElement } from "react"

import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { editLogin } from "@core/vault/editLogin"
import type { Login } from "@core/vault/model"
import { findLogin, putItems } from "@core/vault/operations"

import { AppList } from "./AppList"

export function LinkedApps({ login }: { login: Login }): ReactElement {
  const updateVault = useVaultUpdate()

  function removeApp(packageName: string): void {
    updateVault((vault, now) => {
      const latestLogin = findLogin(vault, login.id)
      if (!latestLogin) return vault
      const appPackages = latestLogin.appPackages.filter((app) => app.packageName !== packageName)
      return putItems(vault, [editLogin(latestLogin, { appPackages }, now)], now)
    })
  }

  return <AppList preset="linkedApps" apps={login.appPackages} onRemove={removeApp} />
}
