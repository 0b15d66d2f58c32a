import { type TurboModule, TurboModuleRegistry } from "react-native"

// Codegen makes a method synchronous only when it returns a value, so each reports its success.
export interface Spec extends TurboModule {
  /** The directory of the replicas, the marker and the lock file. It is excluded from backups. */
  getDirectory(): string
  /** Waits up to 5 s for the cross-process lock. On iOS it also begins a background task. */
  acquireLock(): boolean
  releaseLock(): boolean
  /** Flushes the MMKV instance `mmkvId`, which is the files `<mmkvId>` and `<mmkvId>.crc`. */
  flushReplica(mmkvId: string): boolean
  hasMarker(): boolean
  /** Creates or deletes the marker file, and flushes the change. */
  setMarker(isPresent: boolean): boolean
}

export default TurboModuleRegistry.getEnforcing<Spec>("FernkeyVaultFiles")
