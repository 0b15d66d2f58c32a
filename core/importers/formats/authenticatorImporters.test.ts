import { describe, expect, it } from "vitest"

import { encryptAegisDatabase, encryptTwoFasServices } from "@test/importers/encryptExport"
import { importFile, readFile } from "@test/importers/importFile"
import { buildTransferCode, HOTP_TYPE } from "@test/scanner/buildTransferCode"

const secret = "JBSWY3DPEHPK3PXP"
const totp = { secret, algorithm: "SHA256", digits: 8, period: 60, issuer: "Ex", label: "ann" }
const expectedLogin = { title: "Ex", username: "ann", totp }

const aegisEntry = {
  type: "totp",
  issuer: "Ex",
  name: "ann",
  info: { secret, algo: "SHA256", digits: 8, period: 60 },
}
const twoFasService = {
  name: "Ex",
  secret,
  otp: { account: "ann", algorithm: "SHA256", digits: 8, period: 60 },
}

describe.each([
  ["Aegis", encryptAegisDatabase({ entries: [aegisEntry] }, "moss")],
  ["2FAS", encryptTwoFasServices([twoFasService], "moss")],
])("an encrypted %s file", (_name, file) => {
  it("opens with its passphrase", async () => {
    expect((await importFile(file, { passphrase: "moss" })).items).toMatchObject([expectedLogin])
  })

  it("asks for a passphrase", async () => {
    expect(await readFile(file)).toMatchObject({ reason: "passphraseRequired" })
  })

  it("refuses a wrong passphrase", async () => {
    expect(await readFile(file, { passphrase: "fern" })).toMatchObject({
      reason: "wrongPassphrase",
    })
  })
})

it("refuses Aegis key derivation parameters that would exhaust the memory", async () => {
  const file = { version: 1, header: { slots: [{ type: 1, n: 2 ** 30, r: 8, p: 1 }] }, db: "" }

  expect(await readFile(file, { passphrase: "moss" })).toMatchObject({ reason: "damaged" })
})

it.each([
  [
    "Aegis",
    { header: {}, db: { entries: [{ type: "hotp", issuer: "Ex", info: { secret, counter: 4 } }] } },
  ],
  [
    "2FAS",
    {
      schemaVersion: 4,
      services: [{ name: "Ex", secret, otp: { tokenType: "HOTP", counter: 4 } }],
    },
  ],
  ["a setup URI", `otpauth://hotp/Ex:ann?secret=${secret}&counter=4`],
  [
    "a transfer code",
    buildTransferCode([
      { type: HOTP_TYPE, counter: 4, secret: Buffer.from("48656c6c6f21deadbeef", "hex") },
    ]),
  ],
])("keeps the secret and counter of an HOTP account from %s in the notes", async (_name, file) => {
  expect(await importFile(file)).toMatchObject({
    items: [{ totp: null, notes: expect.stringMatching(`hotp/.*secret=${secret}.*counter=4`) }],
    warnings: ["Ex: unsupportedCodeInNotes"],
  })
})

describe("a list of URIs", () => {
  const uri = `otpauth://totp/Ex:ann?secret=${secret}&algorithm=SHA256&digits=8&period=60`
  const addEnteDetails = (details) =>
    `${uri}&codeDisplay=${encodeURIComponent(JSON.stringify(details))}`

  it("can mix setup codes, transfer codes and comments", async () => {
    const transferCode = buildTransferCode([{ issuer: "A" }, { issuer: "B" }])

    expect(await importFile(`# Codes\r\n${uri}\r\n\r\n  ${transferCode}`)).toMatchObject({
      items: [expectedLogin, { title: "A" }, { title: "B" }],
      skipped: [],
    })
  })

  it("lists an unreadable line by its number and not by its text", async () => {
    expect((await importFile(`${uri}\n\n${secret}`)).skipped).toEqual(["Line 3: unreadableLine"])
  })

  it("reads the note, tags and pin that Ente Auth adds", async () => {
    const { items } = await importFile(
      addEnteDetails({ note: "Text", tags: ["a", "b"], pinned: true })
    )

    expect(items).toMatchObject([{ notes: "Text\n\nTags: a, b", favorite: true }])
  })

  it("skips a code in Ente Auth's trash", async () => {
    expect((await importFile(addEnteDetails({ trashed: true }))).skipped).toEqual(["Ex: trashed"])
  })
})
