import { openVault } from "@core/vault/lifecycle"
import type { Vault } from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"
import { createDevelopmentRelayService } from "@dev/services/createDevelopmentRelayService"
import { createFakeServices } from "@dev/services/createFakeServices"
import { FakeDevice } from "@dev/services/FakeDevice"
import { installVault } from "@dev/services/installVault"

import { InMemoryRelay } from "./relay/InMemoryRelay"

export type Phone = Awaited<ReturnType<typeof createPhone>>

/** A simulated phone. Without `vaultFields` it is a fresh install. */
export async function createPhone(
  vaultFields?: Partial<Vault>,
  deviceState: Partial<FakeDevice> = {}
) {
  const device = new FakeDevice()
  device.set(deviceState)
  const relay = new InMemoryRelay()
  const services = {
    ...createFakeServices(device, nodeCrypto),
    relay: createDevelopmentRelayService(device, relay.client),
  }
  if (vaultFields) await installVault(services, vaultFields)
  return { device, services, relay }
}

/** Opens the phone's stored vault as a second process would, without counting a prompt. */
export async function openStoredVault({ device }: Pick<Phone, "device">) {
  const services = createFakeServices(new FakeDevice(device.disk), nodeCrypto)
  const result = await openVault(services, "deviceCredential", "")
  if (result.kind !== "ok") throw new Error(`openVault returned ${result.kind}`)
  return result
}

export async function readStoredVault(phone: Pick<Phone, "device">) {
  return (await openStoredVault(phone)).vault
}

export async function readStoredItems(phone: Pick<Phone, "device">) {
  return (await readStoredVault(phone)).items
}
