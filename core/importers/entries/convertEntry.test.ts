import { generateKeyPairSync } from "node:crypto"
import { describe, expect, it } from "vitest"

import { MAX_FIELD_LENGTH, MAX_NOTE_LENGTH } from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildPasskey, NOW } from "@test/builders"
import { exportPkcs8 } from "@test/encoding"

import { convertEntry } from "./convertEntry"
import { createIdGenerator } from "./convertMetadata"

function convertFields(fields) {
  const context = {
    crypto: nodeCrypto,
    platform: "android",
    now: NOW,
    generateId: createIdGenerator(nodeCrypto),
  }
  return convertEntry({ title: "Mail", ...fields }, context)
}

it("drops www. from a title that is the login's host", () => {
  const [{ item }] = convertFields({
    title: "www.mail.example",
    urls: ["https://www.mail.example/"],
  })

  expect(item.title).toBe("mail.example")
})

it("turns Android addresses into app packages without a certificate hash", () => {
  const [{ item }] = convertFields({
    urls: ["android://a-B_c==@com.mail.app/", "androidapp://com.mail.app"],
  })

  expect(item).toMatchObject({
    websites: [],
    appPackages: [{ packageName: "com.mail.app", certificateHash: null }],
  })
})

it("keeps an address that is not a website in the notes", () => {
  expect(convertFields({ urls: ["ssh://nas.example"] })).toMatchObject([
    {
      item: { websites: [], notes: "Website: ssh://nas.example" },
      warnings: [{ reason: "websiteInNotes" }],
    },
  ])
})

it("also keeps an address with a port in the notes", () => {
  const [{ item }] = convertFields({ urls: ["https://nas.example:5001"] })

  expect(item).toMatchObject({
    websites: ["nas.example"],
    notes: "Website: https://nas.example:5001",
  })
})

it("replaces a time in the future with the present", () => {
  const [{ item }] = convertFields({ updatedAt: Date.parse("2056-01-01") })

  expect(item).toMatchObject({ createdAt: NOW, updatedAt: NOW })
})

it("makes a login of an unknown type that has a password", () => {
  expect(convertFields({ type: "other", password: "pw" })).toMatchObject([
    { item: { type: "login", password: "pw" }, warnings: [] },
  ])
})

it("skips an entry without a title or content", () => {
  expect(convertFields({ title: " " })).toMatchObject([{ kind: "skipped", reason: "empty" }])
})

describe("text beyond the editors' limits", () => {
  const longText = "x".repeat(MAX_FIELD_LENGTH + 1)

  it("moves a password to the notes whole", () => {
    expect(convertFields({ password: longText })).toMatchObject([
      {
        item: { password: "", notes: `Password: ${longText}` },
        warnings: [{ reason: "longTextInNotes" }],
      },
    ])
  })

  it("shortens a title and keeps all of it in the notes", () => {
    const [{ item }] = convertFields({ title: longText })

    expect(item).toMatchObject({ title: `${"x".repeat(80)}…`, notes: `Title: ${longText}` })
  })

  it("continues a note in numbered notes, without splitting a character", () => {
    const firstPart = "x".repeat(MAX_NOTE_LENGTH - 1)
    const secondPart = "😀".repeat(MAX_NOTE_LENGTH / 2)

    expect(convertFields({ notes: `${firstPart}${secondPart}end` })).toMatchObject([
      { item: { title: "Mail", body: firstPart }, warnings: [{ reason: "notesContinued" }] },
      { item: { title: "Mail (2)", body: secondPart } },
      { item: { title: "Mail (3)", body: "end" } },
    ])
  })
})

describe("a passkey", () => {
  const { rpId, credentialId, userHandle, userName, userDisplayName, privateKey } = buildPasskey()
  const passkey = { rpId, credentialId, userHandle, userName, userDisplayName, privateKey }
  const p384Key = generateKeyPairSync("ec", { namedCurve: "P-384" }).privateKey

  it("keeps a non-zero counter, with a warning", () => {
    expect(convertFields({ passkeys: [{ ...passkey, signCount: 7 }] })).toMatchObject([
      { item: { title: "Mail", signCount: 7 }, warnings: [{ reason: "signCounter" }] },
    ])
  })

  it.each([
    ["a P-384 key", { privateKey: exportPkcs8(p384Key).toString("base64") }],
    ["a truncated key", { privateKey: privateKey.slice(0, 40) }],
    ["no credential id", { credentialId: "" }],
    ["an invalid rpId", { rpId: "https://shop.example" }],
    ["a negative counter", { signCount: -1 }],
  ])("is listed as skipped when it has %s", (_name, changes) => {
    expect(convertFields({ passkeys: [{ ...passkey, ...changes }] })).toEqual([
      { kind: "skipped", title: "Mail", reason: "invalidPasskey" },
    ])
  })
})
