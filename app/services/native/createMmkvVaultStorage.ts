import { createMMKV, type MMKV } from "react-native-mmkv"

import vaultFiles from "@app/specs/NativeFernkeyVaultFiles"
import { toArrayBuffer } from "@core/crypto/bytes"
import {
  REPLICA_INDEXES,
  type ReplicaIndex,
  type VaultStorage,
} from "@core/vault/storage/VaultStorage"

const REPLICA_KEY = "vault"

export function createMmkvVaultStorage(): VaultStorage {
  const replicas: MMKV[] = []

  // Opened on first use, which is inside the lock and where a failure shows the recovery screen.
  function getReplica(index: ReplicaIndex): MMKV {
    return (replicas[index] ??= openReplica(index))
  }

  return {
    runExclusive,
    hasMarker: () => vaultFiles.hasMarker(),
    writeMarker: () => assertSuccess("setMarker", vaultFiles.setMarker(true)),

    readReplica(index) {
      const buffer = getReplica(index).getBuffer(REPLICA_KEY)
      return buffer ? new Uint8Array(buffer) : null
    },

    writeReplica(index, bytes) {
      const replica = getReplica(index)
      // MMKV appends, so without the clear the file would keep deleted items.
      replica.clearAll()
      replica.set(REPLICA_KEY, toArrayBuffer(bytes))
      try {
        flushReplica(replica)
      } catch (error) {
        // The next load would otherwise return a change that was reported as not saved.
        replica.clearAll()
        throw error
      }
    },

    erase() {
      for (const replica of REPLICA_INDEXES.map(getReplica)) {
        replica.clearAll()
        flushReplica(replica)
      }
      assertSuccess("setMarker", vaultFiles.setMarker(false))
    },
  }
}

function openReplica(index: ReplicaIndex): MMKV {
  const replica = createMMKV({
    id: `replica-${index}`,
    path: vaultFiles.getDirectory(),
    mode: "multi-process",
  })
  // The library calls `trim` on every memory warning and has no option against it. That rewrites
  // both replicas in place, outside the lock, when the process is most likely to be killed.
  return Object.defineProperty(replica, "trim", { value: () => undefined })
}

function flushReplica(replica: MMKV): void {
  assertSuccess("flushReplica", vaultFiles.flushReplica(replica.id))
}

function runExclusive<Result>(task: () => Result): Result {
  assertSuccess("acquireLock", vaultFiles.acquireLock())
  try {
    return task()
  } finally {
    vaultFiles.releaseLock()
  }
}

function assertSuccess(methodName: string, isSuccess: boolean): void {
  if (!isSuccess) throw new Error(`FernkeyVaultFiles.${methodName} failed`)
}
