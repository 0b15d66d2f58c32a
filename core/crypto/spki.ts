import { hexToBytes } from "@noble/ciphers/utils.js"

import { concatBytes } from "./bytes"

export const P256_PUBLIC_KEY_LENGTH = 65

// SEQUENCE { SEQUENCE { id-ecPublicKey, prime256v1 }, BIT STRING of 65 bytes }
const P256_SPKI_PREFIX = hexToBytes("3059301306072a8648ce3d020106082a8648ce3d030107034200")

/** Wraps an uncompressed P-256 point as a DER SubjectPublicKeyInfo (RFC 5480). */
export function encodeP256Spki(publicKey: Uint8Array): Uint8Array {
  return concatBytes(P256_SPKI_PREFIX, publicKey)
}
