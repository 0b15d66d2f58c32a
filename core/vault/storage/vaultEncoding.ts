// The plaintext is a sequence of JSON chunks, each after its byte length as a big-endian uint32: the
// vault without its items, then one array for each batch of items. Converting one string for a whole
// large vault would exceed the iOS extension's memory budget.

import { concatBytes, encodeUint32 } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import type { Vault, VaultItem } from "@core/vault/model"

const ITEMS_PER_CHUNK = 250
const PREFIX_LENGTH = 4

export function encodeVault(crypto: CryptoProvider, vault: Vault): Uint8Array {
  const values: object[] = [{ ...vault, items: [] }]
  for (let index = 0; index < vault.items.length; index += ITEMS_PER_CHUNK) {
    values.push(vault.items.slice(index, index + ITEMS_PER_CHUNK))
  }
  const chunks = values.map((value) => crypto.encodeUtf8(JSON.stringify(value)))
  return concatBytes(...chunks.flatMap((chunk) => [encodeUint32(chunk.length), chunk]))
}

export function decodeVault(crypto: CryptoProvider, bytes: Uint8Array): Vault {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const values: unknown[] = []
  let offset = 0
  while (offset < bytes.length) {
    const chunkOffset = offset + PREFIX_LENGTH
    offset = chunkOffset + view.getUint32(offset)
    values.push(JSON.parse(crypto.decodeUtf8(bytes.subarray(chunkOffset, offset))))
  }
  const [vault, ...batches] = values as [Vault, ...VaultItem[][]]
  return { ...vault, items: vault.items.concat(...batches) }
}
