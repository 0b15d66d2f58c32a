import { AES_KEY_LENGTH } from "@core/crypto/CryptoProvider"
import { createEmptyVault } from "@core/vault/createEmptyVault"
import { KEY_SLOTS } from "@core/vault/keys/KeyStore"
import type { VaultServices } from "@core/vault/lifecycle"
import type { Vault } from "@core/vault/model"
import { VaultRepository } from "@core/vault/storage/VaultRepository"

/** Stores an encrypted vault without a prompt, as if the app had been set up earlier. */
export async function installVault(services: VaultServices, fields: Partial<Vault>): Promise<void> {
  const { crypto, keyStore, vaultStorage } = services
  const dataKey = crypto.getRandomBytes(AES_KEY_LENGTH)
  for (const slot of KEY_SLOTS) await keyStore.wrapKey(slot, dataKey)
  new VaultRepository(vaultStorage, crypto, dataKey).create({ ...createEmptyVault(), ...fields })
}
