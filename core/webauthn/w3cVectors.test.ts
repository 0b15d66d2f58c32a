import { verify } from "node:crypto"
import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js"
import { p256 } from "@noble/curves/nist.js"
import { describe, expect, it } from "vitest"

import { concatBytes } from "@core/crypto/bytes"
import { encodeP256Pkcs8 } from "@core/crypto/pkcs8"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildPasskey } from "@test/builders"
import { ES256_VECTOR, PRF_VECTORS } from "@test/vectors/webauthn"

import { getAssertion } from "./authenticator/getAssertion"
import { makeCredential } from "./authenticator/makeCredential"
import { collectClientData } from "./client/clientData"
import { parseRequestOptions } from "./client/parseOptions"
import { evaluatePrf } from "./client/prf"

describe("ES256 credential with no attestation", () => {
  const scalar = hexToBytes(ES256_VECTOR.scalar)
  const privateKey = encodeP256Pkcs8(scalar, p256.getPublicKey(scalar, false))
  const { credential, attestationObject } = makeCredential(
    {
      ...nodeCrypto,
      generateP256PrivateKey: () => privateKey,
      getRandomBytes: () => hexToBytes(ES256_VECTOR.credentialId),
    },
    { rpId: ES256_VECTOR.rpId, user: { id: Uint8Array.of(1), name: "ann", displayName: "" } }
  )
  const clientData = collectClientData(nodeCrypto, {
    type: "webauthn.get",
    challenge: hexToBytes(ES256_VECTOR.challenge),
    origin: ES256_VECTOR.origin,
  })

  it("encodes the attestation object", () => {
    expect(bytesToHex(attestationObject)).toBe(ES256_VECTOR.attestationObject)
  })

  it("serialises the client data", () => {
    expect(nodeCrypto.decodeUtf8(clientData.json)).toBe(ES256_VECTOR.clientDataJson)
  })

  it("signs the authenticator data and the client data hash", () => {
    const { signature } = getAssertion(nodeCrypto, { credential, clientDataHash: clientData.hash })

    const signedData = concatBytes(hexToBytes(ES256_VECTOR.authenticatorData), clientData.hash)
    const key = { key: privateKey, format: "der", type: "pkcs8" }
    expect(verify("sha256", signedData, key, signature)).toBe(true)
  })
})

it.each(PRF_VECTORS)("the PRF extension $name", ({ prfSecret, extensions, expectedResults }) => {
  const { prf } = parseRequestOptions(JSON.stringify({ challenge: "AQID", extensions }))

  expect(evaluatePrf(nodeCrypto, buildPasskey({ prfSecret }), prf)).toEqual(expectedResults)
})
