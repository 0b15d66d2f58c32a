import { createPublicKey, ECDH, type KeyObject } from "node:crypto"

import { P256_PUBLIC_KEY_LENGTH } from "@core/crypto/spki"

export const P256_CURVE_NAME = "prime256v1"

/** Returns true when `publicKey` is the base64url of an uncompressed point on P-256. */
export function isP256PublicKey(publicKey: string): boolean {
  try {
    return ECDH.convertKey(publicKey, P256_CURVE_NAME, "base64url", "base64url") === publicKey
  } catch {
    return false
  }
}

/** Returns the uncompressed point, which ends the SubjectPublicKeyInfo encoding. */
export function exportP256PublicKey(privateKey: KeyObject): Buffer {
  const spki = createPublicKey(privateKey).export({ type: "spki", format: "der" })
  return spki.subarray(-P256_PUBLIC_KEY_LENGTH)
}
