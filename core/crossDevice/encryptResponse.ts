import { concatBytes, encodeBase64Url, encodeUint32 } from "@core/crypto/bytes"
import {
  AES_KEY_LENGTH,
  type CryptoProvider,
  GCM_NONCE_LENGTH,
  GCM_TAG_LENGTH,
} from "@core/crypto/CryptoProvider"

import type { ApprovalCredential, DeliveredLogin, ResponseHeader } from "./protocol"
import type { CrossDeviceRequest } from "./verifyRequestCode"

const CONTENT_ENCRYPTION = "A256GCM"
const PADDING_BLOCK_LENGTH = 256
const SPACE = 0x20

/** Returns a compact JWE (RFC 7516) with direct ECDH-ES key agreement to the requester's key. */
export function encryptResponse(
  crypto: CryptoProvider,
  request: CrossDeviceRequest,
  content: ApprovalCredential | DeliveredLogin
): string {
  const ephemeralPrivateKey = crypto.generateP256PrivateKey()
  const ephemeralPublicKey = crypto.getP256PublicKey(ephemeralPrivateKey)
  const header: ResponseHeader = {
    alg: "ECDH-ES",
    enc: CONTENT_ENCRYPTION,
    epk: {
      kty: "EC",
      crv: "P-256",
      x: encodeBase64Url(ephemeralPublicKey.subarray(1, 33)),
      y: encodeBase64Url(ephemeralPublicKey.subarray(33)),
    },
    sid: request.sessionId,
    origin: request.site.origin,
    ch: request.challenge,
  }
  const protectedHeader = encodeBase64Url(crypto.encodeUtf8(JSON.stringify(header)))

  const secret = crypto.computeP256SharedSecret(ephemeralPrivateKey, request.requesterPublicKey)
  const nonce = crypto.getRandomBytes(GCM_NONCE_LENGTH)
  const ciphertext = crypto.encryptAesGcm(padJson(crypto.encodeUtf8(JSON.stringify(content))), {
    key: deriveContentKey(crypto, secret),
    nonce,
    associatedData: crypto.encodeUtf8(protectedHeader),
  })

  const encryptedKey = ""
  return [
    protectedHeader,
    encryptedKey,
    encodeBase64Url(nonce),
    encodeBase64Url(ciphertext.subarray(0, -GCM_TAG_LENGTH)),
    encodeBase64Url(ciphertext.subarray(-GCM_TAG_LENGTH)),
  ].join(".")
}

/** Appends spaces, so that the length of the JWE does not tell the relay that of the password. */
function padJson(json: Uint8Array): Uint8Array {
  const paddingLength = PADDING_BLOCK_LENGTH - (json.length % PADDING_BLOCK_LENGTH)
  return concatBytes(json, new Uint8Array(paddingLength).fill(SPACE))
}

/** The Concat KDF (RFC 7518, section 4.6.2). One SHA-256 round yields the whole key. */
function deriveContentKey(crypto: CryptoProvider, sharedSecret: Uint8Array): Uint8Array {
  const roundNumber = encodeUint32(1)
  const algorithmId = concatBytes(
    encodeUint32(CONTENT_ENCRYPTION.length),
    crypto.encodeUtf8(CONTENT_ENCRYPTION)
  )
  const emptyPartyInfo = encodeUint32(0)
  const keyBitCount = encodeUint32(AES_KEY_LENGTH * 8)
  return crypto.computeSha256(
    concatBytes(roundNumber, sharedSecret, algorithmId, emptyPartyInfo, emptyPartyInfo, keyBitCount)
  )
}
