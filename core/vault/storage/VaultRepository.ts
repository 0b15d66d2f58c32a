import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import type { Vault } from "@core/vault/model"

import {
  type DecryptedReplica,
  decryptReplica,
  encryptReplica,
  VAULT_FORMAT_VERSION,
} from "./replicaFormat"
import { decodeVault } from "./vaultEncoding"
import { REPLICA_INDEXES, type ReplicaIndex, type VaultStorage } from "./VaultStorage"

export type LoadFailure = { kind: "corrupted" } | { kind: "newerFormat" }
export type LoadResult = { kind: "ok"; vault: Vault } | LoadFailure
export type VaultChange = (vault: Vault) => Vault

interface Snapshot {
  vault: Vault
  revision: number
}

interface StoredState extends Snapshot {
  kind: "ok"
  latestIndex: ReplicaIndex
  otherIndex: ReplicaIndex
  isReplicated: boolean
}

/** Returns false on first run: there is no marker and both replicas are empty. */
export function hasStoredVault(storage: VaultStorage): boolean {
  return storage.runExclusive(
    () => storage.hasMarker() || REPLICA_INDEXES.some((index) => storage.readReplica(index))
  )
}

/** Reads and writes the vault in two replicas, so that no single fault loses a saved change. */
export class VaultRepository {
  private snapshot: Snapshot | null = null

  constructor(
    private readonly storage: VaultStorage,
    private readonly crypto: CryptoProvider,
    private dataKey: Uint8Array | null
  ) {}

  get isClosed(): boolean {
    return this.dataKey === null
  }

  /** Writes the first revision, replacing whatever the storage holds. */
  create(vault: Vault): void {
    this.storage.runExclusive(() => {
      this.save({ vault, revision: 1 }, 0, 1)
      ignoreWriteFailure(() => this.storage.writeMarker())
    })
  }

  /** Returns the highest revision that authenticates, and repairs the other replica. */
  load(): LoadResult {
    return this.storage.runExclusive(() => {
      const state = this.readState()
      if (state.kind !== "ok") return state
      ignoreWriteFailure(() => this.repair(state))
      return { kind: "ok", vault: state.vault }
    })
  }

  /**
   * Applies `change` to the latest stored vault, which another process may have written, and
   * returns the saved result. Throws when the result could not be stored.
   */
  update(change: VaultChange): Vault {
    return this.storage.runExclusive(() => {
      const state = this.readState()
      if (state.kind !== "ok") throw new Error(`Cannot update a vault in state ${state.kind}`)
      const vault = change(state.vault)
      if (vault !== state.vault) {
        this.save({ vault, revision: state.revision + 1 }, state.otherIndex, state.latestIndex)
      }
      return vault
    })
  }

  /** Zeroes the data key and drops the decrypted vault. Later calls throw. */
  close(): void {
    this.dataKey?.fill(0)
    this.dataKey = null
    this.snapshot = null
  }

  getDataKey(): Uint8Array {
    if (!this.dataKey) throw new Error("VaultRepository is closed")
    return this.dataKey
  }

  private readState(): StoredState | LoadFailure {
    const replicas = [this.readReplica(0), this.readReplica(1)] as const
    const latestIndex = (replicas[1]?.revision ?? 0) > (replicas[0]?.revision ?? 0) ? 1 : 0
    const otherIndex = latestIndex === 0 ? 1 : 0
    const latest = replicas[latestIndex]
    if (!latest) return { kind: "corrupted" }
    if (latest.formatVersion > VAULT_FORMAT_VERSION) return { kind: "newerFormat" }

    if (this.snapshot?.revision !== latest.revision) {
      const vault = decodeVault(this.crypto, latest.plaintext)
      this.snapshot = { vault, revision: latest.revision }
    }
    const isReplicated = replicas[otherIndex]?.revision === latest.revision
    return { kind: "ok", ...this.snapshot, latestIndex, otherIndex, isReplicated }
  }

  private readReplica(index: ReplicaIndex): DecryptedReplica | null {
    const dataKey = this.getDataKey()
    const bytes = this.storage.readReplica(index)
    return bytes && decryptReplica(this.crypto, dataKey, bytes)
  }

  /** The change is committed once `firstIndex` is verified: every later load returns it. */
  private save(snapshot: Snapshot, firstIndex: ReplicaIndex, secondIndex: ReplicaIndex): void {
    const { vault, revision } = snapshot
    const bytes = encryptReplica(this.crypto, this.getDataKey(), vault, revision)
    this.writeAndVerify(firstIndex, bytes, revision)
    this.snapshot = snapshot
    ignoreWriteFailure(() => this.writeAndVerify(secondIndex, bytes, revision))
  }

  private repair({ latestIndex, otherIndex, isReplicated, revision }: StoredState): void {
    const bytes = isReplicated ? null : this.storage.readReplica(latestIndex)
    if (bytes) this.writeAndVerify(otherIndex, bytes, revision)
    if (!this.storage.hasMarker()) this.storage.writeMarker()
  }

  private writeAndVerify(index: ReplicaIndex, bytes: Uint8Array, revision: number): void {
    this.storage.writeReplica(index, bytes)
    const storedRevision = this.readReplica(index)?.revision
    if (storedRevision !== revision) {
      throw new Error(`Replica ${index} holds revision ${storedRevision}, expected ${revision}`)
    }
  }
}

/** Runs a write that only adds redundancy. The next load or save repeats it after a failure. */
function ignoreWriteFailure(write: () => void): void {
  try {
    write()
  } catch {
    // The latest revision is intact in the other replica.
  }
}
