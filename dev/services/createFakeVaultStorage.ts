import {
  REPLICA_INDEXES,
  type ReplicaIndex,
  type VaultStorage,
} from "@core/vault/storage/VaultStorage"

import type { FakeDevice } from "./FakeDevice"

const MARKER_PATH = "vault/marker"

export function getReplicaPath(index: ReplicaIndex): string {
  return `vault/replica-${index}`
}

export function createFakeVaultStorage(device: FakeDevice): VaultStorage {
  const { disk } = device
  let isLocked = false

  function writeFile(path: string, bytes: Uint8Array): void {
    disk.delete(path)
    if (device.isDiskFull) throw new Error(`No space left on device for ${path}`)
    disk.set(path, bytes.slice())
  }

  return {
    readReplica: (index) => disk.get(getReplicaPath(index))?.slice() ?? null,
    writeReplica: (index, bytes) => writeFile(getReplicaPath(index), bytes),
    hasMarker: () => disk.get(MARKER_PATH) !== undefined,
    writeMarker: () => writeFile(MARKER_PATH, new Uint8Array()),

    erase() {
      REPLICA_INDEXES.forEach((index) => disk.delete(getReplicaPath(index)))
      disk.delete(MARKER_PATH)
    },

    runExclusive(task) {
      if (isLocked) throw new Error("runExclusive is not reentrant")
      isLocked = true
      try {
        return task()
      } finally {
        isLocked = false
      }
    },
  }
}
