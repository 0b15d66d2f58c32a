import { concatBytes } from "./bytes"
import { type CryptoProvider, GCM_NONCE_LENGTH, GCM_TAG_LENGTH } from "./CryptoProvider"

/** Returns `header || nonce || ciphertext || tag`. `header` is authenticated but not encrypted. */
export function encryptEnvelope(
  crypto: CryptoProvider,
  key: Uint8Array,
  plaintext: Uint8Array,
  header: Uint8Array = new Uint8Array()
): Uint8Array {
  const nonce = crypto.getRandomBytes(GCM_NONCE_LENGTH)
  const ciphertext = crypto.encryptAesGcm(plaintext, { key, nonce, associatedData: header })
  return concatBytes(header, nonce, ciphertext)
}

/** Returns the plaintext, or null when `envelope` is truncated or fails authentication. */
export function decryptEnvelope(
  crypto: CryptoProvider,
  key: Uint8Array,
  envelope: Uint8Array,
  headerLength = 0
): Uint8Array | null {
  const ciphertextOffset = headerLength + GCM_NONCE_LENGTH
  if (envelope.length < ciphertextOffset + GCM_TAG_LENGTH) return null
  return crypto.decryptAesGcm(envelope.subarray(ciphertextOffset), {
    key,
    nonce: envelope.subarray(headerLength, ciphertextOffset),
    associatedData: envelope.subarray(0, headerLength),
  })
}
