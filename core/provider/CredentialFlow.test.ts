import { describe, expect, it, vi } from "vitest"

import { VaultRepository } from "@core/vault/storage/VaultRepository"
import { readStoredItems } from "@test/createPhone"
import { corruptReplica } from "@test/faults/storageFaults"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import { buildFillRequest, buildGetPasskeyRequest, buildShopLogin } from "@test/provider/requests"

import { MAX_REQUEST_LENGTH } from "./CredentialRequest"

const items = [buildShopLogin()]
const listRequest = buildFillRequest({ itemId: null })

/** Returns a function that reports, for each data key unwrapped from now on, whether it is zeroed. */
function watchDataKeys({ services }) {
  const { mock } = vi.spyOn(services.keyStore, "unwrapKey")
  return () => mock.settledResults.map(({ value }) => value.dataKey.every((byte) => byte === 0))
}

describe("unlocking", () => {
  it("explains that there is no vault yet, without a prompt", async () => {
    const phone = await createProviderPhone()

    const { view } = await phone.openSheet(listRequest)

    expect(view.title).toBe("Set up Fernkey first")
    expect(phone.device.promptCount).toBe(0)
  })

  it("cancels the request when the user cancels the prompt", async () => {
    const phone = await createProviderPhone({ items }, { biometricResult: "cancelled" })

    const { response } = await phone.openSheet(buildFillRequest())

    expect(response).toEqual({ kind: "cancelled" })
  })

  it("falls back to the screen lock after a biometric lockout", async () => {
    const phone = await createProviderPhone({ items }, { biometricResult: "lockedOut" })

    const { response } = await phone.openSheet(buildFillRequest())

    expect(response.kind).toBe("form")
  })

  it("stays open when the user cancels the screen lock after a sensor error", async () => {
    const phone = await createProviderPhone(
      { items },
      { biometricResult: "authenticationFailed", screenLockResult: "cancelled" }
    )

    const { view, response } = await phone.openSheet(buildFillRequest(), "useScreenLock")

    expect([view.key, response]).toEqual(["unlockFailed", undefined])
  })

  it("opens with the screen lock when the biometric key is invalidated", async () => {
    const phone = await createProviderPhone({ items })
    phone.device.changeEnrolledBiometrics()

    const { response } = await phone.openSheet(buildFillRequest(), "useScreenLock")

    expect(response.kind).toBe("form")
  })

  it("reports a lost key when both slots are invalidated", async () => {
    const phone = await createProviderPhone({ items })
    phone.device.resetScreenLock()

    const { view } = await phone.openSheet(buildFillRequest(), "useScreenLock")

    expect(view.title).toBe("Vault key lost; restore from backup")
  })

  it("reports a corrupted vault", async () => {
    const phone = await createProviderPhone({ items })
    corruptReplica(phone.services.vaultStorage, 0, 40)
    corruptReplica(phone.services.vaultStorage, 1, 40)

    const { view } = await phone.openSheet(buildFillRequest())

    expect(view.title).toBe("Your vault can’t be read")
  })
})

describe("after the idle timeout", () => {
  it("prompts again instead of acting on a sheet that was left open", async () => {
    const phone = await createProviderPhone({ items })
    const sheet = await phone.openSheet(listRequest)
    phone.device.set({ wallClockOffsetMs: 121_000, biometricResult: "cancelled" })

    await sheet.controller.performAction("shop-login")

    expect(sheet.response).toEqual({ kind: "cancelled" })
  })

  it("saves the text that the user had typed", async () => {
    const phone = await createProviderPhone({})
    const { controller } = await phone.openSheet(listRequest, "newLogin")
    await controller.editField("username", "typed")
    phone.device.set({ wallClockOffsetMs: 121_000 })

    await controller.performAction("save")

    expect(await readStoredItems(phone)).toMatchObject([{ username: "typed" }])
  })

  it("prompts for a stored login when the user comes back from a draft", async () => {
    const phone = await createProviderPhone({ items })
    const { controller } = await phone.openSheet(listRequest, "newLogin")
    phone.device.set({ wallClockOffsetMs: 121_000 })

    await controller.goBack()
    await controller.performAction("shop-login")

    expect(phone.device.promptCount).toBe(2)
  })

  it("closes without a prompt", async () => {
    const phone = await createProviderPhone({ items })
    const sheet = await phone.openSheet(buildGetPasskeyRequest())
    phone.device.set({ wallClockOffsetMs: 121_000 })

    await sheet.controller.performAction("close")

    expect([sheet.response.kind, phone.device.promptCount]).toEqual(["error", 1])
  })
})

it("asks before the back button discards an edited login", async () => {
  const phone = await createProviderPhone({ items })
  const sheet = await phone.openSheet(listRequest, "newLogin")
  await sheet.controller.editField("username", "typed")

  await sheet.controller.goBack()

  expect(sheet.view.key).toBe("confirmDiscard")
})

describe("ending a request", () => {
  it("zeroes the data key after a fill", async () => {
    const phone = await createProviderPhone({ items })
    const areKeysZeroed = watchDataKeys(phone)

    await phone.openSheet(buildFillRequest())

    expect(areKeysZeroed()).toEqual([true])
  })

  it("zeroes the data key when the user closes the sheet", async () => {
    const phone = await createProviderPhone({ items })
    const areKeysZeroed = watchDataKeys(phone)
    const { controller } = await phone.openSheet(listRequest)

    controller.cancel()

    expect(areKeysZeroed()).toEqual([true])
  })

  it("zeroes the data key from a prompt that succeeds after the cancellation", async () => {
    const phone = await createProviderPhone({ items })
    const areKeysZeroed = watchDataKeys(phone)
    const { controller, responses } = phone.createSheet(buildFillRequest())

    const pendingStart = controller.start()
    controller.cancel()
    await pendingStart

    expect(areKeysZeroed()).toEqual([true])
    expect(responses).toEqual([{ kind: "cancelled" }])
  })

  it("responds once to a double tap and a late cancellation", async () => {
    const phone = await createProviderPhone({ items })
    const { controller, responses } = await phone.openSheet(listRequest)

    await Promise.all([
      controller.performAction("shop-login"),
      controller.performAction("shop-login"),
    ])
    controller.cancel()

    expect(responses.map(({ kind }) => kind)).toEqual(["form"])
  })

  it("responds with UnknownError when storage throws", async () => {
    const phone = await createProviderPhone({ items })
    vi.spyOn(VaultRepository.prototype, "load").mockImplementationOnce(() => {
      throw new Error("File lock timed out")
    })

    const { response } = await phone.openSheet(buildFillRequest())

    expect(response).toEqual({ kind: "error", name: "UnknownError" })
  })

  it.each([
    ["invalid JSON", "{"],
    ["an unknown kind", '{"kind":"exportVault"}'],
    ["a form without a focused field", JSON.stringify(buildFillRequest({ fields: [] }))],
    ["an oversized request", JSON.stringify(listRequest).padEnd(MAX_REQUEST_LENGTH + 1)],
  ])("responds to %s with TypeError and no prompt", async (_name, requestJson) => {
    const phone = await createProviderPhone({ items })

    const { response } = await phone.openSheet(requestJson)

    expect(response).toEqual({ kind: "error", name: "TypeError" })
    expect(phone.device.promptCount).toBe(0)
  })
})
