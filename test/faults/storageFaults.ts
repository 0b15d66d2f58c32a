import type { ReplicaIndex, VaultStorage } from "@core/vault/storage/VaultStorage"

export function corruptReplica(storage: VaultStorage, index: ReplicaIndex, byteOffset: number) {
  const bytes = storage.readReplica(index)
  bytes[byteOffset % bytes.length] ^= 0xff
  storage.writeReplica(index, bytes)
}

/** Lets `completedWriteCount` writes finish, then stops the next one at `writtenFraction`. */
export function interruptWrites(
  storage: VaultStorage,
  { completedWriteCount, writtenFraction }
): VaultStorage {
  let writeCount = 0
  return {
    ...storage,
    writeReplica(index, bytes) {
      writeCount += 1
      if (writeCount <= completedWriteCount) return storage.writeReplica(index, bytes)
      storage.writeReplica(index, bytes.slice(0, bytes.length * writtenFraction))
      throw new Error(`Write ${writeCount} was interrupted`)
    },
  }
}
