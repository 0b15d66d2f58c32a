import { memo, type ReactElement } from "react"
import KeyRound from "lucide-react-native/icons/key-round"
import Link from "lucide-react-native/icons/link"
import Monitor from "lucide-react-native/icons/monitor"
import Smartphone from "lucide-react-native/icons/smartphone"
import UserRound from "lucide-react-native/icons/user-round"
import { observer } from "mobx-react-lite"

import { Card } from "@app/components/base/Card"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow, type ListRowProps } from "@app/components/base/ListRow"
import { RadioRow } from "@app/components/base/RadioRow"
import { ItemIcon } from "@app/components/vault/ItemIcon"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { isKnownBrowser } from "@core/crossDevice/knownBrowsers"
import type { Account } from "@core/crossDevice/matchAccounts"
import type { CrossDeviceRequest } from "@core/crossDevice/verifyRequestCode"

import { HostWarning } from "./HostWarning"

const METHOD_TILES = {
  password: { icon: UserRound, tone: "primary" },
  passkey: { icon: KeyRound, tone: "passkey" },
  linkedAccount: { icon: Link, tone: "primary" },
} as const

interface DetailsProps {
  request: CrossDeviceRequest
  requesterLabel: string | null
  accounts: Account[]
  selectedId: string | undefined
  onSelect: (accountId: string) => void
}

/** Memoised, because its parent renders on each tick of the countdown. */
export const ApproveDetails = memo(function ApproveDetails(props: DetailsProps): ReactElement {
  const { request, requesterLabel, accounts, selectedId, onSelect } = props
  const { host } = request.site
  const { device } = useServices()
  const onlyAccount = accounts.length === 1 ? accounts[0] : undefined
  const warning = (
    <HostWarning tone="warning" host={host} message={t("crossDevice.approve.warning", { host })} />
  )

  return (
    <>
      {!onlyAccount && warning}
      {!onlyAccount && (
        <Card title={t("crossDevice.approve.choose")} hasTiles>
          {accounts.map((account) => (
            <RadioRow
              key={account.id}
              {...getAccountRowProps(account)}
              subtitle={describeChoice(account)}
              isSelected={account.id === selectedId}
              onPress={() => onSelect(account.id)}
            />
          ))}
        </Card>
      )}
      <Card hasTiles>
        {onlyAccount && <ListRow {...getAccountRowProps(onlyAccount)} />}
        <RequesterRow label={requesterLabel} />
        <ListRow
          leading={<IconTile icon={Smartphone} tone="info" />}
          title={device.model}
          subtitle={t("crossDevice.approve.thisPhone")}
        />
      </Card>
      {onlyAccount && warning}
    </>
  )
})

export const SendDetails = observer(function SendDetails(props: DetailsProps): ReactElement {
  const { request, requesterLabel, accounts, selectedId, onSelect } = props
  const { host } = request.site
  const { crypto } = useServices()
  const { vault } = useVaultStore()
  const logins = accounts.flatMap((account) => (account.method === "password" ? account.login : []))

  return (
    <>
      {isKnownBrowser(crypto, vault, request.browserId) ? (
        <HostWarning tone="warning" host={host} message={t("crossDevice.send.warning", { host })} />
      ) : (
        <HostWarning
          tone="danger"
          host={host}
          title={t("crossDevice.send.newBrowserTitle")}
          message={t("crossDevice.send.newBrowserWarning", { host })}
        />
      )}
      <Card title={t("crossDevice.send.choose")} hasTiles>
        {logins.map((login) => (
          <RadioRow
            key={login.id}
            leading={<ItemIcon item={login} />}
            title={login.title}
            subtitle={login.username}
            isTruncated
            isSelected={login.id === selectedId}
            onPress={() => onSelect(login.id)}
          />
        ))}
      </Card>
      <Card>
        <RequesterRow label={requesterLabel} />
      </Card>
    </>
  )
})

function RequesterRow({ label }: { label: string | null }): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={Monitor} tone="info" />}
      title={label ?? t("crossDevice.unknownRequester")}
      subtitle={t("crossDevice.requester")}
    />
  )
}

function getAccountRowProps({ name, method }: Account): ListRowProps {
  return {
    leading: <IconTile {...METHOD_TILES[method]} />,
    title: name,
    subtitle: t(`crossDevice.approve.method.${method}`),
  }
}

/** Names the item too, because several logins for one site can have the same username. */
function describeChoice(account: Account): string {
  const method = t(`crossDevice.approve.method.${account.method}`)
  if (account.method === "linkedAccount") return method
  const { title } = account.method === "password" ? account.login : account.passkey
  return t("crossDevice.approve.choice", { title, method })
}
