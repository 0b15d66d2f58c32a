import { randomBytes } from "node:crypto"
import { zipSync } from "fflate"
import { describe, expect, it } from "vitest"

import { nodeCrypto } from "@dev/nodeCrypto"
import { createSampleLogins, createSampleTotp } from "@dev/sampleExports/createSampleLogins"
import { AUTHENTICATOR_WRITERS, PASSWORD_WRITERS } from "@dev/sampleExports/sampleWriters"
import { buildBitwardenFile, encodeFile, importFile, readFile } from "@test/importers/importFile"

import { MAX_IMPORT_BYTE_LENGTH, MAX_IMPORT_ITEM_COUNT } from "./limits"

const logins = createSampleLogins(11)
const csvText = "name,url,username,password\nMail,,ann,pässword\n"

it.each(Object.entries(PASSWORD_WRITERS))(
  "detects %s and reads its logins",
  async (format, writeFile) => {
    const items = logins.map(({ title, username, password, websites, notes }) => ({
      title,
      username,
      password,
      websites,
      notes,
    }))

    expect(await importFile(writeFile(logins))).toMatchObject({
      format,
      items,
      warnings: [],
      skipped: [],
    })
  }
)

it.each(Object.entries(AUTHENTICATOR_WRITERS))(
  "detects %s and reads its secrets",
  async (format, writeFile) => {
    const items = logins.map((login) => ({ title: login.title, totp: createSampleTotp(login) }))

    expect(await importFile(writeFile(logins))).toMatchObject({
      format,
      items,
      warnings: [],
      skipped: [],
    })
  }
)

it.each([
  ["a KDBX database", "keepassDatabase", Buffer.from("03d9a29a67fb4bb5", "hex")],
  ["a KeePass 1 CSV", "keepassCsv", '"Account","Login Name","Password","Web Site","Comments"'],
  ["an encrypted Ente export", "enteEncrypted", { kdfParams: {}, encryptedData: "" }],
  ["a PGP archive", "protonPassPgp", zipSync({ "Proton Pass/data.pgp": encodeFile("x") })],
  ["a Fernkey backup", "fernkeyBackup", { kdf: "scrypt", ciphertext: "", itemCount: 0 }],
  ["Latin-1 text", "notUtf8", Buffer.from(csvText, "latin1")],
  ["UTF-16 text", "notUtf8", Buffer.from("name,password", "utf16le")],
  ["truncated JSON", "invalidJson", '{"encrypted": false, "items": [{'],
  ["a truncated archive", "damaged", PASSWORD_WRITERS.dashlane(logins).slice(0, -30)],
  ["an empty file", "emptyFile", ""],
  ["a CSV without a header", "unknownFormat", "Mail,Username,ann,Password,pw,PIN,12"],
  ["another app's JSON", "unknownFormat", { folders: [], items: [{ title: "Mail", fields: [] }] }],
])("refuses %s with %s", async (_name, reason, content) => {
  expect(await readFile(content)).toMatchObject({ kind: "refused", reason })
})

it("refuses Latin-1 text when the decoder stops at the first invalid byte", async () => {
  const decodeUtf8 = (bytes) => nodeCrypto.decodeUtf8(bytes).split("\uFFFD")[0]
  const crypto = { ...nodeCrypto, decodeUtf8 }

  const contents = await readFile(Buffer.from(csvText, "latin1"), { crypto })

  expect(contents).toMatchObject({ reason: "notUtf8" })
})

it("accepts a replacement character that is validly encoded", async () => {
  const { items } = await importFile(csvText.replace("ä", "\uFFFD"))

  expect(items).toMatchObject([{ password: "p\uFFFDssword" }])
})

