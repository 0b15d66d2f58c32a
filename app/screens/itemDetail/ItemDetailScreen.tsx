import { StyleSheet, View } from "react-native"
import Star from "lucide-react-native/icons/star"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { Header } from "@app/components/base/Header"
import { IconButton } from "@app/components/base/IconButton"
import { ListRow } from "@app/components/base/ListRow"
import { Screen } from "@app/components/base/Screen"
import { Text } from "@app/components/base/Text"
import { ItemIcon } from "@app/components/vault/ItemIcon"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { LinkedApps } from "@app/screens/autofill/LinkedApps"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import { findItem, setFavorite } from "@core/vault/operations"

import { DeleteRow } from "./DeleteRow"
import { LoginDetails } from "./LoginDetails"
import { MissingItem } from "./MissingItem"
import { NoteDetails } from "./NoteDetails"
import { PasskeyDetails } from "./PasskeyDetails"

const LONG_TITLE_LENGTH = 15
const EDITOR_ROUTES = { login: "LoginEditor", note: "NoteEditor" } as const

export const ItemDetailScreen = observer(function ItemDetailScreen({
  navigation,
  route,
}: ScreenProps<"ItemDetail">): ReactElement {
  const { itemId } = route.params
  const { clock } = useServices()
  const updateVault = useVaultUpdate()
  const item = findItem(useVaultStore().vault, itemId)
  if (!item) return <MissingItem />

  return (
    <Screen
      header={
        <Header>
          <IconButton
            icon={Star}
            isFilled={item.favorite}
            color={item.favorite ? "countdownWarning" : "textSecondary"}
            label={t(item.favorite ? "item.removeFavorite" : "item.addFavorite")}
            onPress={() => updateVault((vault) => setFavorite(vault, itemId, !item.favorite))}
          />
          {item.type !== "passkey" && (
            <Button
              preset="tonal"
              isCompact
              label={t("item.edit")}
              onPress={() => navigation.navigate(EDITOR_ROUTES[item.type], { itemId })}
            />
          )}
        </Header>
      }
    >
      <View style={styles.summary}>
        <ItemIcon item={item} size={60} />
        <View style={styles.summaryText}>
          <Text preset={item.title.length > LONG_TITLE_LENGTH ? "heading" : "title"} role="heading">
            {item.title}
          </Text>
          <Text preset="secondary">
            {t("item.edited", { time: formatTimeAgo(item.updatedAt, clock) })}
          </Text>
        </View>
      </View>
      {item.type === "login" && <LoginDetails login={item} />}
      {item.type === "login" && <LinkedApps login={item} />}
      {item.type === "passkey" && <PasskeyDetails passkey={item} />}
      {item.type === "note" && <NoteDetails note={item} />}
      <Card>
        {item.type === "login" && item.history.length > 0 && (
          <ListRow
            title={t("item.history.title")}
            value={String(item.history.length)}
            onPress={() => navigation.navigate("PasswordHistory", { itemId })}
          />
        )}
        <DeleteRow item={item} />
      </Card>
    </Screen>
  )
})

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.xs },
  summaryText: { flex: 1 },
})
