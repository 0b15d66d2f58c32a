import { createHash, createHmac, createPrivateKey, createPublicKey, verify } from "node:crypto"
import { describe, expect, it } from "vitest"

import { decodeBase64 } from "@core/crypto/bytes"
import { buildPasskey, NOW } from "@test/builders"
import { readStoredItems } from "@test/createPhone"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import {
  APP_CALLER,
  ASSET_LINKS_URL,
  buildCreatePasskeyRequest,
  buildGetPasskeyRequest,
  buildStatements,
  buildWebCaller,
  CLIENT_DATA_HASH,
  IOS_CEREMONY,
  SHOP_ORIGIN,
  SHOP_PACKAGE,
} from "@test/provider/requests"
import { decodeAuthenticatorData, verifyCeremonies } from "@test/relyingParty"

const PRF_SECRET = Buffer.alloc(32, 9)

const passkey = buildPasskey({
  credentialId: "-_-_AQ",
  prfSecret: PRF_SECRET.toString("base64url"),
})

/** Returns the assertion for a tap on the suggestion of `item`. */
async function getAssertion(options = {}, requestFields = {}, item = passkey) {
  const phone = await createProviderPhone({ items: [item] })
  const { response } = await phone.openSheet(
    buildGetPasskeyRequest(options, { itemId: item.id, ...requestFields })
  )
  return JSON.parse(response.responseJson)
}

it.each([
  ["a page", buildWebCaller(), SHOP_ORIGIN],
  ["a subdomain", buildWebCaller("https://login.shop.example/"), "https://login.shop.example"],
  ["a related origin", buildWebCaller("https://outlet.example"), "https://outlet.example"],
  ["an app", APP_CALLER, `android:apk-key-hash:${SHOP_PACKAGE.certificateHash}`],
])(
  "@simplewebauthn/server accepts both ceremonies from %s",
  async (_name, caller, expectedOrigin) => {
    const phone = await createProviderPhone({})
    phone.serveFile(ASSET_LINKS_URL, buildStatements())
    phone.serveFile(`${SHOP_ORIGIN}/.well-known/webauthn`, { origins: ["https://outlet.example"] })
    const options = { extensions: { credProps: true, prf: { eval: { first: "AQID" } } } }

    const creation = await phone.openSheet(buildCreatePasskeyRequest(options, { caller }), "save")
    const [{ itemId }] = phone.services.autofill.readIndex().passkeys
    const signIn = await phone.openSheet(buildGetPasskeyRequest(options, { caller, itemId }))

    const { verified } = await verifyCeremonies(creation.response, signIn.response, expectedOrigin)
    expect(verified).toBe(true)
  }
)

describe("sign-in", () => {
  it("signs the hash that a verified browser supplies", async () => {
    const { response } = await getAssertion({}, { clientDataHash: CLIENT_DATA_HASH })

    const privateKey = createPrivateKey({
      key: decodeBase64(passkey.privateKey),
      format: "der",
      type: "pkcs8",
    })
    const signedData = Buffer.concat(
      [response.authenticatorData, CLIENT_DATA_HASH].map(decodeBase64)
    )
    expect(
      verify("sha256", signedData, createPublicKey(privateKey), decodeBase64(response.signature))
    ).toBe(true)
  })

  it("offers only the allowed passkeys, even when another one was tapped", async () => {
    const otherPasskey = buildPasskey()
    const phone = await createProviderPhone({ items: [passkey, otherPasskey] })

    const { view } = await phone.openSheet(
      buildGetPasskeyRequest(
        { allowCredentials: [{ id: "+/+/AQ==" }] },
        { itemId: otherPasskey.id }
      )
    )

    expect(view.rows.map(({ id }) => id)).toEqual([passkey.id])
  })

  it("does not use a tapped passkey of another site", async () => {
    const bankPasskey = buildPasskey({ rpId: "bank.example" })
    const phone = await createProviderPhone({ items: [bankPasskey] })

    const { response } = await phone.openSheet(
      buildGetPasskeyRequest({}, { itemId: bankPasskey.id }),
      "close"
    )

    expect(response).toEqual({ kind: "error", name: "NotAllowedError" })
  })

  it("repeats an imported passkey's cleared BE flag on Android", async () => {
    const { response } = await getAssertion({}, {}, buildPasskey({ backupEligible: false }))

    expect(decodeAuthenticatorData(response).flags).toBe(0x05)
  })

  it("explains that a passkey without the BE flag cannot work on iOS", async () => {
    const phone = await createProviderPhone({ items: [buildPasskey({ backupEligible: false })] })

    const { view } = await phone.openSheet(buildGetPasskeyRequest({}, IOS_CEREMONY))

    expect(view.title).toBe("Your passkey for shop.example can’t be used on iOS")
  })

  it("stores the counter that it sent for an imported passkey", async () => {
    const phone = await createProviderPhone({
      items: [buildPasskey({ id: "imported", signCount: 41 })],
    })

    const { response } = await phone.openSheet(buildGetPasskeyRequest(), "imported")

    const assertion = JSON.parse(response.responseJson)
    expect(decodeAuthenticatorData(assertion.response).signCount).toBe(42)
    expect(await readStoredItems(phone)).toMatchObject([{ signCount: 42 }])
  })

  it("offers a retry when the counter of a tapped passkey cannot be stored", async () => {
    const phone = await createProviderPhone({
      items: [buildPasskey({ id: "imported", signCount: 41 })],
    })
    phone.device.set({ isDiskFull: true })
    const sheet = await phone.openSheet(buildGetPasskeyRequest({}, { itemId: "imported" }))
    phone.device.set({ isDiskFull: false })

    await sheet.controller.performAction("retry")

    expect(await readStoredItems(phone)).toMatchObject([{ signCount: 42 }])
  })

  it("offers the linked account's passkey to the relay's page", async () => {
    const linkedAccount = {
      accountId: "a",
      handle: "ann",
      deviceKeyId: passkey.credentialId,
      linkedAt: NOW,
      accessToken: "token",
      passkey,
    }
    const phone = await createProviderPhone({ linkedAccount })

    const { response } = await phone.openSheet(buildGetPasskeyRequest(), passkey.credentialId)

    expect(JSON.parse(response.responseJson).id).toBe(passkey.credentialId)
  })
})

describe("PRF", () => {
  const input = Buffer.from("an input of 26 bytes, only")
  const salt = createHash("sha256").update("WebAuthn PRF\0").update(input).digest()
  const results = { first: createHmac("sha256", PRF_SECRET).update(salt).digest("base64url") }
  const extensions = { prf: { eval: { first: input.toString("base64url") } } }

  it("hashes an input of any length with the context string", async () => {
    expect((await getAssertion({ extensions })).clientExtensionResults).toEqual({
      prf: { results },
    })
  })

  it("does not hash prfAlreadyHashed again", async () => {
    const prfAlreadyHashed = { eval: { first: salt.toString("base64url") } }

    const assertion = await getAssertion({ extensions: { prfAlreadyHashed } })

    expect(assertion.clientExtensionResults).toEqual({ prf: { results } })
  })

  it("is off on iOS", async () => {
    expect((await getAssertion({ extensions }, IOS_CEREMONY)).clientExtensionResults).toEqual({})
  })
})
