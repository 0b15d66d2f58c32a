import { describe, expect, it } from "vitest"

import { nodeCrypto } from "@dev/nodeCrypto"
import { buildPasskey } from "@test/builders"

import { wrapClientDataHash } from "./clientData"
import { createCredential } from "./createCredential"
import { getCredential } from "./getCredential"
import { parseCreationOptions, parseRequestOptions } from "./parseOptions"

const clientData = wrapClientDataHash(new Uint8Array(32))
const passkey = buildPasskey({ credentialId: "AQID", prfSecret: "A".repeat(43) })
const allowCredentials = [{ id: "AQID" }, { id: "BAUG" }]

function registerWithPrf(prf) {
  const user = { id: "Bw", name: "ann" }
  const json = JSON.stringify({ challenge: "AQID", rp: {}, user, extensions: { prf } })
  return createCredential(nodeCrypto, {
    ...parseCreationOptions(json),
    rpId: "shop.example",
    clientData,
  })
}

function getPrfOutput(credential, extensions, options = {}) {
  const { prf } = parseRequestOptions(JSON.stringify({ challenge: "AQID", extensions, ...options }))
  return getCredential(nodeCrypto, { credential, clientData, prf }).clientExtensionResults.prf
}

function matchErrorName(name: string) {
  return expect.objectContaining({ name })
}

describe("the PRF extension", () => {
  it("reports enabled at a registration without inputs", () => {
    expect(registerWithPrf({}).response.clientExtensionResults).toEqual({ prf: { enabled: true } })
  })

  it("returns the same result at registration and at sign-in", () => {
    const prf = { eval: { first: "c2FsdA" } }
    const { credential, response } = registerWithPrf(prf)

    const { first } = response.clientExtensionResults.prf.results

    expect(getPrfOutput(credential, { prf })).toEqual({ results: { first } })
  })

  it.each([
    ["its own input", "AQID", "b3du"],
    ["the default input when only another credential has one", "BAUG", "c2FsdA"],
  ])("gives a credential %s", (_name, key, expectedInput) => {
    const prf = { eval: { first: "c2FsdA" }, evalByCredential: { [key]: { first: "b3du" } } }

    const { results } = getPrfOutput(passkey, { prf }, { allowCredentials })

    const expectedOutput = getPrfOutput(passkey, { prf: { eval: { first: expectedInput } } })
    expect(results.first).toBe(expectedOutput.results.first)
  })

  it("returns no result for a passkey without a secret", () => {
    expect(getPrfOutput(buildPasskey(), { prf: { eval: { first: "c2FsdA" } } })).toEqual({})
  })

  it("refuses evalByCredential at registration", () => {
    const prf = { evalByCredential: { AQID: { first: "c2FsdA" } } }

    expect(() => registerWithPrf(prf)).toThrow(matchErrorName("NotSupportedError"))
  })

  it("refuses evalByCredential without an allow list", () => {
    const prf = { evalByCredential: { AQID: { first: "c2FsdA" } } }

    expect(() => getPrfOutput(passkey, { prf })).toThrow(matchErrorName("NotSupportedError"))
  })

  it.each(["", "%", "BwgJ"])("refuses the evalByCredential key '%s'", (key) => {
    const prf = { evalByCredential: { [key]: { first: "c2FsdA" } } }

    expect(() => getPrfOutput(passkey, { prf }, { allowCredentials })).toThrow(
      matchErrorName("SyntaxError")
    )
  })

  it("refuses an already hashed input that is not 32 bytes long", () => {
    const prfAlreadyHashed = { eval: { first: "c2FsdA" } }

    expect(() => getPrfOutput(passkey, { prfAlreadyHashed })).toThrow(matchErrorName("TypeError"))
  })
})
