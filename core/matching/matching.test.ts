import { describe, expect, it } from "vitest"

import { buildLogin } from "@test/builders"

import { findLoginsForHost } from "./findItemsForHost"
import { parseOrigin } from "./parseOrigin"
import { parseWebsite } from "./parseWebsite"

describe("parseWebsite", () => {
  it.each([
    ["  HTTPS://WWW.Post.Example/inbox?a=1 ", "post.example"],
    ["post.example:8443", "post.example"],
    ["münchen.example", "xn--mnchen-3ya.example"],
    ["www.gov.uk", "www.gov.uk"],
    ["10.0.0.1", "10.0.0.1"],
    ["https://evil.example/@post.example", "evil.example"],
    ["https://evil.example\\@post.example", "evil.example"],
    ["https://post.example:pw@evil.example", "evil.example"],
  ])("reads %j as %s", (text, expectedHost) => {
    expect(parseWebsite(text)).toBe(expectedHost)
  })

  it.each([
    "",
    "my bank",
    "ann@post.example",
    "ftp://post.example",
    "a..example",
    "0x7f.1",
    "https://",
  ])("refuses %j", (text) => {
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
  it.each([
    ["post.example", "post.example"],
    ["post.example", "eu.id.post.example"],
    ["ann.netlify.app", "www.ann.netlify.app"],
    ["10.0.0.1", "10.0.0.1"],
  ])("matches saved %s to %s", (website, host) => {
    expect(findLoginsForHost([buildLogin({ websites: [website] })], host)).toHaveLength(1)
  })

  it.each([
    ["post.example", "compost.example"],
    ["post.example", "post.example.evil.example"],
    ["id.post.example", "post.example"],
    ["netlify.app", "ann.netlify.app"],
    ["amazonaws.com", "bucket.s3.amazonaws.com"],
    ["0.0.1", "10.0.0.1"],
  ])("does not match saved %s to %s", (website, host) => {
    expect(findLoginsForHost([buildLogin({ websites: [website] })], host)).toEqual([])
  })
})
