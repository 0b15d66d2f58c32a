import { describe, expect, it } from "vitest"

import { decodeBase64 } from "@core/crypto/bytes"
import { buildPasskey } from "@test/builders"

import { findAllowedCredentials, findExcludedCredential } from "./credentialLists"
import { parseRequestOptions } from "./parseOptions"

const listedPasskey = buildPasskey({ credentialId: "-_8" })
const unlistedPasskey = buildPasskey()
const otherSitePasskey = buildPasskey({ rpId: "bank.example", credentialId: "-_8" })
const passkeys = [otherSitePasskey, listedPasskey, unlistedPasskey]

function findAllowedPasskeys(allowCredentials) {
  const options = parseRequestOptions(JSON.stringify({ challenge: "AQID", allowCredentials }))
  return findAllowedCredentials(passkeys, "shop.example", options.allowedCredentialIds)
}

describe("findAllowedCredentials", () => {
  it("permits each passkey of the rpId when the list is empty", () => {
    expect(findAllowedPasskeys([])).toEqual([listedPasskey, unlistedPasskey])
  })

  it("compares ids as bytes, whatever their encoding", () => {
    expect(findAllowedPasskeys([{ type: "public-key", id: "+/8=" }])).toEqual([listedPasskey])
  })

  it("permits nothing when the list has only unknown types", () => {
    expect(findAllowedPasskeys([{ type: "future-key", id: "-_8" }])).toEqual([])
  })
})

describe("findExcludedCredential", () => {
  it("finds the listed passkey of the rpId", () => {
    expect(findExcludedCredential(passkeys, "shop.example", [decodeBase64("-_8")])).toBe(
      listedPasskey
    )
  })

  it("finds nothing when the list is empty", () => {
    expect(findExcludedCredential(passkeys, "shop.example", [])).toBeUndefined()
  })
})
