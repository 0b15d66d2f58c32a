import { expect, it } from "vitest"

import { nodeCrypto } from "@dev/nodeCrypto"
import { buildTotp } from "@test/builders"
import { buildTransferCode, HOTP_TYPE } from "@test/scanner/buildTransferCode"

import { parseTransferCode } from "./parseTransferCode"

const secret = Buffer.from("48656c6c6f21deadbeef", "hex")

function parseEntry(fields) {
  return parseTransferCode(nodeCrypto, buildTransferCode([{ secret, ...fields }])).entries[0]
}

it("reads the secret and the names of an account", () => {
  expect(parseEntry({})).toMatchObject({
    kind: "ok",
    totp: buildTotp(),
    issuer: "Ex",
    label: "ann",
  })
})

it.each([
  [{ algorithm: 2 }, { algorithm: "SHA256" }],
  [{ algorithm: 3 }, { algorithm: "SHA512" }],
  [{ digits: 2 }, { digits: 8 }],
  [{ algorithm: 0, digits: 0, type: 0 }, {}],
  [{ name: "Ex:ann" }, {}],
  [{ name: "Ex:ann", issuer: "" }, {}],
  [{ issuer: "東京銀行" }, { issuer: "東京銀行" }],
  [{ unknownField: 7 }, {}],
])("reads an account with %o", (fields, expectedFields) => {
  expect(parseEntry(fields).totp).toEqual(buildTotp(expectedFields))
})

it.each([
  ["HOTP", { type: HOTP_TYPE, counter: 2 ** 40 }],
  ["MD5", { algorithm: 4 }],
  ["seven digits", { digits: 3 }],
])("names an account that uses %s as unsupported", (_name, fields) => {
  expect(parseEntry(fields)).toMatchObject({ kind: "unsupported", issuer: "Ex", label: "ann" })
})

it("keeps the parameters of an unsupported account", () => {
  const { parameters } = parseEntry({ type: HOTP_TYPE, counter: 300 })

  expect(parameters).toEqual({
    type: "hotp",
    secret: "JBSWY3DPEHPK3PXP",
    algorithm: "SHA1",
    digits: 6,
    counter: 300,
  })
})

it("names an account without a secret as invalid", () => {
  expect(parseEntry({ secret: Buffer.alloc(0) })).toMatchObject({ kind: "invalid", issuer: "Ex" })
})

it("reads the position of a part, and a negative batch id", () => {
  const code = buildTransferCode([{}], { batchSize: 3, batchIndex: 1, batchId: -1_234_567 })

  const part = parseTransferCode(nodeCrypto, code)

  expect(part).toMatchObject({ partCount: 3, partIndex: 1, batchId: -1_234_567 })
})

it("accepts base64 whose + is not escaped", () => {
  const code = buildTransferCode([{ secret: Buffer.alloc(12, "fbefbefb", "hex") }])

  const part = parseTransferCode(nodeCrypto, decodeURIComponent(code))

  expect(code).toContain("%2B")
  expect(part).toEqual(parseTransferCode(nodeCrypto, code))
})

it.each([
  ["no data", "otpauth-migration://offline"],
  ["data that is not base64", "otpauth-migration://offline?data=***"],
  ["truncated data", buildTransferCode([{}]).slice(0, 49)],
  ["no account", buildTransferCode([])],
  ["an index outside its batch", buildTransferCode([{}], { batchSize: 2, batchIndex: 2 })],
  ["an oversized batch", buildTransferCode([{}], { batchSize: 2 ** 30 })],
  ["oversized data", buildTransferCode([{ name: "x".repeat(70_000) }])],
])("returns null for a code with %s", (_name, code) => {
  expect(parseTransferCode(nodeCrypto, code)).toBeNull()
})
