import { getRegistrableDomain } from "@core/matching/domains"
import { parseWebsite } from "@core/matching/parseWebsite"
import type { VaultItem } from "@core/vault/model"

import { foldText } from "./foldText"

const WEB_ADDRESS = /\b(https?:\/\/|www\.)\S+/gi

export interface SearchEntry<Item extends VaultItem = VaultItem> {
  item: Item
  /** The folded title, account name and websites, one a line. It is also the sort key. */
  text: string
}

/** Returns one entry an item, ordered by title and then by account name. */
export function buildSearchIndex<Item extends VaultItem>(
  items: readonly Item[]
): SearchEntry<Item>[] {
  return items
    .map((item) => ({ item, text: foldText(getSearchableText(item)) }))
    .sort(compareEntries)
}

/** Returns the index of `items`. It reuses the entries and the order of the unchanged items. */
export function updateSearchIndex(
  previousIndex: readonly SearchEntry[],
  items: readonly VaultItem[]
): SearchEntry[] {
  if (previousIndex.length === 0) return buildSearchIndex(items)
  const unindexedItems = new Set(items)
  const keptEntries = previousIndex.filter((entry) => unindexedItems.delete(entry.item))
  return mergeIndexes(keptEntries, buildSearchIndex([...unindexedItems]))
}

/** Returns the items that contain every word of `query`, in the order of `index`. */
export function searchItems<Item extends VaultItem>(
  index: readonly SearchEntry<Item>[],
  query: string
): Item[] {
  let entries = index
  for (const word of foldText(query.replace(WEB_ADDRESS, getSearchedDomain)).match(/\S+/g) ?? []) {
    entries = entries.filter((entry) => entry.text.includes(word))
  }
  return entries.map((entry) => entry.item)
}

/** A pasted address finds every login of its site, whatever its subdomain and path. */
function getSearchedDomain(address: string): string {
  const host = parseWebsite(address)
  return host === null ? address : (getRegistrableDomain(host) ?? host)
}

function getSearchableText(item: VaultItem): string {
  switch (item.type) {
    case "login":
      return `${item.title}\n${item.username}\n${item.websites.join("\n")}`
    case "passkey":
      return `${item.title}\n${item.userName}\n${item.rpId}`
    case "note":
      return item.title
  }
}

function mergeIndexes(first: SearchEntry[], second: SearchEntry[]): SearchEntry[] {
  const mergedEntries: SearchEntry[] = []
  let secondOffset = 0
  for (const firstEntry of first) {
    let secondEntry = second[secondOffset]
    while (secondEntry && secondEntry.text < firstEntry.text) {
      mergedEntries.push(secondEntry)
      secondOffset += 1
      secondEntry = second[secondOffset]
    }
    mergedEntries.push(firstEntry)
  }
  return mergedEntries.concat(second.slice(secondOffset))
}

function compareEntries(first: SearchEntry, second: SearchEntry): number {
  if (first.text === second.text) return 0
  return first.text < second.text ? -1 : 1
}
