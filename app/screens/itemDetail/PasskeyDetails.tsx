import { format } from "date-fns/format"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { ListRow } from "@app/components/base/ListRow"
import { Notice } from "@app/components/base/Notice"
import { ValueRow } from "@app/components/base/ValueRow"
import { CopyButton } from "@app/components/vault/CopyButton"
import { ItemIcon } from "@app/components/vault/ItemIcon"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import type { Passkey } from "@core/vault/model"
import { findLogin } from "@core/vault/operations"

import { WebsiteRow } from "./WebsiteRow"

export const PasskeyDetails = observer(function PasskeyDetails({
  passkey,
}: {
  passkey: Passkey
}): ReactElement {
  const navigation = useAppNavigation()
  const { clock } = useServices()
  const { userName, rpId, createdAt, lastUsedAt, loginId } = passkey
  const login = findLogin(useVaultStore().vault, loginId)

  return (
    <>
      <Card>
        {userName !== "" && (
          <ValueRow label={t("item.passkeyDetail.account")} value={userName}>
            <CopyButton name={t("item.passkeyDetail.account")} text={userName} isSecret={false} />
          </ValueRow>
        )}
        <ValueRow label={t("item.passkeyDetail.created")} value={format(createdAt, "PP")} />
        <ValueRow
          label={t("item.passkeyDetail.lastUsed")}
          value={lastUsedAt ? formatTimeAgo(lastUsedAt, clock) : t("item.passkeyDetail.neverUsed")}
        />
      </Card>
      <Card title={t("item.passkeyDetail.website")}>
        <WebsiteRow website={rpId} />
      </Card>
      {login && (
        <Card title={t("item.passkeyDetail.savedWith")}>
          <ListRow
            leading={<ItemIcon item={login} />}
            title={login.title}
            subtitle={login.username}
            isTruncated
            onPress={() => navigation.push("ItemDetail", { itemId: login.id })}
          />
        </Card>
      )}
      <Notice tone="passkey" icon={ShieldCheck}>
        {t("item.passkeyDetail.explanation")}
      </Notice>
    </>
  )
})
