import { describe, expect, it } from "vitest"

import { buildPasskey } from "@test/builders"
import { readStoredItems } from "@test/createPhone"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import {
  buildCreatePasskeyRequest,
  buildGetPasskeyRequest,
  buildShopLogin,
} from "@test/provider/requests"

async function getRegistration(options = {}) {
  const phone = await createProviderPhone({})
  const { response } = await phone.openSheet(buildCreatePasskeyRequest(options), "save")
  return JSON.parse(response.responseJson)
}

describe("registration", () => {
  it("has every member that Chrome requires", async () => {
    const registration = await getRegistration({ extensions: { credProps: true } })

    expect(registration).toMatchObject({
      type: "public-key",
      rawId: registration.id,
      authenticatorAttachment: "platform",
      clientExtensionResults: { credProps: { rk: true } },
      response: {
        authenticatorData: expect.any(String),
        publicKey: expect.any(String),
        publicKeyAlgorithm: -7,
        transports: ["hybrid", "internal"],
      },
    })
  })

  it("accepts an algorithm given as a string, beside an unknown one", async () => {
    const pubKeyCredParams = [
      { type: "public-key", alg: -9999 },
      { type: "public-key", alg: "-7" },
    ]

    expect((await getRegistration({ pubKeyCredParams })).response.publicKeyAlgorithm).toBe(-7)
  })

  it("attaches the passkey to the site's login with the same username", async () => {
    const login = buildShopLogin({ websites: ["login.shop.example"] })
    const phone = await createProviderPhone({
      items: [buildShopLogin({ id: "work", username: "work" }), login],
    })

    await phone.openSheet(buildCreatePasskeyRequest(), "save")

    expect((await readStoredItems(phone)).at(-1)).toMatchObject({
      type: "passkey",
      loginId: login.id,
    })
  })

  it("keeps the passkey on its own when the user chooses no login", async () => {
    const phone = await createProviderPhone({ items: [buildShopLogin()] })

    await phone.openSheet(buildCreatePasskeyRequest(), "changeLogin", "noLogin", "save")

    expect((await readStoredItems(phone)).at(-1)).toMatchObject({ type: "passkey", loginId: null })
  })

  describe("for an account that has a passkey", () => {
    const earlierPasskey = buildPasskey({
      userHandle: "dXNlci0x",
      userName: "ann@mail.example",
      createdAt: "2020-03-02T10:00:00.000Z",
      lastUsedAt: "2020-04-01T10:00:00.000Z",
    })

    async function registerAgain() {
      const phone = await createProviderPhone({ items: [earlierPasskey] })
      await phone.openSheet(buildCreatePasskeyRequest(), "save")
      return phone
    }

    it("keeps the earlier passkey, since the site can reject the new one", async () => {
      const phone = await registerAgain()

      expect(await readStoredItems(phone)).toContainEqual(earlierPasskey)
    })

    it("lists the new passkey first", async () => {
      const { view } = await (await registerAgain()).openSheet(buildGetPasskeyRequest())

      expect(view.rows.map(({ id }) => id)).toEqual([expect.any(String), earlierPasskey.id])
    })

    it("adds the creation date to the earlier passkey's suggestion", async () => {
      const { passkeys } = (await registerAgain()).services.autofill.readIndex()

      expect(passkeys.map(({ label }) => label)).toEqual([
        "ann@mail.example (2020-03-02)",
        "ann@mail.example",
      ])
    })
  })

  it("ends with InvalidStateError for an excluded id in another base64 encoding", async () => {
    const phone = await createProviderPhone({ items: [buildPasskey({ credentialId: "-_-_AQ" })] })

    const { response } = await phone.openSheet(
      buildCreatePasskeyRequest({ excludeCredentials: [{ id: "+/+/AQ==" }] }),
      "close"
    )

    expect(response).toEqual({ kind: "error", name: "InvalidStateError" })
  })

  it("returns no passkey that it could not store", async () => {
    const phone = await createProviderPhone({})
    phone.device.set({ isDiskFull: true })

    const { view, response } = await phone.openSheet(buildCreatePasskeyRequest(), "save")

    expect(response).toBeUndefined()
    expect(view.notice.text).toContain("Couldn’t save")
  })
})
