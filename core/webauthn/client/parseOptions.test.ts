import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { WebAuthnError } from "../WebAuthnError"
import { MAX_OPTIONS_LENGTH, parseCreationOptions, parseRequestOptions } from "./parseOptions"

const user = { id: "Bw", name: "ann", displayName: "Ann" }
const creationOptions = {
  challenge: "AQID",
  rp: { id: "shop.example", name: "Shop" },
  user,
  pubKeyCredParams: [{ type: "public-key", alg: -7 }],
  excludeCredentials: [{ type: "public-key", id: "CAk" }],
  extensions: { credProps: true },
}

function parseChangedOptions(changes = {}) {
  return parseCreationOptions(JSON.stringify({ ...creationOptions, ...changes }))
}

describe("parseCreationOptions", () => {
  it("decodes standard options", () => {
    expect(parseChangedOptions()).toEqual({
      challenge: Uint8Array.of(1, 2, 3),
      requestedRpId: "shop.example",
      rpName: "Shop",
      user: { id: Uint8Array.of(7), name: "ann", displayName: "Ann" },
      excludedCredentialIds: [Uint8Array.of(8, 9)],
      requestsCredProps: true,
      prf: null,
    })
  })

  it.each([
    ["an algorithm as a string", { pubKeyCredParams: [{ type: "public-key", alg: "-7" }] }],
    ["unknown algorithms", { pubKeyCredParams: [{ alg: -9999 }, { alg: "RS1" }, { alg: -7 }] }],
    ["an empty algorithm list", { pubKeyCredParams: [] }],
    ["a boolean as a string", { extensions: { credProps: "true" } }],
    ["null for an absent member", { pubKeyCredParams: null, authenticatorSelection: null }],
    ["a fractional timeout as a string", { timeout: "1800.5" }],
    ["unknown enumeration values", { attestation: "future", hints: ["future"] }],
    ["padding and a newline in user.id", { user: { ...user, id: "Bw==\n" } }],
    ["non-zero padding bits in user.id", { user: { ...user, id: "Bx" } }],
    ["bytes as an array", { challenge: [1, 2, 3] }],
  ])("tolerates %s", (_name, changes) => {
    expect(parseChangedOptions(changes)).toEqual(parseChangedOptions())
  })

  it("reads an empty array as an empty dictionary", () => {
    expect(parseChangedOptions({ extensions: [] })).toEqual(parseChangedOptions({ extensions: {} }))
  })

  it("accepts an empty challenge, which the standard does not forbid", () => {
    expect(parseChangedOptions({ challenge: "" }).challenge).toHaveLength(0)
  })

  it("truncates a long name without splitting a code point", () => {
    const options = parseChangedOptions({ user: { ...user, name: "𠮷".repeat(300) } })

    expect(options.user.name).toBe("𠮷".repeat(256))
  })

  it.each([
    ["only RS256", { pubKeyCredParams: [{ type: "public-key", alg: -257 }] }, "NotSupportedError"],
    ["only an unknown type", { pubKeyCredParams: [{ type: "x", alg: -7 }] }, "NotSupportedError"],
    ["no challenge", { challenge: undefined }, "TypeError"],
    ["a challenge that is not base64", { challenge: "%%" }, "TypeError"],
    ["no user", { user: undefined }, "TypeError"],
    ["an empty user.id", { user: { ...user, id: "" } }, "TypeError"],
    ["a user.id of 65 bytes", { user: { ...user, id: "A".repeat(87) } }, "TypeError"],
    ["oversized options", { padding: "x".repeat(MAX_OPTIONS_LENGTH) }, "TypeError"],
  ])("refuses %s", (_name, changes, expectedErrorName) => {
    expect(() => parseChangedOptions(changes)).toThrow(
      expect.objectContaining({ name: expectedErrorName })
    )
  })
})

describe("parseRequestOptions", () => {
  it("needs only a challenge", () => {
    expect(parseRequestOptions('{"challenge":"AQID"}')).toEqual({
      challenge: Uint8Array.of(1, 2, 3),
      requestedRpId: null,
      allowedCredentialIds: null,
      prf: null,
    })
  })
})

describe.each([parseCreationOptions, parseRequestOptions])("%o", (parseOptions) => {
  it("returns options or throws WebAuthnError for each mutated input", () => {
    const options = {
      ...creationOptions,
      allowCredentials: [{ id: "CAk" }],
      extensions: { prf: { eval: { first: "AQID" } } },
    }
    const json = JSON.stringify(options)
    const mutatedText = fc
      .tuple(fc.nat(json.length), fc.nat(8), fc.string())
      .map(([start, count, text]) => json.slice(0, start) + text + json.slice(start + count))
    const memberNames = [...json.matchAll(/"(\w+)":/g)].map(([, name]) => name)
    const mutatedMember = fc
      .tuple(fc.constantFrom(...memberNames), fc.jsonValue())
      .map(([name, newValue]) =>
        JSON.stringify(options, (key, value) => (key === name ? newValue : value))
      )

    fc.assert(
      fc.property(fc.oneof(mutatedText, mutatedMember), (input) => {
        try {
          return parseOptions(input).challenge instanceof Uint8Array
        } catch (error) {
          return error instanceof WebAuthnError
        }
      }),
      { seed: 3, numRuns: 1000 }
    )
  })
})
