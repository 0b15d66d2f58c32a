import { getHiddenLabel } from "@app/provider/publishSuggestionIndex"
import { decodeBase64 } from "@core/crypto/bytes"
import { createNobleCrypto } from "@core/crypto/createNobleCrypto"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { buildSuggestions } from "@core/provider/buildSuggestionIndex"
import type { ProviderServices } from "@core/provider/ProviderServices"
import type { VaultStorage } from "@core/vault/storage/VaultStorage"

import type { NativeHost } from "./NativeHost"

export function createProviderServices(host: NativeHost): ProviderServices {
  return {
    crypto: createCrypto(host),
    vaultStorage: createVaultStorage(host),
    keyStore: {
      async unwrapKey(slot, promptTitle) {
        // The call below blocks, so the controller gets to publish its busy state first.
        await Promise.resolve()
        const result = host.readDataKey(slot, promptTitle)
        return result.kind === "ok" ? { kind: "ok", dataKey: decodeBase64(result.dataKey) } : result
      },
    },
    clock: { getTime: () => Date.now() },
    copyCode: (code, clearAfterSeconds) => host.copySecret(code, clearAfterSeconds),
    fetchWellKnownFile: () => Promise.reject(new Error("The extension has no network access")),

    publishChanges(vault, changedItems, replacedItems) {
      const removed = buildSuggestions(replacedItems, getHiddenLabel(vault))
      const added = buildSuggestions(changedItems, getHiddenLabel(vault))
      host.updateSuggestions(JSON.stringify(removed), JSON.stringify(added))
      return Promise.resolve()
    },
  }
}

function createCrypto(host: NativeHost): CryptoProvider {
  return {
    ...createNobleCrypto({
      getRandomBytes: (length) => host.getRandomBytes(length),
      encodeUtf8: (text) => host.encodeUtf8(text),
      decodeUtf8: (bytes) => host.decodeUtf8(bytes),
    }),
    // Without a JIT, AES-GCM in JavaScript takes seconds for a large vault.
    encryptAesGcm: (plaintext, { key, nonce, associatedData = new Uint8Array() }) =>
      host.encryptAesGcm(plaintext, key, nonce, associatedData),
    decryptAesGcm: (ciphertext, { key, nonce, associatedData = new Uint8Array() }) =>
      host.decryptAesGcm(ciphertext, key, nonce, associatedData) ?? null,
  }
}

function createVaultStorage(host: NativeHost): VaultStorage {
  return {
    readReplica: (index) => host.readReplica(index) ?? null,
    hasMarker: () => host.hasMarker(),

    writeReplica(index, bytes) {
      if (!host.writeReplica(index, bytes)) throw new Error(`Replica ${index} was not written`)
    },

    writeMarker() {
      if (!host.writeMarker()) throw new Error("The marker was not written")
    },

    erase() {
      throw new Error("Only the app can erase the vault")
    },

    runExclusive(task) {
      if (!host.acquireLock()) throw new Error("The file lock was not acquired")
      try {
        return task()
      } finally {
        host.releaseLock()
      }
    },
  }
}
