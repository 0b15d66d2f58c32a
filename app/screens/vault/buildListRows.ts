import type { VaultItem } from "@core/vault/model"
import { filterItems, type ItemFilter } from "@core/vault/search/filterItems"
import type { SearchEntry } from "@core/vault/search/searchIndex"

export type SectionName = ItemFilter | "favorites" | "results"
export type VaultListRow = SectionName | VaultItem

/** Returns the section titles and items of the vault list, in display order. */
export function buildListRows(
  index: readonly SearchEntry[],
  query: string,
  filter: ItemFilter
): VaultListRow[] {
  const items = filterItems(index, query, filter)
  if (query.trim() !== "") return buildSection("results", items)

  const favorites = items.filter((item) => item.favorite)
  const otherItems = items.filter((item) => !item.favorite)
  return buildSection("favorites", favorites).concat(buildSection(filter, otherItems))
}

function buildSection(name: SectionName, items: VaultItem[]): VaultListRow[] {
  const titleRows: VaultListRow[] = items.length === 0 ? [] : [name]
  return titleRows.concat(items)
}
