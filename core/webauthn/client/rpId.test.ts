import { describe, expect, it } from "vitest"

import { parseOrigin } from "@core/matching/parseOrigin"

import { isRpIdValidForOrigin, resolveRpId } from "./rpId"

describe("resolveRpId", () => {
  it.each([
    [null, "https://login.shop.example:8443", "login.shop.example"],
    ["localhost", "http://localhost:3000", "localhost"],
    ["related.example", "https://shop.example", "related.example"],
    ["shop.example", null, "shop.example"],
  ])("resolves %s from origin %s to %s", (rpId, origin, expectedRpId) => {
    expect(resolveRpId(rpId, origin && parseOrigin(origin))).toBe(expectedRpId)
  })

  it.each([
    ["a plain http origin", "shop.example", "http://shop.example"],
    ["an IP address as the origin", null, "https://192.0.2.1"],
    ["an IP address as the rpId", "192.0.2.1", null],
    ["a public suffix", "co.uk", "https://shop.co.uk"],
    ["a private public suffix", "github.io", "https://ann.github.io"],
    ["a URL", "https://shop.example", null],
    ["a port", "shop.example:443", "https://shop.example"],
    ["a leading dot", ".shop.example", "https://shop.example"],
    ["an empty rpId", "", "https://shop.example"],
    ["an app's request without an rpId", null, null],
  ])("refuses %s with SecurityError", (_name, rpId, origin) => {
    expect(() => resolveRpId(rpId, origin && parseOrigin(origin))).toThrow(
      expect.objectContaining({ name: "SecurityError" })
    )
  })
})

describe("isRpIdValidForOrigin", () => {
  it.each([
    ["shop.example", "https://shop.example", true],
    ["shop.example", "https://login.shop.example", true],
    ["shop.example", "https://notshop.example", false],
    ["login.shop.example", "https://shop.example", false],
    ["github.io", "https://ann.github.io", false],
    ["shop.example", "http://shop.example", false],
  ])("for %s and %s returns %s", (rpId, origin, isValid) => {
    expect(isRpIdValidForOrigin(rpId, parseOrigin(origin))).toBe(isValid)
  })
})
