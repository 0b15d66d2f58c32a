import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { ListRow } from "@app/components/base/ListRow"
import { ItemIcon } from "@app/components/vault/ItemIcon"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import type { Clock } from "@app/services/PlatformServices"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import { getAccountName } from "@core/vault/accounts"
import type { Passkey } from "@core/vault/model"

export const AttachedPasskeys = observer(function AttachedPasskeys({
  loginId,
}: {
  loginId: string
}): ReactElement | null {
  const navigation = useAppNavigation()
  const { clock } = useServices()
  const passkeys = useVaultStore().passkeysByLoginId.get(loginId)
  if (!passkeys) return null

  return (
    <Card title={t("item.passkeys")} hasTiles>
      {passkeys.map((passkey) => (
        <ListRow
          key={passkey.id}
          leading={<ItemIcon item={passkey} />}
          title={getAccountName(passkey)}
          subtitle={describeUsage(passkey, clock)}
          isTruncated
          onPress={() => navigation.push("ItemDetail", { itemId: passkey.id })}
        />
      ))}
    </Card>
  )
})

function describeUsage({ rpId, lastUsedAt }: Passkey, clock: Clock): string {
  if (lastUsedAt === null) return t("item.passkeyUnused", { rpId })
  return t("item.passkeyUsed", { rpId, time: formatTimeAgo(lastUsedAt, clock) })
}
