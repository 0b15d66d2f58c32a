import { createPasskey } from "@core/vault/items"
import type { Vault, VaultItem } from "@core/vault/model"

/** Returns the vault's items and the linked account's passkey, which the relay's page asks for. */
export function listCredentialItems({ items, linkedAccount }: Vault): VaultItem[] {
  if (!linkedAccount) return items
  const { passkey, deviceKeyId, handle, linkedAt } = linkedAccount
  return items.concat(
    createPasskey({ ...passkey, id: deviceKeyId, title: handle, createdAt: linkedAt })
  )
}
