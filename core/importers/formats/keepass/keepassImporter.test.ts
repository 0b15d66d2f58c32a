import { generateKeyPairSync } from "node:crypto"
import { describe, expect, it } from "vitest"

import { COSE_ED25519 } from "@core/vault/model"
import { importFile, readFile } from "@test/importers/importFile"

function buildEntry(strings, otherXml = "") {
  const stringsXml = Object.entries({ Title: "A", ...strings })
    .map(([key, value]) => `<String><Key>${key}</Key><Value>${value}</Value></String>`)
    .join("")
  return `<Entry>${stringsXml}${otherXml}</Entry>`
}

function buildFile(groupXml) {
  const meta = "<Meta><RecycleBinUUID>bin</RecycleBinUUID></Meta>"
  return `<?xml version="1.0"?>\n<KeePassFile>${meta}<Root><Group>${groupXml}</Group></Root></KeePassFile>`
}

it("decodes entities and keeps spaces and leading zeros", async () => {
  const { items } = await importFile(
    buildFile(buildEntry({ UserName: "007", Password: " &lt;&amp;amp;&#x1F600; " }))
  )

  expect(items).toMatchObject([{ username: "007", password: " <&amp;😀 " }])
})

it("reads additional addresses and apps", async () => {
  const entry = buildEntry({ URL: "a.example", KP2A_URL_1: "b.example", AndroidApp: "a.app" })

  const { items } = await importFile(buildFile(entry))

  expect(items).toMatchObject([
    { websites: ["a.example", "b.example"], appPackages: [{ packageName: "a.app" }], notes: "" },
  ])
})

it("keeps custom fields and the group in the notes", async () => {
  const group = `<Group><Name>Work</Name>${buildEntry({ URL: "a.example", PIN: "12" })}</Group>`

  const { items } = await importFile(buildFile(group))

  expect(items).toMatchObject([{ notes: "PIN: 12\nFolder: Work" }])
})

it("skips the groups inside the recycle bin", async () => {
  const contents = await importFile(
    buildFile(`<Group><UUID>bin</UUID><Group>${buildEntry({})}</Group></Group>`)
  )

  expect(contents).toMatchObject({ items: [], skipped: ["A: trashed"] })
})

it("takes only the changes of the password from the history", async () => {
  const times = "<Times><LastModificationTime>gEiTdw4AAAA=</LastModificationTime></Times>"
  const versions =
    buildEntry({ Password: "old" }).repeat(2) + buildEntry({ Password: "new" }, times)
  const entry = buildEntry({ Password: "new" }, `<History>${versions}</History>`)

  expect((await importFile(buildFile(entry))).items).toMatchObject([
    { password: "new", history: [{ password: "old", replacedAt: "1970-01-02T00:00:00.000Z" }] },
  ])
})

it("resolves a clone's reference to the password of its original", async () => {
  const original = buildEntry({ Password: "pw" }, "<UUID>AAECAwQFBgcICQoLDA0ODw==</UUID>")
  const clone = buildEntry({ Password: "{REF:P@I:000102030405060708090A0B0C0D0E0F}" })

  const { items } = await importFile(buildFile(original + clone))

  expect(items[1]).toMatchObject({ password: "pw" })
})

it.each([
  { otp: "otpauth://totp/A?secret=JBSWY3DP&amp;digits=8&amp;period=60" },
  { otp: "key=JBSWY3DP&amp;size=8&amp;step=60" },
  { "TOTP Seed": "JBSW Y3DP", "TOTP Settings": "60;8" },
  { "TimeOtp-Secret-Base32": "JBSWY3DP", "TimeOtp-Length": "8", "TimeOtp-Period": "60" },
  { "TimeOtp-Secret-Hex": "48656c6c6f", "TimeOtp-Length": "8", "TimeOtp-Period": "60" },
  { "TimeOtp-Secret": "Hello", "TimeOtp-Length": "8", "TimeOtp-Period": "60" },
])("reads the secret in %o", async (strings) => {
  const { items } = await importFile(buildFile(buildEntry(strings)))

  expect(items).toMatchObject([{ totp: { secret: "JBSWY3DP", digits: 8, period: 60 }, notes: "" }])
})

describe("a passkey that is not backup-eligible", () => {
  const { privateKey } = generateKeyPairSync("ed25519")
  const file = buildFile(
    buildEntry({
      KPEX_PASSKEY_PRIVATE_KEY_PEM: privateKey.export({ format: "pem", type: "pkcs8" }),
      KPEX_PASSKEY_CREDENTIAL_ID: "AQID",
      KPEX_PASSKEY_RELYING_PARTY: "a.example",
      KPEX_PASSKEY_FLAG_BE: "0",
    })
  )

  it("keeps its flag, and needs no warning on Android", async () => {
    expect(await importFile(file, { platform: "android" })).toMatchObject({
      items: [{ algorithm: COSE_ED25519, backupEligible: false }],
      warnings: [],
    })
  })

  it("gets a warning on iOS", async () => {
    expect((await importFile(file, { platform: "ios" })).warnings).toEqual(["A: backupIneligible"])
  })
})

it.each([
  ["a truncated file", buildFile(buildEntry({})).slice(0, -30)],
  [
    "an entity from a DTD",
    buildFile(buildEntry({ Password: "&a;" })).replace("\n", '<!DOCTYPE d [<!ENTITY a "b">]>'),
  ],
  ["excessive nesting", buildFile("<Group>".repeat(10_000) + "</Group>".repeat(10_000))],
])("refuses %s", async (_name, file) => {
  expect(await readFile(file)).toMatchObject({ reason: "damaged" })
})

it("refuses values that are still encrypted with the database key", async () => {
  const file = buildFile(
    buildEntry({ Password: "AQID" }).replaceAll("<Value>", '<Value Protected="True">')
  )

  expect(await readFile(file)).toMatchObject({ reason: "keepassDatabase" })
})
