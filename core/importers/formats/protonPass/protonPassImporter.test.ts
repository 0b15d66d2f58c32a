import { generateKeyPairSync } from "node:crypto"
import { pack } from "msgpackr"
import { expect, it } from "vitest"

import { COSE_ED25519, COSE_ES256 } from "@core/vault/model"
import { importFile } from "@test/importFile"

function importItem(data, itemFields = {}) {
  const item = { data: { type: "login", metadata: { name: "A" }, ...data }, ...itemFields }
  return importFile({ vaults: { id: { name: "Personal", items: [item] } } })
}

function encodePasskeyContent(privateKey, curve) {
  const { x, y = "", d } = privateKey.export({ format: "jwk" })
  const toBytesValue = (text) => ({ t: "bytes", c: [...Buffer.from(text, "base64url")] })
  const values = [{ t: "int", c: { inner: [curve, 0, 0] } }, ...[x, y, d].map(toBytesValue)]
  const par = values.map((value, index) => [{ t: "int", c: -1 - index }, value])
  const content = { key: { par }, cid: [1, 2, 3], rid: "a.example", uhd: [4], cnt: null }
  return pack({ c: [...pack(content)], v: 1 }).toString("base64")
}

it.each([
  [COSE_ES256, 1, generateKeyPairSync("ec", { namedCurve: "P-256" })],
  [COSE_ED25519, 6, generateKeyPairSync("ed25519")],
])("converts a COSE key with algorithm %i to PKCS #8", async (algorithm, curve, { privateKey }) => {
  const passkeys = [{ content: encodePasskeyContent(privateKey, curve) }]

  const { items } = await importItem({ content: { passkeys } })

  expect(items[1]).toMatchObject({
    algorithm,
    rpId: "a.example",
    credentialId: "AQID",
    userHandle: "BA",
    privateKey: privateKey.export({ format: "der", type: "pkcs8" }).toString("base64url"),
  })
})

it("keeps the login of a malformed passkey", async () => {
  const contents = await importItem({
    content: { password: "pw", passkeys: [{ content: "3f//" }] },
  })

  expect(contents).toMatchObject({ items: [{ password: "pw" }], skipped: ["A: invalidPasskey"] })
})

it("reads the username of an export from before version 1.18", async () => {
  expect((await importItem({ content: { username: "ann" } })).items).toMatchObject([
    { username: "ann" },
  ])
})

it("reads a secret from an extra field", async () => {
  const extraFields = [{ fieldName: "Code", type: "totp", data: { totpUri: "JBSWY3DP" } }]

  expect((await importItem({ extraFields })).items).toMatchObject([
    { totp: { secret: "JBSWY3DP" }, notes: "" },
  ])
})

it("makes websites only of the addresses whose mode allows autofill", async () => {
  const autofillUrls = [
    { url: "a.example", mode: 1 },
    { url: "b.example", mode: 2 },
  ]

  const { items } = await importItem({ content: { urls: ["b.example"], autofillUrls } })

  expect(items).toMatchObject([{ websites: ["a.example"], notes: "Website: b.example" }])
})

it("reads linked Android apps", async () => {
  const platformSpecific = {
    android: { allowedApps: [{ packageName: "a.app", hashes: ["a.app"] }] },
  }

  const { items } = await importItem({ platformSpecific })

  expect(items).toMatchObject([{ appPackages: [{ packageName: "a.app", certificateHash: null }] }])
})

it("keeps the fields and sections of an identity", async () => {
  const sectionFields = [{ fieldName: "Badge", data: { content: "7" } }]
  const content = { fullName: "Ann", extraSections: [{ sectionName: "Work", sectionFields }] }

  const { items } = await importItem({ type: "identity", content })

  expect(items).toMatchObject([{ body: "Full name: Ann\nBadge: 7" }])
})

it("skips a trashed item", async () => {
  expect((await importItem({}, { state: 2 })).skipped).toEqual(["A: trashed"])
})
