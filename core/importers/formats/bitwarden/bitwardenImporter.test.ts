import { describe, expect, it } from "vitest"

import { encryptBitwardenFile } from "@test/importers/encryptExport"
import {
  buildBitwardenFile,
  buildBitwardenPasskey,
  importFile,
  readFile,
} from "@test/importers/importFile"

it("keeps custom fields and the folder in the notes", async () => {
  const file = buildBitwardenFile({
    notes: "Text",
    folderId: "f",
    fields: [{ name: "PIN", value: "12" }],
  })

  const { items } = await importFile({ ...file, folders: [{ id: "f", name: "Work" }] })

  expect(items).toMatchObject([{ notes: "Text\n\nPIN: 12\nFolder: Work" }])
})

it("reads the password history, newest first", async () => {
  const passwordHistory = [
    { password: "first", lastUsedDate: "2024-01-01T00:00:00Z" },
    { password: "second", lastUsedDate: "2025-01-01T00:00:00Z" },
  ]

  const { items } = await importFile(buildBitwardenFile({ passwordHistory }))

  expect(items[0].history).toEqual([
    { kind: "password", password: "second", replacedAt: "2025-01-01T00:00:00.000Z" },
    { kind: "password", password: "first", replacedAt: "2024-01-01T00:00:00.000Z" },
  ])
})

it("turns an item of an unknown type into a note with its fields", async () => {
  const { items } = await importFile(buildBitwardenFile({ type: 99, boat: { hullNumber: "7" } }))

  expect(items).toMatchObject([{ type: "note", body: "Hull number: 7" }])
})

it("does not offer a login on an address whose match type is never", async () => {
  const login = { uris: [{ uri: "https://a.example" }, { uri: "https://b.example", match: 5 }] }

  const { items } = await importFile(buildBitwardenFile({ login }))

  expect(items).toMatchObject([{ websites: ["a.example"], notes: "Website: https://b.example" }])
})

it("skips a trashed item", async () => {
  const contents = await importFile(buildBitwardenFile({ deletedDate: "2026-01-01T00:00:00Z" }))

  expect(contents).toMatchObject({ items: [], skipped: ["Mail: trashed"] })
})

it.each([
  ["00010203-0405-0607-0809-0a0b0c0d0e0f", "AAECAwQFBgcICQoLDA0ODw"],
  ["b64.AQID", "AQID"],
])("decodes the credential id %s", async (credentialId, expectedId) => {
  const login = { fido2Credentials: [buildBitwardenPasskey({ credentialId })] }

  const { items } = await importFile(buildBitwardenFile({ login }))

  expect(items[1]).toMatchObject({ credentialId: expectedId, loginId: items[0].id })
})

describe("Locker's variant", () => {
  it("reads a standalone code from the notes", async () => {
    const file = buildBitwardenFile({ type: 5, notes: "otpauth://totp/Mail?secret=JBSWY3DP" })

    const { items } = await importFile(file)

    expect(items).toMatchObject([{ totp: { secret: "JBSWY3DP" }, notes: "" }])
  })

  it("keeps a passkey's PRF secret", async () => {
    const login = { fido2Credentials: [buildBitwardenPasskey({ prfKey: "AQID" })] }

    const { items } = await importFile(buildBitwardenFile({ login }))

    expect(items[1]).toMatchObject({ prfSecret: "AQID" })
  })
})

describe("a password-protected export", () => {
  const file = encryptBitwardenFile(buildBitwardenFile({ login: { password: "pw" } }), "möss")

  it("opens with its passphrase", async () => {
    expect(await importFile(file, { passphrase: "möss" })).toMatchObject({
      isEncrypted: true,
      items: [{ password: "pw" }],
    })
  })

  it.each([
    ["passphraseRequired", {}, undefined],
    ["wrongPassphrase", {}, "moss"],
    ["damaged", { data: encryptBitwardenFile({}, "möss").data }, "möss"],
    ["damaged", { kdfIterations: 1e9 }, "möss"],
    ["bitwardenArgon2", { kdfType: 1 }, undefined],
    ["bitwardenAccountRestricted", { passwordProtected: undefined }, undefined],
  ])("is refused with %s (case %#)", async (reason, changes, passphrase) => {
    expect(await readFile({ ...file, ...changes }, { passphrase })).toMatchObject({ reason })
  })
})
