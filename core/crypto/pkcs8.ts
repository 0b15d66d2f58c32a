// Converts between PKCS #8 (RFC 5958) and the raw private keys that @noble/curves takes.

import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js"

import { concatBytes } from "./bytes"

const INTEGER = 0x02
const OCTET_STRING = 0x04
const SEQUENCE = 0x30
const ONE_BYTE_LONG_FORM = 0x81

const P256_ALGORITHM = "06072a8648ce3d020106082a8648ce3d030107"
const ED25519_ALGORITHM = "06032b6570"

/** Includes the optional public key, which some other managers require on import. */
export function encodeP256Pkcs8(scalar: Uint8Array, publicKey: Uint8Array): Uint8Array {
  const prefix = hexToBytes(`3081870201003013${P256_ALGORITHM}046d306b0201010420`)
  return concatBytes(prefix, scalar, hexToBytes("a144034200"), publicKey)
}

export function decodeP256Pkcs8(der: Uint8Array): Uint8Array {
  const ecPrivateKey = readElement(SEQUENCE, readPrivateKeyField(der, P256_ALGORITHM))
  const version = readElement(INTEGER, ecPrivateKey.value)
  return readElement(OCTET_STRING, version.remainder).value
}

export function encodeEd25519Pkcs8(seed: Uint8Array): Uint8Array {
  return concatBytes(hexToBytes(`302e0201003005${ED25519_ALGORITHM}04220420`), seed)
}

export function decodeEd25519Pkcs8(der: Uint8Array): Uint8Array {
  return readElement(OCTET_STRING, readPrivateKeyField(der, ED25519_ALGORITHM)).value
}

function readPrivateKeyField(der: Uint8Array, expectedAlgorithm: string): Uint8Array {
  const version = readElement(INTEGER, readElement(SEQUENCE, der).value)
  const algorithm = readElement(SEQUENCE, version.remainder)
  const algorithmHex = bytesToHex(algorithm.value)
  if (algorithmHex !== expectedAlgorithm) {
    throw new TypeError(`PKCS #8 algorithm must be ${expectedAlgorithm}, received ${algorithmHex}`)
  }
  return readElement(OCTET_STRING, algorithm.remainder).value
}

/** Reads one DER element. Both key types are shorter than 256 bytes, so a length has one byte. */
function readElement(tag: number, der: Uint8Array): { value: Uint8Array; remainder: Uint8Array } {
  const valueOffset = der[1] === ONE_BYTE_LONG_FORM ? 3 : 2
  const endOffset = valueOffset + (der[valueOffset - 1] ?? 0)
  if (der[0] !== tag || endOffset > der.length) {
    throw new TypeError(`Expected a complete DER element with tag ${tag}, received tag ${der[0]}`)
  }
  return { value: der.subarray(valueOffset, endOffset), remainder: der.subarray(endOffset) }
}
