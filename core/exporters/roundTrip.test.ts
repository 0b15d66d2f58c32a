import { generateKeyPairSync } from "node:crypto"
import fc from "fast-check"
import { expect, it } from "vitest"

import { encodeBase64Url } from "@core/crypto/bytes"
import { planImport } from "@core/importers/planImport"
import { canonicalizeBase32 } from "@core/totp/base32"
import { COSE_ED25519, COSE_ES256, MAX_NOTE_LENGTH } from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildLogin, buildNote, buildPasskey, buildTotp, NOW } from "@test/builders"
import { exportPkcs8 } from "@test/encoding"
import { importFile } from "@test/importers/importFile"

import { exportItems } from "./exportItems"

const ed25519Key = exportPkcs8(generateKeyPairSync("ed25519").privateKey)
const KEYS = [
  { algorithm: COSE_ES256, privateKey: encodeBase64Url(nodeCrypto.generateP256PrivateKey()) },
  { algorithm: COSE_ED25519, privateKey: encodeBase64Url(ed25519Key) },
]

const text = fc.oneof(
  fc.string(),
  fc.string({ unit: "binary" }),
  fc.constantFrom(" a\r\n", "a:b", "%41+")
)
const trimmedText = text.map((value) => value.trim())
const noteText = fc.oneof(text, fc.constant("x".repeat(MAX_NOTE_LENGTH)))
const timestamp = fc
  .integer({ min: 1, max: Date.parse(NOW) })
  .map((time) => new Date(time).toISOString())
const createBase64Arbitrary = (minLength, maxLength) =>
  fc.uint8Array({ minLength, maxLength }).map(encodeBase64Url)
const createListArbitrary = (element) => fc.array(element, { maxLength: 3 })

const metadata = {
  title: trimmedText.filter(Boolean),
  createdAt: timestamp,
  updatedAt: timestamp,
  favorite: fc.boolean(),
}

const totp = fc.record({
  secret: fc.stringMatching(/^[A-Z2-7]{8,40}$/).map(canonicalizeBase32),
  algorithm: fc.constantFrom("SHA1", "SHA256", "SHA512"),
  digits: fc.constantFrom(6, 8),
  period: fc.integer({ min: 1, max: 255 }),
  issuer: trimmedText,
  label: trimmedText,
})

const historyEntry = fc.oneof(
  fc.record({
    kind: fc.constant("password"),
    password: text.filter(Boolean),
    replacedAt: timestamp,
  }),
  fc.record({ kind: fc.constant("totp"), totp, replacedAt: timestamp })
)

const login = fc.record({
  ...metadata,
  username: text,
  password: text,
  notes: noteText,
  websites: fc.shuffledSubarray([
    "a.example",
    "login.b.example",
    "xn--bcher-kva.example",
    "www.gov.uk",
    "10.0.0.1",
    "[::1]",
  ]),
  appPackages: fc.shuffledSubarray([
    { packageName: "a.app", certificateHash: null },
    { packageName: "b.app", certificateHash: "A".repeat(43) },
    { packageName: "b.app", certificateHash: "E".repeat(43) },
  ]),
  totp: fc.option(totp),
  history: createListArbitrary(historyEntry).map((entries) =>
    entries.toSorted((first, second) => second.replacedAt.localeCompare(first.replacedAt))
  ),
  lastUsedAt: fc.option(timestamp),
})

function createItemsArbitrary(maxSignCount) {
  const passkeyFields = fc.record({
    ...metadata,
    credentialId: fc.noBias(createBase64Arbitrary(16, 18)),
    userHandle: createBase64Arbitrary(1, 64),
    userName: text,
    userDisplayName: text,
    signCount: fc.nat(maxSignCount),
    backupEligible: fc.boolean(),
    prfSecret: fc.option(createBase64Arbitrary(32, 32)),
    lastUsedAt: fc.option(timestamp),
  })
  const passkey = fc
    .tuple(passkeyFields, fc.constantFrom(...KEYS))
    .map(([fields, key]) => buildPasskey({ ...fields, ...key }))
  const itemGroup = fc.oneof(
    fc
      .tuple(login.map(buildLogin), createListArbitrary(passkey))
      .map(([item, passkeys]) => [
        item,
        ...passkeys.map((fields) => ({ ...fields, loginId: item.id })),
      ]),
    fc.tuple(passkey),
    fc.tuple(fc.record({ ...metadata, body: noteText }).map(buildNote))
  )
  // An import merges items with equal content, so the titles differ.
  return fc
    .uniqueArray(itemGroup, { selector: ([item]) => item.title })
    .map((groups) => groups.flat())
}

/** An import assigns new ids, so a link is compared by the index of its login. */
function replaceIds(items) {
  return items.map(({ id, loginId, ...fields }) => ({
    ...fields,
    loginIndex: items.findIndex((item) => item.id === loginId),
  }))
}

it.each([
  { format: "bitwarden", maxSignCount: 2 },
  { format: "cxf", maxSignCount: 0 },
])("loses nothing in a $format export and import", ({ format, maxSignCount }) => {
  const property = fc.asyncProperty(createItemsArbitrary(maxSignCount), async (items) => {
    const { bytes } = exportItems(items, { format, crypto: nodeCrypto, now: NOW })

    const { newItems } = planImport([], (await importFile(bytes)).results)

    expect(replaceIds(newItems.map(({ item }) => item))).toEqual(replaceIds(items))
  })
  return fc.assert(property, { seed: 5, numRuns: 100 })
})

it("recognises a login whose secret lost its unused bits in a CXF export", async () => {
  const items = [buildLogin({ totp: buildTotp({ secret: "JBSWY3DPEH" }) })]
  const { bytes } = exportItems(items, { format: "cxf", crypto: nodeCrypto, now: NOW })

  const { newItems } = planImport(items, (await importFile(bytes)).results)

  expect(newItems).toEqual([])
})
