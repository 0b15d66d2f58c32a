import { verifyAuthenticationResponse } from "@simplewebauthn/server"
import { parseAuthenticatorData } from "@simplewebauthn/server/helpers"
import { describe, expect, it } from "vitest"

import { makeCredential } from "@core/webauthn/authenticator/makeCredential"
import { nodeCrypto } from "@dev/nodeCrypto"
import { computeApprovalChallenge } from "@server/requester/computeApprovalChallenge"
import { buildLogin, buildPasskey, buildTotp } from "@test/builders"
import { decryptJwe } from "@test/relay/decryptJwe"
import { buildResponseBody, readRequest } from "@test/relay/phoneSteps"
import { signRequestCode } from "@test/relay/signRequestCode"

const login = buildLogin({
  websites: ["shop.example"],
  password: 'pä"ss 鍵 ',
  notes: "private",
  totp: buildTotp(),
})

function answerRequest(kind, item = login) {
  const signedRequest = signRequestCode({ kind })
  const request = readRequest(signedRequest.code)
  const { jwe } = buildResponseBody(request, { items: [item] })
  return { request, jwe, decrypt: () => decryptJwe(signedRequest, jwe) }
}

describe("buildResponse", () => {
  it("delivers the username and password and nothing else", async () => {
    const { content } = await answerRequest("send").decrypt()

    expect(content).toEqual({ username: "ann", password: login.password })
  })

  it("approves with the username and password and nothing else", async () => {
    const { content } = await answerRequest("approve").decrypt()

    expect(content).toEqual({ type: "password", username: "ann", password: login.password })
  })

  it("binds the response to its request in the protected header", async () => {
    const { request, decrypt } = answerRequest("send")

    expect((await decrypt()).header).toMatchObject({
      alg: "ECDH-ES",
      enc: "A256GCM",
      sid: request.sessionId,
      origin: "https://shop.example",
      ch: request.challenge,
    })
  })

  it("cannot be decrypted by another requester", async () => {
    const { jwe } = answerRequest("send")

    await expect(decryptJwe(signRequestCode(), jwe)).rejects.toThrow("decryption operation failed")
  })

  it("has the same length for a short and a long password", () => {
    const shortResponse = answerRequest("send", { ...login, password: "1234" })
    const longResponse = answerRequest("send", { ...login, password: "x".repeat(64) })

    expect(shortResponse.jwe).toHaveLength(longResponse.jwe.length)
  })
})

describe("the assertion of an approval", () => {
  const user = { id: Uint8Array.of(1), name: "ann", displayName: "Ann" }
  const { credential, authenticatorData } = makeCredential(nodeCrypto, {
    rpId: "shop.example",
    user,
  })
  const publicKey = parseAuthenticatorData(authenticatorData).credentialPublicKey
  const { request, decrypt } = answerRequest("approve", buildPasskey(credential))

  async function verifyAssertion(expectedChallenge) {
    return verifyAuthenticationResponse({
      response: (await decrypt()).content.assertion,
      credential: { id: credential.credentialId, publicKey, counter: 0 },
      expectedChallenge,
      expectedOrigin: "https://shop.example",
      expectedRPID: "shop.example",
    })
  }

  it("verifies with the challenge that the site derives from the JWS", async () => {
    const { verified } = await verifyAssertion(await computeApprovalChallenge(request.jws))

    expect(verified).toBe(true)
  })

  it("fails as an ordinary sign-in with challenge ch", async () => {
    await expect(verifyAssertion(request.challenge)).rejects.toThrow(/challenge/)
  })
})
