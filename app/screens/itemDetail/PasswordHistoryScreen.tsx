import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import { formatTotpUri } from "@core/totp/formatOtpUri"
import { findLogin } from "@core/vault/operations"

import { MissingItem } from "./MissingItem"
import { SecretRow } from "./SecretRow"

export const PasswordHistoryScreen = observer(function PasswordHistoryScreen({
  route,
}: ScreenProps<"PasswordHistory">): ReactElement {
  const { clock } = useServices()
  const login = findLogin(useVaultStore().vault, route.params.itemId)
  if (!login) return <MissingItem />

  return (
    <Screen header={<Header />} title={t("item.history.title")} message={t("item.history.message")}>
      <Card>
        {login.history.map((entry, index) => (
          <SecretRow
            key={index}
            name={t(entry.kind === "password" ? "item.password" : "item.history.totpName")}
            label={t(`item.history.${entry.kind}`, {
              time: formatTimeAgo(entry.replacedAt, clock),
            })}
            // The bare secret would lose the algorithm, digits and period when it is pasted back.
            secret={entry.kind === "password" ? entry.password : formatTotpUri(entry.totp)}
          />
        ))}
      </Card>
    </Screen>
  )
})
