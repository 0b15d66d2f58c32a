import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { generateTotpCode } from "@core/totp/generateTotpCode"
import { parseTotpInput } from "@core/totp/parseTotpInput"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildTransferCode } from "@test/scanner/buildTransferCode"

import { classifyScannedText } from "./classifyScannedText"

const SETUP_CODE = "otpauth://totp/Ex:ann?secret=JBSWY3DPEHPK3PXP&digits=8&period=30&issuer=Ex"
const TRANSFER_CODE = buildTransferCode([{}, { name: "bob" }])

function buildCrossDeviceCode(header) {
  return `fernkey:${Buffer.from(JSON.stringify(header)).toString("base64url")}.e30.c2ln`
}

it.each([
  ["setup", `${SETUP_CODE}\n`],
  ["transfer", TRANSFER_CODE],
  ["approval", buildCrossDeviceCode({ typ: "approve+jwt" })],
  ["extension", `${buildCrossDeviceCode({ typ: "send+jwt" })}#browser-1`],
  ["systemPasskey", "FIDO:/0883329071"],
  ["invalid", "otpauth://totp/Ex:ann?secret=0189"],
  ["invalid", "otpauth-migration://offline?data=AAAA"],
  ["unsupported", "otpauth://hotp/Ex:ann?secret=JBSWY3DPEHPK3PXP"],
  ["unsupported", buildCrossDeviceCode({ typ: "JWT" })],
  ["unsupported", buildCrossDeviceCode(null)],
  ["unsupported", "fernkey:a.b.c"],
  ["unsupported", "https://shop.example/menu"],
  ["unsupported", "JBSWY3DPEHPK3PXP"],
  ["unsupported", ""],
])("returns the kind %s for %s", (expectedKind, text) => {
  expect(classifyScannedText(nodeCrypto, text).kind).toBe(expectedKind)
})

describe("with mutated and oversized text", () => {
  const options = { seed: 6238, numRuns: 3000 }
  const fragment = fc.oneof(
    fc.string({ unit: "binary", maxLength: 6 }),
    fc.constantFrom("%", "%ff", "\ud800", "&", "=", "?", "#", ":", "-1", "1e99", "&__proto__=1"),
    fc.constantFrom("A", "?a", "%41", "/").map((unit) => unit.repeat(1300)),
    fc.constant("A".repeat(100_000))
  )
  const mutatedText = fc
    .tuple(
      fc.constantFrom("", SETUP_CODE, TRANSFER_CODE, buildCrossDeviceCode({ typ: "send+jwt" })),
      fc.nat(160),
      fc.nat(6),
      fragment
    )
    .map(
      ([text, index, count, insert]) => text.slice(0, index) + insert + text.slice(index + count)
    )
  const mutatedTransferCode = fc.array(fc.tuple(fc.nat(), fc.nat(255))).map((mutations) => {
    const bytes = Buffer.from(new URL(TRANSFER_CODE).searchParams.get("data"), "base64")
    for (const [index, byte] of mutations) bytes[index % bytes.length] = byte
    return `otpauth-migration://offline?data=${bytes.toString("base64url")}`
  })

  function expectErrorOrUsableSecret({ kind, totp }) {
    if (totp) expect(generateTotpCode(nodeCrypto, totp, 1e9)).toMatch(/^(\d{6}|\d{8})$/)
    else expect(["invalid", "unsupported", "extension"]).toContain(kind)
  }

  it("classifyScannedText returns a typed error or secrets that generate codes", () => {
    const property = fc.property(fc.oneof(mutatedText, mutatedTransferCode), (text) => {
      const code = classifyScannedText(nodeCrypto, text)
      for (const result of code.part?.entries ?? [code]) expectErrorOrUsableSecret(result)
    })

    fc.assert(property, options)
  })

  it("parseTotpInput returns a typed error or a secret that generates codes", () => {
    const property = fc.property(mutatedText, (text) => {
      expectErrorOrUsableSecret(parseTotpInput(text))
    })

    fc.assert(property, options)
  })
})