it("lists the other files of an archive, and does not import an attached CSV", async () => {
  const archive = zipSync({
    "data.json": encodeFile(buildBitwardenFile({ name: "Bank" })),
    "History.json": encodeFile({ history: [] }),
    "attachments/Bank/old.csv": encodeFile(csvText),
  })

  expect(await importFile(archive)).toMatchObject({
    items: [{ title: "Bank" }],
    skipped: ["attachments/Bank/old.csv: unsupportedFile", "History.json: unsupportedFile"],
  })
})

it("refuses an archive in which a password has changed", async () => {
  const archive = Buffer.from(zipSync({ "a.csv": encodeFile(csvText) }, { level: 0 }))
  archive.write("ö", archive.indexOf("ä"))

  expect(await readFile(archive)).toMatchObject({ reason: "damaged" })
})

describe("limits", () => {
  const excessCount = MAX_IMPORT_ITEM_COUNT + 1

  function buildArchive(memberBytes, declaredSize) {
    const archive = Buffer.from(zipSync({ "a.csv": memberBytes }))
    const originalSizeOffset = archive.lastIndexOf("PK\x01\x02") + 24
    archive.writeUInt32LE(declaredSize, originalSizeOffset)
    return archive
  }

  it("refuses a file above the size limit", async () => {
    expect(await readFile(new Uint8Array(MAX_IMPORT_BYTE_LENGTH + 1))).toMatchObject({
      reason: "tooLarge",
    })
  })

  it("refuses an archive by its declared size, before it is decompressed", async () => {
    const archive = buildArchive(randomBytes(100_000), MAX_IMPORT_BYTE_LENGTH + 1)

    expect(await readFile(archive)).toMatchObject({ reason: "tooLarge" })
  })

  it("refuses an archive that expands beyond its declared size", async () => {
    const archive = buildArchive(encodeFile(csvText), csvText.length - 3)

    expect(await readFile(archive)).toMatchObject({ reason: "damaged" })
  })

  it("accepts exactly the item limit", async () => {
    const { items } = await importFile(`name,password\n${"a,b\n".repeat(MAX_IMPORT_ITEM_COUNT)}`)

    expect(new Set(items.map(({ id }) => id)).size).toBe(MAX_IMPORT_ITEM_COUNT)
  })

  it.each([
    ["rows", `name,password\n${"a,b\n".repeat(excessCount)}`],
    ["URIs", "otpauth://totp/a?secret=AAAA\n".repeat(excessCount)],
    ["JSON items", { encrypted: false, items: Array(excessCount).fill({}) }],
    [
      "passkeys in one item",
      buildBitwardenFile({ login: { fido2Credentials: Array(excessCount).fill({}) } }),
    ],
  ])("refuses too many %s", async (_name, content) => {
    expect(await readFile(content)).toMatchObject({ reason: "tooManyItems" })
  })

  it("refuses too many KeePass entries before it parses them", async () => {
    const unclosedXml = `<KeePassFile>${"<Entry></Entry>".repeat(excessCount)}`

    expect(await readFile(unclosedXml)).toMatchObject({ reason: "tooManyItems" })
  })

  it("does not count the earlier versions of a KeePass entry", async () => {
    const entry = `<Entry><History>${"<Entry></Entry>".repeat(excessCount)}</History></Entry>`

    const contents = await readFile(
      `<KeePassFile><Root><Group>${entry}</Group></Root></KeePassFile>`
    )

    expect(contents).toMatchObject({ kind: "ok" })
  })
})

describe("progress", () => {
  const bytes = PASSWORD_WRITERS.keepassXml(createSampleLogins(200))

  it("rises in steps", async () => {
    const values = []

    await readFile(bytes, { onProgress: async (progress) => void values.push(progress) })

    expect(new Set(values).size).toBeGreaterThan(5)
    expect(values).toEqual(values.toSorted((first, second) => first - second))
  })

  it("stops the import when the listener rejects", async () => {
    const onProgress = () => Promise.reject(new Error("Cancelled"))

    await expect(readFile(bytes, { onProgress })).rejects.toThrow("Cancelled")
  })
})
