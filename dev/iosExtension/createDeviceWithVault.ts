import type { VaultItem } from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"
import { createFakeKeyStore } from "@dev/services/createFakeKeyStore"
import { createFakeVaultStorage } from "@dev/services/createFakeVaultStorage"
import { FakeDevice } from "@dev/services/FakeDevice"
import { installVault } from "@dev/services/installVault"

/** Returns a phone on which the app has stored `items`. */
export async function createDeviceWithVault(items: VaultItem[]): Promise<FakeDevice> {
  const device = new FakeDevice()
  const keyStore = createFakeKeyStore(device)
  const vaultStorage = createFakeVaultStorage(device)
  await installVault({ crypto: nodeCrypto, keyStore, vaultStorage }, { items })
  return device
}
