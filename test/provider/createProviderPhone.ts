import { createProviderServices } from "@app/provider/createProviderServices"
import { SheetController } from "@app/provider/SheetController"
import type { CredentialRequest } from "@core/provider/CredentialRequest"
import type { Vault } from "@core/vault/model"
import { FakeCredentialRequests } from "@dev/services/FakeCredentialRequests"
import type { FakeDevice } from "@dev/services/FakeDevice"
import { createPhone } from "@test/createPhone"

/** A simulated phone that receives credential requests. Without `vaultFields` it has no vault. */
export async function createProviderPhone(
  vaultFields?: Partial<Vault>,
  deviceState?: Partial<FakeDevice>
) {
  const phone = await createPhone(vaultFields, deviceState)
  const requests = new FakeCredentialRequests(phone.device)

  function createSheet(request: CredentialRequest | string) {
    const responses = []
    const controller = new SheetController({
      services: createProviderServices(phone.services, requests),
      sensor: "fingerprint",
      requestJson: typeof request === "string" ? request : JSON.stringify(request),
      onResponse: (response) => responses.push(response),
    })
    return {
      controller,
      responses,
      get response() {
        return responses[0]
      },
      get view() {
        return controller.getView()
      },
    }
  }

  return {
    ...phone,
    requests,
    createSheet,
    /** Starts `request`, and then presses the rows and buttons with `controlIds` in order. */
    async openSheet(request: CredentialRequest | string, ...controlIds: string[]) {
      const sheet = createSheet(request)
      await sheet.controller.start()
      for (const id of controlIds) await sheet.controller.performAction(id)
      return sheet
    },
    serveFile(url: string, content: unknown, status = 200) {
      requests.wellKnownFiles.set(url, { status, body: JSON.stringify(content) })
    },
  }
}
