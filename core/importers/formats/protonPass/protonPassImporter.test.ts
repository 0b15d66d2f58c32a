import { generateKeyPairSync } from "node:crypto"
import { expect, it } from "vitest"

import { COSE_ED25519, COSE_ES256 } from "@core/vault/model"
import { exportPkcs8 } from "@test/encoding"
import { encodeProtonPasskey } from "@test/importers/encodeProtonPasskey"
import { importFile } from "@test/importers/importFile"

function importItem(data, itemFields = {}) {
  const item = { data: { type: "login", metadata: { name: "A" }, ...data }, ...itemFields }
  return importFile({ vaults: { id: { name: "Personal", items: [item] } } })
}

it.each([
  [COSE_ES256, 1, generateKeyPairSync("ec", { namedCurve: "P-256" })],
  [COSE_ED25519, 6, generateKeyPairSync("ed25519")],
])("converts a COSE key with algorithm %i to PKCS #8", async (algorithm, curve, { privateKey }) => {
  const passkeys = [{ content: encodeProtonPasskey(privateKey, curve) }]

  const { items } = await importItem({ content: { passkeys } })

  expect(items[1]).toMatchObject({
    algorithm,
    rpId: "a.example",
    credentialId: "AQID",
    userHandle: "BA",
    privateKey: exportPkcs8(privateKey).toString("base64url"),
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
