// The authenticator writes two CBOR maps, each with a fixed shape, so they are byte templates in
// CTAP2 canonical order.

import { hexToBytes } from "@noble/ciphers/utils.js"

import { concatBytes } from "@core/crypto/bytes"
import { parseUuid } from "@core/crypto/uuid"

/** Identifies Fernkey to relying parties, on both platforms. */
export const AAGUID = "92e5d91d-3a8f-4133-acce-aa2f282ea0a8"

// { 1 (kty): 2 (EC2), 3 (alg): -7 (ES256), -1 (crv): 1 (P-256), -2 (x): ..., -3 (y): ... }
const COSE_KEY_PREFIX = "a5010203262001"
const COSE_LABEL_X = 0x21
const COSE_LABEL_Y = 0x22

// { "fmt": "none", "attStmt": {}, "authData": ... }
const NONE_ATTESTATION_PREFIX = "a363666d74646e6f6e656761747453746d74a0686175746844617461"

const BYTE_STRING_WITH_ONE_LENGTH_BYTE = 0x58

/** Encodes attested credential data (WebAuthn section 6.5.1) for an uncompressed P-256 point. */
export function encodeAttestedCredentialData(
  credentialId: Uint8Array,
  publicKey: Uint8Array
): Uint8Array {
  return concatBytes(
    parseUuid(AAGUID),
    Uint8Array.of(credentialId.length >>> 8, credentialId.length),
    credentialId,
    hexToBytes(COSE_KEY_PREFIX),
    Uint8Array.of(COSE_LABEL_X),
    encodeByteString(publicKey.subarray(1, 33)),
    Uint8Array.of(COSE_LABEL_Y),
    encodeByteString(publicKey.subarray(33))
  )
}

/** Encodes an attestation object in the `none` format (WebAuthn section 8.7). */
export function encodeAttestationObject(authenticatorData: Uint8Array): Uint8Array {
  return concatBytes(hexToBytes(NONE_ATTESTATION_PREFIX), encodeByteString(authenticatorData))
}

function encodeByteString(bytes: Uint8Array): Uint8Array {
  if (bytes.length < 24 || bytes.length > 255) {
    throw new RangeError(`bytes.length must be between 24 and 255, received ${bytes.length}`)
  }
  return concatBytes(Uint8Array.of(BYTE_STRING_WITH_ONE_LENGTH_BYTE, bytes.length), bytes)
}
