import type { VaultItem } from "@core/vault/model"

import { isLogin, isNote, isPasskey } from "../items"
import { type SearchEntry, searchItems } from "./searchIndex"

export const ITEM_FILTERS = ["all", "logins", "passkeys", "notes", "codes"] as const

export type ItemFilter = (typeof ITEM_FILTERS)[number]

export const FILTER_PREDICATES: Record<ItemFilter, (item: VaultItem) => boolean> = {
  // An attached passkey is represented by its login.
  all: (item) => item.type !== "passkey" || item.loginId === null,
  logins: isLogin,
  passkeys: isPasskey,
  notes: isNote,
  codes: (item) => item.type === "login" && item.totp !== null,
}

/** Returns the items that the vault list shows. A search of all items finds every passkey. */
export function filterItems(
  index: readonly SearchEntry[],
  query: string,
  filter: ItemFilter
): VaultItem[] {
  const items = searchItems(index, query)
  return filter === "all" && query.trim() !== "" ? items : items.filter(FILTER_PREDICATES[filter])
}
