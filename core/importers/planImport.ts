import { updateBackupStatus } from "@core/backup/backupStatus"
import type { Vault, VaultItem } from "@core/vault/model"
import { putItems } from "@core/vault/operations"

import { DuplicateIndex } from "./DuplicateIndex"
import type { ImportedItem, ImportResult, SkippedEntry } from "./entries/convertEntry"

export interface DuplicateItem {
  kind: "duplicate"
  item: VaultItem
  reason: "alreadyInVault" | "repeatedInFile"
}

export interface ImportPlan {
  newItems: ImportedItem[]
  duplicates: DuplicateItem[]
  skippedEntries: SkippedEntry[]
}

/** Separates the items that `vaultItems` lacks from those that it has. */
export function planImport(
  vaultItems: readonly VaultItem[],
  results: readonly ImportResult[]
): ImportPlan {
  const plan: ImportPlan = { newItems: [], duplicates: [], skippedEntries: [] }
  const index = new DuplicateIndex(vaultItems)
  const storedItems = new Set(vaultItems)
  const originalIds = new Map<string | null, string>()

  for (const result of results) {
    if (result.kind === "skipped") {
      plan.skippedEntries.push(result)
      continue
    }
    const { item } = result
    const original = index.findOrAdd(item)
    if (original) {
      const reason = storedItems.has(original) ? "alreadyInVault" : "repeatedInFile"
      plan.duplicates.push({ kind: "duplicate", item, reason })
      originalIds.set(item.id, original.id)
    } else if (item.type === "passkey") {
      const loginId = originalIds.get(item.loginId) ?? item.loginId
      plan.newItems.push({ ...result, item: { ...item, loginId } })
    } else {
      plan.newItems.push(result)
    }
  }
  return plan
}

/** Adds the new items of `plan`. They have new ids, so no stored item is replaced. */
export function applyImport(vault: Vault, plan: ImportPlan, now: string): Vault {
  if (plan.newItems.length === 0) return vault
  const items = plan.newItems.map(({ item }) => item)
  return updateBackupStatus(putItems(vault, items, now), { lastImportAt: now })
}
