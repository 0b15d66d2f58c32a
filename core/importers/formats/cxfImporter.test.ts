import { expect, it } from "vitest"

import { buildPasskey } from "@test/builders"
import { importFile, readFile } from "@test/importers/importFile"

const basicAuth = { type: "basic-auth", username: { value: "ann" } }
const { credentialId, rpId, privateKey } = buildPasskey()
const passkey = { type: "passkey", credentialId, rpId, key: privateKey, userHandle: "AQID" }

function importItem(item, collections = []) {
  return importFile({ accounts: [{ collections, items: [{ id: "a", title: "A", ...item }] }] })
}

it("reads an account without the header", async () => {
  const contents = await importFile({ items: [{ title: "A", credentials: [basicAuth] }] })

  expect(contents).toMatchObject({ format: "cxf", items: [{ username: "ann" }] })
})

it("makes no login for an item that is only a passkey", async () => {
  const { items } = await importItem({ credentials: [passkey] })

  expect(items).toMatchObject([{ type: "passkey", title: "A", privateKey, loginId: null }])
})

it("keeps a passkey's collection in the notes of a login", async () => {
  const collection = { title: "Work", subCollections: [{ title: "Shops", items: [{ item: "a" }] }] }

  const { items } = await importItem({ credentials: [passkey] }, [collection])

  expect(items).toMatchObject([
    { type: "login", notes: "Folder: Work/Shops" },
    { loginId: items[0].id },
  ])
})

it("takes the PRF secret that is used with user verification", async () => {
  const hmacCredentials = { algorithm: "hmac-sha256", credWithUV: "AQID", credWithoutUV: "BAUG" }

  const { items } = await importItem({
    credentials: [{ ...passkey, fido2Extensions: { hmacCredentials } }],
  })

  expect(items).toMatchObject([{ prfSecret: "AQID" }])
})

it.each([
  { largeBlob: { uncompressedSize: 3, data: "AQID" } },
  { hmacCredentials: { algorithm: "hmac-sha512", credWithUV: "AQID" } },
])("warns that it leaves out the passkey data %j", async (fido2Extensions) => {
  const { warnings } = await importItem({ credentials: [{ ...passkey, fido2Extensions }] })

  expect(warnings).toEqual(["A: passkeyDataSkipped"])
})

it("takes the username of a standalone code", async () => {
  const { items } = await importItem({
    credentials: [{ type: "totp", secret: "JBSWY3DP", username: "ann" }],
  })

  expect(items).toMatchObject([{ username: "ann", totp: { secret: "JBSWY3DP" } }])
})

it("keeps an app's certificate hash only when it is SHA-256", async () => {
  const fingerprint = "A".repeat(43)
  const androidApps = [
    { bundleId: "a.app", certificate: { hashAlg: "sha256", fingerprint } },
    { bundleId: "b.app", certificate: { hashAlg: "sha1", fingerprint } },
  ]

  const { items } = await importItem({ credentials: [basicAuth], scope: { androidApps } })

  expect(items[0].appPackages).toEqual([
    { packageName: "a.app", certificateHash: fingerprint },
    { packageName: "b.app", certificateHash: null },
  ])
})

it("finds a setup URI among the custom fields", async () => {
  const fields = [{ label: "code", value: "otpauth://totp/ann?secret=JBSWY3DP" }]

  const { items } = await importItem({
    credentials: [basicAuth, { type: "custom-fields", fields }],
  })

  expect(items).toMatchObject([{ totp: { secret: "JBSWY3DP" } }])
})

it("turns an untitled card into a note named after its type", async () => {
  const card = {
    type: "credit-card",
    fullName: { value: "Ann" },
    pin: { label: "PIN", value: "12" },
  }

  const { items } = await importItem({ title: "", credentials: [card] })

  expect(items).toMatchObject([{ title: "Credit card", body: "Full name: Ann\nPIN: 12" }])
})

it("refuses a later major version", async () => {
  const file = { version: { major: 2 }, exporterRpId: "a.example", accounts: [] }

  expect(await readFile(file)).toMatchObject({ reason: "newerVersion" })
})
