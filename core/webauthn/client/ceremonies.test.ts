import { createPublicKey, generateKeyPairSync, verify } from "node:crypto"
import { verifyAuthenticationResponse, verifyRegistrationResponse } from "@simplewebauthn/server"
import { convertCOSEtoPKCS, decodeAttestationObject } from "@simplewebauthn/server/helpers"
import { describe, expect, it } from "vitest"

import { concatBytes, decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import { COSE_ED25519 } from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildPasskey } from "@test/builders"
import { exportPkcs8 } from "@test/encoding"
import { decodeAuthenticatorData } from "@test/relyingParty"

import { AAGUID } from "../authenticator/attestation"
import { collectClientData, getAndroidAppOrigin, wrapClientDataHash } from "./clientData"
import { createCredential } from "./createCredential"
import { getCredential } from "./getCredential"

const rpId = "shop.example"
const origin = "https://shop.example"
const challenge = Uint8Array.of(1, 2, 3)
const user = { id: Uint8Array.of(7), name: "ann", displayName: "Ann" }
const expectations = { expectedChallenge: "AQID", expectedOrigin: origin, expectedRPID: rpId }

function registerPasskey(parameters = {}) {
  const clientData = collectClientData(nodeCrypto, { type: "webauthn.create", challenge, origin })
  return createCredential(nodeCrypto, { rpId, user, clientData, ...parameters })
}

function signInWithPasskey(credential, fields = {}) {
  const type = "webauthn.get"
  const clientData = collectClientData(nodeCrypto, { type, challenge, origin, ...fields })
  return getCredential(nodeCrypto, { credential, clientData })
}

async function verifyRegistration(response) {
  return (await verifyRegistrationResponse({ response, ...expectations })).registrationInfo
}

describe("createCredential", () => {
  it("registers a backed-up passkey without a counter at an independent verifier", async () => {
    const { credential, response } = registerPasskey()

    expect(await verifyRegistration(response)).toMatchObject({
      fmt: "none",
      aaguid: AAGUID,
      userVerified: true,
      credentialBackedUp: true,
      credential: { id: credential.credentialId, counter: 0 },
    })
  })

  it("returns every field that Chrome requires, as unpadded base64url", () => {
    const { credential, response } = registerPasskey()

    const base64Url = expect.stringMatching(/^[\w-]+$/)
    expect(response).toEqual({
      type: "public-key",
      id: credential.credentialId,
      rawId: credential.credentialId,
      authenticatorAttachment: "platform",
      clientExtensionResults: {},
      response: {
        clientDataJSON: base64Url,
        attestationObject: base64Url,
        authenticatorData: base64Url,
        publicKey: base64Url,
        publicKeyAlgorithm: -7,
        transports: ["hybrid", "internal"],
      },
    })
  })

  it("repeats the authenticator data of the attestation object, which Chrome compares", () => {
    const { attestationObject, authenticatorData } = registerPasskey().response.response

    const attestedData = decodeAttestationObject(decodeBase64(attestationObject)).get("authData")

    expect(encodeBase64Url(attestedData)).toBe(authenticatorData)
  })

  it("repeats the COSE key as SubjectPublicKeyInfo, which Chrome compares", async () => {
    const { response } = registerPasskey()

    const point = convertCOSEtoPKCS((await verifyRegistration(response)).credential.publicKey)
    const [x, y] = [point.slice(1, 33), point.slice(33)].map(encodeBase64Url)
    const key = createPublicKey({ format: "jwk", key: { kty: "EC", crv: "P-256", x, y } })
    const spki = key.export({ format: "der", type: "spki" })
    expect(response.response.publicKey).toBe(spki.toString("base64url"))
  })

  it("answers credProps with rk alone", () => {
    const { response } = registerPasskey({ requestsCredProps: true })

    expect(response.clientExtensionResults).toEqual({ credProps: { rk: true } })
  })
})

describe("getCredential", () => {
  it("signs in at an independent verifier", async () => {
    const registration = registerPasskey()
    const { credential } = await verifyRegistration(registration.response)

    const response = signInWithPasskey(registration.credential)

    expect(
      await verifyAuthenticationResponse({ response, credential, ...expectations })
    ).toMatchObject({
      verified: true,
      authenticationInfo: { newCounter: 0, userVerified: true },
    })
  })

  it("returns the user handle", () => {
    expect(signInWithPasskey(registerPasskey().credential).response.userHandle).toBe("Bw")
  })

  it.each([
    [true, 0x1d],
    [false, 0x05],
  ])("repeats the stored backupEligible value %s in the flags", (backupEligible, expectedFlags) => {
    const { response } = signInWithPasskey(buildPasskey({ backupEligible }))

    expect(decodeAuthenticatorData(response).flags).toBe(expectedFlags)
  })

  it("increments the counter of a passkey that was imported with one", () => {
    const { response } = signInWithPasskey(buildPasskey({ signCount: 65_535 }))

    expect(decodeAuthenticatorData(response).signCount).toBe(65_536)
  })

  it("signs a supplied hash with a stored Ed25519 key", () => {
    const keyPair = generateKeyPairSync("ed25519")
    const privateKey = encodeBase64Url(exportPkcs8(keyPair.privateKey))
    const credential = buildPasskey({ algorithm: COSE_ED25519, privateKey })
    const hash = nodeCrypto.getRandomBytes(32)

    const { response } = getCredential(nodeCrypto, {
      credential,
      clientData: wrapClientDataHash(hash),
    })

    const signedData = concatBytes(decodeBase64(response.authenticatorData), hash)
    expect(verify(null, signedData, keyPair.publicKey, decodeBase64(response.signature))).toBe(true)
  })

  it("refuses a supplied hash of the wrong length", () => {
    const clientData = wrapClientDataHash(new Uint8Array(31))

    expect(() => getCredential(nodeCrypto, { credential: buildPasskey(), clientData })).toThrow(
      "clientDataHash must have 32 bytes, received 31"
    )
  })

  it("names the certificate and package of an Android app in the client data", () => {
    const { response } = signInWithPasskey(buildPasskey(), {
      origin: getAndroidAppOrigin("c2hvcA"),
      androidPackageName: "example.shop",
    })

    expect(nodeCrypto.decodeUtf8(decodeBase64(response.clientDataJSON))).toBe(
      '{"type":"webauthn.get","challenge":"AQID","origin":"android:apk-key-hash:c2hvcA",' +
        '"crossOrigin":false,"androidPackageName":"example.shop"}'
    )
  })
})
