import { expect, it } from "vitest"

import { nodeCrypto } from "@dev/nodeCrypto"

import { generatePassword } from "./generatePassword"

const options = { length: 8, lowercase: true, uppercase: true, digits: true, symbols: true }

it("includes every chosen character class", () => {
  for (let run = 0; run < 200; run += 1) {
    expect(generatePassword(nodeCrypto, options)).toMatch(
      /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[\W_]).{8}$/
    )
  }
})

it("uses only the chosen character classes", () => {
  const digitOptions = {
    length: 64,
    lowercase: false,
    uppercase: false,
    digits: true,
    symbols: false,
  }

  expect(generatePassword(nodeCrypto, digitOptions)).toMatch(/^\d{64}$/)
})

it.each([7, 65])("refuses length %i", (length) => {
  expect(() => generatePassword(nodeCrypto, { ...options, length })).toThrow(RangeError)
})
