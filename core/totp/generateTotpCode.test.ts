import { base32nopad } from "@scure/base"
import { expect, it } from "vitest"

import { nodeCrypto } from "@dev/nodeCrypto"
import { buildTotp } from "@test/builders"

import { generateTotpCode, getRemainingSeconds } from "./generateTotpCode"

const SEED_LENGTHS = { SHA1: 20, SHA256: 32, SHA512: 64 }

it.each([
  [59, "94287082", "46119246", "90693936"],
  [1111111109, "07081804", "68084774", "25091201"],
  [1111111111, "14050471", "67062674", "99943326"],
  [1234567890, "89005924", "91819424", "93441116"],
  [2000000000, "69279037", "90698825", "38618901"],
  [20000000000, "65353130", "77737706", "47863826"],
])("matches the RFC 6238 vectors at %i", (unixTime, ...expectedCodes) => {
  const codes = Object.entries(SEED_LENGTHS).map(([algorithm, seedLength]) => {
    const secret = base32nopad.encode(Buffer.alloc(seedLength, "1234567890"))
    return generateTotpCode(nodeCrypto, buildTotp({ secret, algorithm, digits: 8 }), unixTime)
  })

  expect(codes).toEqual(expectedCodes)
})

it("counts down from the period to 1", () => {
  expect([60, 89, 90].map((unixTime) => getRemainingSeconds(buildTotp(), unixTime))).toEqual([
    30, 1, 30,
  ])
})
