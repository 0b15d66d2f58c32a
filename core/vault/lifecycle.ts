import { AES_KEY_LENGTH, type CryptoProvider } from "@core/crypto/CryptoProvider"

import { KEY_SLOTS, type KeyFailure, type KeySlot, type KeyStore } from "./keys/KeyStore"
import { unwrapDataKey } from "./keys/unwrapDataKey"
import type { Vault } from "./model"
import { hasStoredVault, type LoadFailure, VaultRepository } from "./storage/VaultRepository"
import type { VaultStorage } from "./storage/VaultStorage"

export interface VaultServices {
  crypto: CryptoProvider
  keyStore: KeyStore
  vaultStorage: VaultStorage
}

/** The part of `VaultServices` that the iOS credential extension also has. */
export interface OpenVaultServices extends Omit<VaultServices, "keyStore"> {
  keyStore: Pick<KeyStore, "unwrapKey">
}

export interface OpenedVault {
  kind: "ok"
  /** The caller closes it. */
  repository: VaultRepository
  vault: Vault
}

export type OpenFailure = KeyFailure | LoadFailure | { kind: "noVault" }

/** Shows one system prompt and decrypts the vault. Every entry point unlocks through this. */
export async function openVault(
  { crypto, keyStore, vaultStorage }: OpenVaultServices,
  slot: KeySlot,
  promptTitle: string
): Promise<OpenedVault | OpenFailure> {
  if (!hasStoredVault(vaultStorage)) return { kind: "noVault" }

  const unwrapResult = await unwrapDataKey(keyStore, slot, promptTitle)
  if (unwrapResult.kind !== "ok") return unwrapResult

  const repository = new VaultRepository(vaultStorage, crypto, unwrapResult.dataKey)
  const loadResult = repository.load()
  if (loadResult.kind === "ok") return { ...loadResult, repository }
  repository.close()
  return loadResult
}

/** Creates a data key and stores `vault` under it, after one prompt proves that it unwraps. */
export async function createVault(
  services: VaultServices,
  vault: Vault,
  promptTitle: string
): Promise<OpenedVault | KeyFailure> {
  if (hasStoredVault(services.vaultStorage)) throw new Error("vaultStorage already holds a vault")
  return replaceVault(services, vault, promptTitle)
}

/**
 * `createVault` over a stored vault. Call it only after the user has confirmed. If the prompt
 * fails, only the biometric slot has changed, so the screen lock still opens the stored vault.
 */
export async function replaceVault(
  { crypto, keyStore, vaultStorage }: VaultServices,
  vault: Vault,
  promptTitle: string
): Promise<OpenedVault | KeyFailure> {
  const dataKey = crypto.getRandomBytes(AES_KEY_LENGTH)
  await keyStore.wrapKey("biometric", dataKey)
  dataKey.fill(0)

  const unwrapResult = await keyStore.unwrapKey("biometric", promptTitle)
  if (unwrapResult.kind !== "ok") {
    await keyStore.deleteKey("biometric")
    return unwrapResult
  }

  await keyStore.wrapKey("deviceCredential", unwrapResult.dataKey)
  const repository = new VaultRepository(vaultStorage, crypto, unwrapResult.dataKey)
  repository.create(vault)
  return { kind: "ok", repository, vault }
}

/** Deletes the ciphertext and both keys. Call it only after the user has confirmed. */
export async function eraseVault({ keyStore, vaultStorage }: VaultServices): Promise<void> {
  vaultStorage.runExclusive(vaultStorage.erase)
  // The vault is already gone. A key that remains opens nothing, and `createVault` replaces it.
  for (const slot of KEY_SLOTS) await keyStore.deleteKey(slot).catch(() => undefined)
}
