// A replica is an envelope whose header is two big-endian uint32 values: the format version and
// the revision.

import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { decryptEnvelope, encryptEnvelope } from "@core/crypto/envelope"
import type { Vault } from "@core/vault/model"

import { encodeVault } from "./vaultEncoding"

export const VAULT_FORMAT_VERSION = 1

const VERSION_OFFSET = 0
const REVISION_OFFSET = 4
const HEADER_LENGTH = 8

export interface DecryptedReplica {
  formatVersion: number
  revision: number
  plaintext: Uint8Array
}

export function encryptReplica(
  crypto: CryptoProvider,
  dataKey: Uint8Array,
  vault: Vault,
  revision: number
): Uint8Array {
  const header = new DataView(new ArrayBuffer(HEADER_LENGTH))
  header.setUint32(VERSION_OFFSET, VAULT_FORMAT_VERSION)
  header.setUint32(REVISION_OFFSET, revision)
  const plaintext = encodeVault(crypto, vault)
  return encryptEnvelope(crypto, dataKey, plaintext, new Uint8Array(header.buffer))
}

/** Returns null when `bytes` fail authentication. */
export function decryptReplica(
  crypto: CryptoProvider,
  dataKey: Uint8Array,
  bytes: Uint8Array
): DecryptedReplica | null {
  const plaintext = decryptEnvelope(crypto, dataKey, bytes, HEADER_LENGTH)
  if (!plaintext) return null
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_LENGTH)
  return {
    formatVersion: header.getUint32(VERSION_OFFSET),
    revision: header.getUint32(REVISION_OFFSET),
    plaintext,
  }
}
