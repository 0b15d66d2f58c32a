import { StyleSheet } from "react-native"
import CircleMinus from "lucide-react-native/icons/circle-minus"
import type { ReactElement } from "react"

import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Text } from "@app/components/base/Text"
import { TILE_SIZE } from "@app/components/base/Tile"
import { ItemIcon } from "@app/components/vault/ItemIcon"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { spacing } from "@app/theme/tokens"
import type { ImportResult } from "@core/importers/entries/convertEntry"
import type { DuplicateItem } from "@core/importers/planImport"
import type { VaultItem } from "@core/vault/model"

import { describeResult } from "./importMessages"

export type ListedResult = ImportResult | DuplicateItem

interface ImportResultRowProps {
  result: ListedResult
  /** Lets the row of a new item open that item. */
  isImported: boolean
}

export function ImportResultRow({ result, isImported }: ImportResultRowProps): ReactElement {
  const navigation = useAppNavigation()
  const message = describeResult(result).join("\n")

  if (result.kind === "skipped") {
    const icon = <IconTile icon={CircleMinus} tone="danger" />
    return <ListRow leading={icon} title={result.title} subtitle={message} />
  }

  const { item } = result
  const rowProps = { leading: <ItemIcon item={item} />, title: item.title, isTruncated: true }
  if (result.kind === "duplicate") return <ListRow {...rowProps} subtitle={message} />

  const openItem = (): void => navigation.navigate("ItemDetail", { itemId: item.id })
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={getSubtitle(item)}
        onPress={isImported ? openItem : undefined}
      />
      {message !== "" && (
        <Text preset="secondary" color="warning" style={styles.warning}>
          {message}
        </Text>
      )}
    </>
  )
}

function getSubtitle(item: VaultItem): string {
  if (item.type === "note") return t("item.note")
  return item.type === "login" ? item.username : item.userName
}

const styles = StyleSheet.create({
  warning: {
    marginTop: -spacing.sm,
    marginLeft: spacing.lg + TILE_SIZE + spacing.md,
    marginRight: spacing.lg,
    marginBottom: spacing.md,
  },
})
