import { generateKeyPairSync } from "node:crypto"
import { verifyAuthenticationResponse } from "@simplewebauthn/server"
import { isoCBOR } from "@simplewebauthn/server/helpers"
import { expect, it } from "vitest"

import { collectClientData } from "@core/webauthn/client/clientData"
import { getCredential } from "@core/webauthn/client/getCredential"
import { nodeCrypto } from "@dev/nodeCrypto"
import { exportPkcs8 } from "@test/encoding"
import { buildBitwardenFile, buildBitwardenPasskey, importFile } from "@test/importers/importFile"

/** Returns the COSE key that a site stored when the other app registered the passkey. */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" })
  const [keyType, algorithm, curve] = y ? [2, -7, 1] : [1, -8, 6]
  const key = new Map().set(1, keyType).set(3, algorithm).set(-1, curve)
  key.set(-2, Uint8Array.from(Buffer.from(x, "base64url")))
  if (y) key.set(-3, Uint8Array.from(Buffer.from(y, "base64url")))
  return isoCBOR.encode(key)
}

it.each([
  ["ES256", 0, generateKeyPairSync("ec", { namedCurve: "P-256" })],
  ["ES256", 7, generateKeyPairSync("ec", { namedCurve: "P-256" })],
  ["Ed25519", 0, generateKeyPairSync("ed25519")],
])("signs in with an imported %s passkey whose counter is %i", async (_name, counter, keyPair) => {
  const keyValue = exportPkcs8(keyPair.privateKey).toString("base64url")
  const fido2Credentials = [buildBitwardenPasskey({ keyValue, counter: String(counter) })]
  const { items } = await importFile(buildBitwardenFile({ login: { fido2Credentials } }))
  const request = {
    type: "webauthn.get",
    challenge: Uint8Array.of(1, 2, 3),
    origin: "https://mail.example",
  }

  const response = getCredential(nodeCrypto, {
    credential: items[1],
    clientData: collectClientData(nodeCrypto, request),
  })

  const { verified } = await verifyAuthenticationResponse({
    response,
    expectedChallenge: "AQID",
    expectedOrigin: "https://mail.example",
    expectedRPID: "mail.example",
    credential: { id: response.id, publicKey: encodeCoseKey(keyPair.publicKey), counter },
  })
  expect(verified).toBe(true)
})
