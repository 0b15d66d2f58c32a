import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import KeyRound from "lucide-react-native/icons/key-round"

import { Badge } from "@app/components/base/Badge"
import { ListRow } from "@app/components/base/ListRow"
import { ItemIcon } from "@app/components/vault/ItemIcon"
import { getLoginSubtitle } from "@app/components/vault/LoginRow"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import type { Clock } from "@app/services/PlatformServices"
import { useServices } from "@app/services/ServicesContext"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import type { VaultItem } from "@core/vault/model"

import { RowCode } from "./RowCode"

interface ItemRowProps {
  item: VaultItem
  hasPasskey: boolean
}

export const ItemRow = memo(function ItemRow({ item, hasPasskey }: ItemRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { clock } = useServices()
  const totp = item.type === "login" ? item.totp : null

  return (
    <View style={styles.row}>
      <ListRow
        leading={<ItemIcon item={item} />}
        title={item.title}
        subtitle={getSubtitle(item, clock)}
        isTruncated
        trailing={
          hasPasskey && !totp && <Badge icon={KeyRound} tone="passkey" label={t("item.passkey")} />
        }
        onPress={() => navigation.navigate("ItemDetail", { itemId: item.id })}
        style={[styles.summary, totp && styles.summaryBeforeCode]}
      />
      {totp && <RowCode totp={totp} title={item.title} />}
    </View>
  )
})

function getSubtitle(item: VaultItem, clock: Clock): string {
  switch (item.type) {
    case "login":
      return getLoginSubtitle(item)
    case "passkey":
      return [item.userName, item.rpId !== item.title && item.rpId].filter(Boolean).join(" · ")
    case "note":
      return t("vault.noteSubtitle", { time: formatTimeAgo(item.updatedAt, clock) })
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  summary: { flex: 1 },
  summaryBeforeCode: { paddingRight: 0 },
})
