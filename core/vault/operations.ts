// Pure changes to the vault document. Each returns a new vault and shares the unchanged records.

import { getNextSignCount } from "@core/webauthn/authenticator/getAssertion"

import type { LinkedAccount, Login, Note, Settings, Vault, VaultItem } from "./model"

export function findItem(vault: Vault, itemId?: string | null): VaultItem | undefined {
  return vault.items.find((item) => item.id === itemId)
}

export function findLogin(vault: Vault, itemId?: string | null): Login | undefined {
  const item = findItem(vault, itemId)
  return item?.type === "login" ? item : undefined
}

export function findNote(vault: Vault, itemId?: string | null): Note | undefined {
  const item = findItem(vault, itemId)
  return item?.type === "note" ? item : undefined
}

/** Adds each item, or replaces the stored item that has its id. */
export function putItems(vault: Vault, items: readonly VaultItem[], now: string): Vault {
  if (items.length === 0) return vault
  const itemIds = new Set(items.map((item) => item.id))
  const otherItems = vault.items.filter((item) => !itemIds.has(item.id))
  return recordChanges({ ...vault, items: otherItems.concat(items) }, items.length, now)
}

/** Removes the items, and detaches the remaining passkeys from any removed login. */
export function deleteItems(vault: Vault, itemIds: readonly string[], now: string): Vault {
  const deletedIds = new Set<string | null>(itemIds)
  const items = vault.items
    .filter((item) => !deletedIds.has(item.id))
    .map((item) =>
      item.type === "passkey" && deletedIds.has(item.loginId) ? { ...item, loginId: null } : item
    )
  return recordChanges({ ...vault, items }, vault.items.length - items.length, now)
}

export function setFavorite(vault: Vault, itemId: string, favorite: boolean): Vault {
  const items = vault.items.map((item) => (item.id === itemId ? { ...item, favorite } : item))
  return { ...vault, items }
}

export function markItemUsed(vault: Vault, itemId: string, now: string): Vault {
  const items = vault.items.map((item) => {
    if (item.id !== itemId || item.type === "note") return item
    if (item.type === "login") return { ...item, lastUsedAt: now }
    return { ...item, lastUsedAt: now, signCount: getNextSignCount(item) }
  })
  return { ...vault, items }
}

export function updateSettings(vault: Vault, changes: Partial<Settings>): Vault {
  return { ...vault, settings: { ...vault.settings, ...changes } }
}

/** Counts as a change to back up, because the account's key exists only in the vault. */
export function setLinkedAccount(
  vault: Vault,
  linkedAccount: LinkedAccount | null,
  now: string
): Vault {
  return recordChanges({ ...vault, linkedAccount }, 1, now)
}

function recordChanges(vault: Vault, changeCount: number, now: string): Vault {
  if (changeCount === 0) return vault
  const backupStatus = {
    ...vault.backupStatus,
    changeCount: vault.backupStatus.changeCount + changeCount,
    firstChangeAt: vault.backupStatus.firstChangeAt ?? now,
  }
  return { ...vault, backupStatus }
}
