import type { KeyFailure, KeySlot } from "@core/vault/keys/KeyStore"
import type { ReplicaIndex } from "@core/vault/storage/VaultStorage"

/**
 * What Host/NativeHost.swift exports. Every method blocks until it has finished, and throws when it
 * is called without its receiver. A boolean result of a storage method reports its success.
 */
export interface NativeHost {
  getRandomBytes(length: number): Uint8Array
  encodeUtf8(text: string): Uint8Array
  decodeUtf8(bytes: Uint8Array): string
  /** Returns the ciphertext followed by its tag. */
  encryptAesGcm(
    plaintext: Uint8Array,
    key: Uint8Array,
    nonce: Uint8Array,
    associatedData: Uint8Array
  ): Uint8Array
  /** Returns undefined when `ciphertext` fails authentication. */
  decryptAesGcm(
    ciphertext: Uint8Array,
    key: Uint8Array,
    nonce: Uint8Array,
    associatedData: Uint8Array
  ): Uint8Array | undefined

  getSensor(): "faceId" | "touchId"
  /** Shows the system prompt. `dataKey` is unpadded base64url. */
  readDataKey(slot: KeySlot, promptTitle: string): { kind: "ok"; dataKey: string } | KeyFailure

  acquireLock(): boolean
  releaseLock(): void
  /** Returns undefined when the replica is empty. */
  readReplica(index: ReplicaIndex): Uint8Array | undefined
  /** Clears the replica, writes `bytes` and flushes them. */
  writeReplica(index: ReplicaIndex, bytes: Uint8Array): boolean
  hasMarker(): boolean
  writeMarker(): boolean

  copySecret(text: string, clearAfterSeconds: number): void
  /** Removes one `Suggestions` from the system's identity store, then adds the other. */
  updateSuggestions(removedJson: string, addedJson: string): void
  /** Renders an `IosSheetView`. */
  showView(viewJson: string): void
  /** Answers the system with a `CredentialResponse`, and ends the session. */
  sendResponse(responseJson: string): void
}
