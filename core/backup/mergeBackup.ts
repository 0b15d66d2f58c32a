import { getReplacedSecrets, sortHistory } from "@core/vault/history"
import { isPasskey } from "@core/vault/items"
import type { Vault, VaultItem } from "@core/vault/model"
import { putItems } from "@core/vault/operations"

export interface BackupComparison {
  newItems: VaultItem[]
  /** Items whose copy in the backup was edited later than the local one. */
  newerItems: VaultItem[]
  unchangedCount: number
}

export function compareBackup(vault: Vault, backup: Vault): BackupComparison {
  const localItems = indexItems(vault)
  // A passkey that arrived through another app's export has another item id.
  const credentialIds = new Set(vault.items.filter(isPasskey).map((item) => item.credentialId))

  const newItems = backup.items.filter(
    (item) => !localItems.has(item.id) && !(isPasskey(item) && credentialIds.has(item.credentialId))
  )
  const newerItems = backup.items.filter((item) => {
    const localItem = localItems.get(item.id)
    return localItem !== undefined && item.updatedAt > localItem.updatedAt
  })
  const unchangedCount = backup.items.length - newItems.length - newerItems.length
  return { newItems, newerItems, unchangedCount }
}

/** Adds the new and newer items of `backup`. The local settings and linked account stay. */
export function mergeBackup(vault: Vault, backup: Vault, now: string): Vault {
  const localItems = indexItems(vault)
  const { newItems, newerItems } = compareBackup(vault, backup)
  const replacements = newerItems.map((item) => addLocalHistory(item, localItems.get(item.id), now))

  return {
    ...putItems(vault, newItems.concat(replacements), now),
    linkedAccount: vault.linkedAccount ?? backup.linkedAccount,
    trustedBrowsers: removeDuplicates([...vault.trustedBrowsers, ...backup.trustedBrowsers]),
    knownBrowserHashes: removeDuplicates([
      ...vault.knownBrowserHashes,
      ...backup.knownBrowserHashes,
    ]),
  }
}

function indexItems(vault: Vault): Map<string, VaultItem> {
  return new Map(vault.items.map((item) => [item.id, item]))
}

function addLocalHistory(
  item: VaultItem,
  localItem: VaultItem | undefined,
  now: string
): VaultItem {
  if (item.type !== "login" || localItem?.type !== "login") return item
  const entries = [
    ...getReplacedSecrets(localItem, item, now),
    ...item.history,
    ...localItem.history,
  ]
  const history = removeDuplicates(entries, ({ replacedAt, ...secret }) => secret)
  return { ...item, history: sortHistory(history) }
}

function removeDuplicates<Value>(
  values: Value[],
  getKey: (value: Value) => unknown = (value) => value
): Value[] {
  return [...new Map(values.map((value) => [JSON.stringify(getKey(value)), value])).values()]
}
