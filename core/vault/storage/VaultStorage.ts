export const REPLICA_INDEXES = [0, 1] as const

export type ReplicaIndex = (typeof REPLICA_INDEXES)[number]

/**
 * The files that hold the encrypted vault. Every call is synchronous, so two writers in one
 * JavaScript runtime cannot interleave, and `runExclusive` covers writers in other processes.
 */
export interface VaultStorage {
  /** Returns null when the replica is empty. */
  readReplica: (index: ReplicaIndex) => Uint8Array | null
  /** Clears the replica, writes `bytes` and flushes them. A failure can leave it empty or torn. */
  writeReplica: (index: ReplicaIndex, bytes: Uint8Array) => void
  /** The marker is stored outside the replicas and records that a vault was created. */
  hasMarker: () => boolean
  writeMarker: () => void
  /** Deletes both replicas, then the marker. */
  erase: () => void
  /** Runs `task` while holding the cross-process file lock. Not reentrant. */
  runExclusive: <Result>(task: () => Result) => Result
}
