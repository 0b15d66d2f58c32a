import { createMMKV, type MMKV } from "react-native-mmkv"

import vaultFiles from "@app/specs/NativeFernkeyVaultFiles"
import { toArrayBuffer } from "@core/crypto/bytes"
import type { ReplicaIndex, VaultStorage } from "@core/vault/storage/VaultStorage"

const REPLICA_KEY = "vault"

export function createMmkvVaultStorage(): VaultStorage {
  const replicas = runExclusive(() => [openReplica(0), openReplica(1)] as const)

  return {
    runExclusive,
    hasMarker: () => vaultFiles.hasMarker(),
    writeMarker: () => assertSuccess("setMarker", vaultFiles.setMarker(true)),

    readReplica(index) {
      const buffer = replicas[index].getBuffer(REPLICA_KEY)
      return buffer ? new Uint8Array(buffer) : null
    },

    writeReplica(index, bytes) {
      // MMKV appends, so without the clear the file would keep deleted items.
      replicas[index].clearAll()
      replicas[index].set(REPLICA_KEY, toArrayBuffer(bytes))
      flushReplica(replicas[index])
    },

    erase() {
      for (const replica of replicas) {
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
