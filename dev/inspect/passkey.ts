import { createProviderServices } from "@app/provider/createProviderServices"
import { SheetController } from "@app/provider/SheetController"
import type { CredentialRequest } from "@core/provider/CredentialRequest"
import type { CredentialResponse } from "@core/provider/CredentialResponse"
import type { ProviderServices } from "@core/provider/ProviderServices"
import { nodeCrypto } from "@dev/nodeCrypto"
import { createFakeServices } from "@dev/services/createFakeServices"
import { CHROME, FakeCredentialRequests } from "@dev/services/FakeCredentialRequests"
import { FakeDevice } from "@dev/services/FakeDevice"
import { installVault } from "@dev/services/installVault"

import { readJsonFile } from "./readJsonFile"

interface PasskeyInput {
  origin: string
  creationOptions: unknown
  requestOptions: unknown
}

export function inspectFile(filePath: string): Promise<object[]> {
  return Promise.all(readJsonFile<PasskeyInput[]>(filePath).map(runCeremonies))
}

/** Registers and signs in from Chrome, on an offline phone with an empty vault. */
async function runCeremonies(input: PasskeyInput): Promise<object> {
  const device = new FakeDevice()
  device.set({ isOffline: true })
  const phoneServices = createFakeServices(device, nodeCrypto)
  await installVault(phoneServices, {})
  const services = createProviderServices(phoneServices, new FakeCredentialRequests(device))

  const caller = { platform: "android", app: CHROME, origin: input.origin } as const
  const ceremonies = [
    { name: "registration", kind: "createPasskey", options: input.creationOptions },
    { name: "assertion", kind: "getPasskey", options: input.requestOptions },
  ] as const
  const output: Record<string, unknown> = {}
  for (const { name, kind, options } of ceremonies) {
    const response = await acceptRequest(services, {
      kind,
      caller,
      optionsJson: JSON.stringify(options),
    })
    if (response.kind !== "passkey") {
      return { error: "name" in response ? response.name : response.kind }
    }
    output[name] = JSON.parse(response.responseJson)
  }
  return output
}

/** Picks the first account or saves the passkey, and closes any other sheet. */
async function acceptRequest(
  services: ProviderServices,
  request: CredentialRequest
): Promise<CredentialResponse> {
  let response: CredentialResponse = { kind: "cancelled" }
  const controller = new SheetController({
    services,
    sensor: "fingerprint",
    requestJson: JSON.stringify(request),
    onResponse: (sheetResponse) => (response = sheetResponse),
  })
  await controller.start()
  await controller.performAction(controller.getView().rows?.[0]?.id ?? "save")
  controller.cancel()
  return response
}
