import { action, makeObservable, observableRef } from "mobx"

import { t } from "@app/i18n/translate"
import { publishSuggestionIndex } from "@app/provider/publishSuggestionIndex"
import type { PlatformServices } from "@app/services/PlatformServices"
import { areBytesEqual } from "@core/crypto/bytes"
import { createEmptyVault } from "@core/vault/createEmptyVault"
import type { KeyFailure, KeySlot } from "@core/vault/keys/KeyStore"
import { unwrapDataKey } from "@core/vault/keys/unwrapDataKey"
import {
  createVault,
  eraseVault,
  type OpenedVault,
  openVault,
  replaceVault,
} from "@core/vault/lifecycle"
import type { Vault } from "@core/vault/model"
import { hasStoredVault } from "@core/vault/storage/VaultRepository"

import { AutoLock } from "./AutoLock"
import { DraftStore } from "./DraftStore"
import { VaultStore } from "./VaultStore"

export type SessionState =
  | { kind: "noVault" }
  /** `promptsOnOpen` is false after a manual lock, which a face would otherwise undo at once. */
  | { kind: "locked"; promptsOnOpen: boolean }
  | { kind: "keyInvalidated" }
  | { kind: "corrupted" }
  | { kind: "newerFormat" }
  | { kind: "unlocked"; vaultStore: VaultStore }

export type PromptOutcome = "ok" | KeyFailure["kind"]

/** The lock state of the main app, and every transition between its states. */
export class SessionStore {
  state: SessionState
  readonly autoLock: AutoLock
  readonly drafts: DraftStore
  private isBiometricKeyStale = false

  constructor(private readonly services: PlatformServices) {
    this.state = hasStoredVault(services.vaultStorage)
      ? { kind: "locked", promptsOnOpen: true }
      : { kind: "noVault" }
    this.drafts = new DraftStore(services.crypto)
    this.autoLock = new AutoLock(services, {
      getTimeoutSeconds: () => this.vaultStore?.settings.autoLockSeconds ?? 0,
      onTimeout: () => this.lock({ promptsOnOpen: true }),
      onForeground: () => this.handleForeground(),
    })
    makeObservable<this, "setState">(this, { state: observableRef, lock: action, setState: action })
  }

  get vaultStore(): VaultStore | null {
    return this.state.kind === "unlocked" ? this.state.vaultStore : null
  }

  /** Creates the vault and opens it. It replaces one that does not open, so confirm that first. */
  async create(vault: Vault = createEmptyVault()): Promise<PromptOutcome> {
    const storeVault = this.state.kind === "noVault" ? createVault : replaceVault
    const result = await this.autoLock.runWithSystemUi(() =>
      storeVault(this.services, vault, t("lock.prompt.create"))
    )
    if (result.kind === "ok") this.open(result)
    return result.kind
  }

  /** Returns the outcome of the prompt. A vault that does not open changes `state` instead. */
  async unlock(slot: KeySlot): Promise<PromptOutcome> {
    const result = await this.autoLock.runWithSystemUi(() =>
      openVault(this.services, slot, t("lock.prompt.unlock"))
    )
    switch (result.kind) {
      case "ok":
        // The user chooses the screen lock only after the biometric key has failed.
        this.isBiometricKeyStale = slot === "deviceCredential"
        this.open(result)
        await this.renewBiometricKey()
        return "ok"
      case "noVault":
      case "corrupted":
      case "newerFormat":
        this.setState(result)
        return "ok"
      case "keyInvalidated":
        this.setState(result)
        return result.kind
      default:
        return result.kind
    }
  }

  /** Confirms a sensitive action by unwrapping the data key again. The vault must stay open. */
  async confirmUser(promptTitle: string): Promise<PromptOutcome> {
    const { keyStore } = this.services
    const result = await this.autoLock.runWithSystemUi(async () => {
      const biometricResult = await unwrapDataKey(keyStore, "biometric", promptTitle)
      const { kind } = biometricResult
      const isSensorUnusable = kind === "keyInvalidated" || kind === "authenticationFailed"
      return isSensorUnusable
        ? keyStore.unwrapKey("deviceCredential", promptTitle)
        : biometricResult
    })
    if (result.kind !== "ok") return result.kind

    const dataKey = this.vaultStore?.getDataKey()
    const isConfirmed = dataKey !== undefined && areBytesEqual(dataKey, result.dataKey)
    result.dataKey.fill(0)
    return isConfirmed ? "ok" : "authenticationFailed"
  }

  lock({ promptsOnOpen } = { promptsOnOpen: false }): void {
    if (!this.vaultStore) return
    this.drafts.encrypt(this.vaultStore.getDataKey())
    this.vaultStore.close()
    this.state = { kind: "locked", promptsOnOpen }
  }

  /** Deletes the vault and its keys. Call it only after the user has confirmed. */
  async reset(): Promise<void> {
    await eraseVault(this.services)
    this.lock()
    this.setState({ kind: "noVault" })
    await publishSuggestionIndex(this.services.autofill, createEmptyVault())
  }

  private open(openedVault: OpenedVault): void {
    this.drafts.decrypt(openedVault.repository.getDataKey())
    this.setState({ kind: "unlocked", vaultStore: new VaultStore(this.services, openedVault) })
    this.autoLock.restartAfterUnlock()
  }

  private handleForeground(): void {
    if (this.vaultStore?.reload() === false) this.lock({ promptsOnOpen: true })
    void this.renewBiometricKey()
  }

  private async renewBiometricKey(): Promise<void> {
    if (!this.isBiometricKeyStale) return
    const { keyStore } = this.services
    try {
      const { isEnrolled } = await keyStore.getBiometricStatus()
      if (!isEnrolled || !this.vaultStore) return
      await keyStore.wrapKey("biometric", this.vaultStore.getDataKey())
      this.isBiometricKeyStale = false
    } catch {
      // The screen lock still opens the vault, and the next return to the foreground retries.
    }
  }

  private setState(state: SessionState): void {
    this.state = state
  }
}
