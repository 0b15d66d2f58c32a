import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js"

import type { RandomSource } from "./CryptoProvider"

/** Formats 16 bytes in the 8-4-4-4-12 notation. */
export function formatUuid(bytes: Uint8Array): string {
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-")
}

export function parseUuid(uuid: string): Uint8Array {
  return hexToBytes(uuid.replace(/-/g, ""))
}

/** Returns a version 4 UUID (RFC 9562, section 5.4). */
export function generateUuid(crypto: RandomSource): string {
  const bytes = crypto.getRandomBytes(16)
  bytes[6] = ((bytes[6] ?? 0) & 0x0f) | 0x40
  bytes[8] = ((bytes[8] ?? 0) & 0x3f) | 0x80
  return formatUuid(bytes)
}
