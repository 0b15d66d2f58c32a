import fc from "fast-check"
import { CompactSign, generateKeyPair } from "jose"
import { describe, expect, it } from "vitest"

import { decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import { nodeCrypto } from "@dev/nodeCrypto"
import { DEVELOPMENT_PUBLIC_KEY } from "@dev/relay/developmentKey"
import { readRequest, verifyCode } from "@test/relay/phoneSteps"
import { encodeJsonSegment, signRequestCode } from "@test/relay/signRequestCode"

const otherPublicKey = nodeCrypto.getP256PublicKey(nodeCrypto.generateP256PrivateKey())

describe("verifyRequestCode", () => {
  it("reads the fields of a signed approval", () => {
    const { code, payload } = signRequestCode({ acct: "ann" })

    expect(readRequest(code)).toEqual({
      jws: code.replace("fernkey:", ""),
      sessionId: payload.sid,
      kind: "approve",
      authMethod: "siteCredential",
      site: { origin: "https://shop.example", host: "shop.example", isSecure: true },
      requestedAccount: "ann",
      requesterPublicKey: decodeBase64(payload.pk),
      challenge: payload.ch,
      expiresAt: payload.exp,
      browserId: null,
    })
  })

  it("reads the browser id that the extension appends", () => {
    const { code } = signRequestCode({ kind: "send" })

    expect(readRequest(`${code}#laptop`)).toMatchObject({ kind: "send", browserId: "laptop" })
  })

  it("accepts a JWS that jose signed with any of the pinned keys", async () => {
    const { header, payload } = signRequestCode()
    const { privateKey, publicKey } = await generateKeyPair("ES256")
    const jws = await new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader(header)
      .sign(privateKey)
    const point = new Uint8Array(await crypto.subtle.exportKey("raw", publicKey))

    const publicKeys = [decodeBase64(DEVELOPMENT_PUBLIC_KEY), point]

    expect(verifyCode(`fernkey:${jws}`, { publicKeys }).kind).toBe("ok")
  })

  it("refuses a signature by a key that is not pinned", () => {
    const result = verifyCode(signRequestCode().code, { publicKeys: [otherPublicKey] })

    expect(result).toEqual({ kind: "invalidSignature" })
  })

  it.each([
    ["origin", {}, { origin: "https://bank.example" }],
    ["pk", {}, { pk: encodeBase64Url(otherPublicKey) }],
    ["exp", {}, { exp: 9_999_999_999 }],
    ["kind", { typ: "send+jwt" }, {}],
    ["authMethod", { authMethod: "linkedAccount" }, {}],
    ["alg", { alg: "none" }, {}],
  ])("refuses a code with a changed %s", (_name, headerChanges, payloadChanges) => {
    const { code, header, payload } = signRequestCode()
    const changedCode = code
      .replace(encodeJsonSegment(header), encodeJsonSegment({ ...header, ...headerChanges }))
      .replace(encodeJsonSegment(payload), encodeJsonSegment({ ...payload, ...payloadChanges }))

    expect(verifyCode(changedCode)).toEqual({ kind: "invalidSignature" })
  })

  it.each([
    [999, "ok"],
    [1000, "expired"],
  ])("at time %i reports a code with exp 1000 as %s", (unixTime, expectedKind) => {
    expect(verifyCode(signRequestCode({ exp: 1000 }).code, { unixTime }).kind).toBe(expectedKind)
  })

  it.each([
    ["a later protocol version", { v: 2 }],
    ["an origin with user information", { origin: "https://bank.example@shop.example" }],
    ["an origin with a path", { origin: "https://shop.example/@bank.example" }],
    ["an origin that is not in its ASCII form", { origin: "https://bänk.example" }],
    ["a session id with a path separator", { sid: "../../../account/links" }],
    ["a key that is not on the curve", { pk: `BA${"A".repeat(85)}` }],
  ])("refuses a signed code with %s", (_name, fields) => {
    expect(verifyCode(signRequestCode(fields).code)).toEqual({ kind: "unsupported" })
  })

  it("refuses each mutated or oversized code", () => {
    const { code } = signRequestCode()
    const offset = fc.nat(code.length - 1)
    const insertion = fc.oneof(fc.string(), fc.constant("A".repeat(1_000_000)))

    fc.assert(
      fc.property(offset, fc.nat(8), insertion, (start, deletionCount, text) => {
        const mutatedCode = code.slice(0, start) + text + code.slice(start + deletionCount)
        fc.pre(mutatedCode.split("#")[0] !== code)
        expect(verifyCode(mutatedCode)).toEqual({ kind: "invalidSignature" })
      }),
      { seed: 6, numRuns: 300 }
    )
  })
})
