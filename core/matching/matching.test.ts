import { describe, expect, it } from "vitest"

import { buildLogin } from "@test/builders"
import {
  INVALID_WEBSITES,
  MATCHING_HOSTS,
  NON_MATCHING_HOSTS,
  WEBSITE_VECTORS,
} from "@test/vectors/matching"

import { findLoginsForHost } from "./findItemsForHost"
import { parseOrigin } from "./parseOrigin"
import { parseWebsite } from "./parseWebsite"

describe("parseWebsite", () => {
  it.each(WEBSITE_VECTORS)("reads %j as %s", (text, expectedHost) => {
    expect(parseWebsite(text)).toBe(expectedHost)
  })

  it.each(INVALID_WEBSITES)("refuses %j", (text) => {
    expect(parseWebsite(text)).toBeNull()
  })
})

describe("parseOrigin", () => {
  it("omits the default port", () => {
    expect(parseOrigin("https://Post.example:443/a").origin).toBe("https://post.example")
  })

  it.each([
    ["http://post.example", false],
    ["http://127.evil.example", false],
    ["http://shop.localhost:3000", true],
    ["https://post.example", true],
  ])("reports %s with isSecure %s", (url, expectedIsSecure) => {
    expect(parseOrigin(url).isSecure).toBe(expectedIsSecure)
  })
})

describe("findLoginsForHost", () => {
  it.each(MATCHING_HOSTS)("matches saved %s to %s", (website, host) => {
    expect(findLoginsForHost([buildLogin({ websites: [website] })], host)).toHaveLength(1)
  })

  it.each(NON_MATCHING_HOSTS)("does not match saved %s to %s", (website, host) => {
    expect(findLoginsForHost([buildLogin({ websites: [website] })], host)).toEqual([])
  })
})
