import { expect, it } from "vitest"

import { nodeCrypto } from "@dev/nodeCrypto"
import { buildTotp } from "@test/builders"
import { TOTP_VECTORS } from "@test/vectors/totp"

import { generateTotpCode, getRemainingSeconds } from "./generateTotpCode"

it.each(TOTP_VECTORS)("matches the RFC 6238 vector for $algorithm at $unixTime", (vector) => {
  const totp = buildTotp({ secret: vector.secret, algorithm: vector.algorithm, digits: 8 })

  expect(generateTotpCode(nodeCrypto, totp, vector.unixTime)).toBe(vector.expectedCode)
})

it("counts down from the period to 1", () => {
  expect([60, 89, 90].map((unixTime) => getRemainingSeconds(buildTotp(), unixTime))).toEqual([
    30, 1, 30,
  ])
})
