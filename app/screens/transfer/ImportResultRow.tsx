import CircleMinus from "lucide-react-native/icons/circle-minus"
import type { ReactElement } from "react"

import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { ItemIcon } from "@app/components/vault/ItemIcon"
import { useAppNavigation } from "@app/navigators/routes"
import type { ImportResult } from "@core/importers/entries/convertEntry"
import { shortenText } from "@core/importers/entries/splitText"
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
  const messages = describeResult(result)

  if (result.kind === "skipped") {
    const icon = <IconTile icon={CircleMinus} tone="danger" />
    return <ListRow leading={icon} title={result.title} subtitle={messages.join("\n")} />
  }

  const { item } = result
  const canOpen = isImported && result.kind === "item"
  return (
    <ListRow
      leading={<ItemIcon item={item} />}
      title={shortenText(item.title)}
      subtitle={[shortenText(getAccountName(item)), ...messages].filter(Boolean).join("\n")}
      isTruncated={messages.length === 0}
      onPress={canOpen ? () => navigation.navigate("ItemDetail", { itemId: item.id }) : undefined}
    />
  )
}

function getAccountName(item: VaultItem): string {
  if (item.type === "note") return ""
  return item.type === "login" ? item.username : item.userName
}
