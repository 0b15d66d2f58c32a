import { action, computed, makeObservable, observableRef } from "mobx"

import { publishSuggestionIndex } from "@app/provider/publishSuggestionIndex"
import type { PlatformServices } from "@app/services/PlatformServices"
import { getTimestamp } from "@core/clock"
import { createEmptyVault } from "@core/vault/createEmptyVault"
import { isPasskey } from "@core/vault/items"
import type { OpenedVault } from "@core/vault/lifecycle"
import type { Passkey, Settings, Vault, VaultItem } from "@core/vault/model"
import { type SearchEntry, updateSearchIndex } from "@core/vault/search/searchIndex"
import type { VaultRepository } from "@core/vault/storage/VaultRepository"

export type TimedVaultChange = (vault: Vault, now: string) => Vault

/** The decrypted vault, from unlock to lock. */
export class VaultStore {
  vault: Vault
  private readonly repository: VaultRepository
  private lastSearchIndex: SearchEntry[] = []
  private areSuggestionsPublished = false
  private publicationTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly services: PlatformServices,
    { repository, vault }: OpenedVault
  ) {
    this.repository = repository
    this.vault = vault
    makeObservable(this, {
      vault: observableRef,
      items: computed,
      settings: computed,
      searchIndex: computed,
      passkeysByLoginId: computed,
      update: action,
      reload: action,
      close: action,
    })
    this.schedulePublication()
  }

  get items(): VaultItem[] {
    return this.vault.items
  }

  get settings(): Settings {
    return this.vault.settings
  }

  get searchIndex(): SearchEntry[] {
    this.lastSearchIndex = updateSearchIndex(this.lastSearchIndex, this.items)
    return this.lastSearchIndex
  }

  get passkeysByLoginId(): Map<string, Passkey[]> {
    const groups = new Map<string, Passkey[]>()
    for (const passkey of this.items.filter(isPasskey)) {
      if (passkey.loginId === null) continue
      groups.set(passkey.loginId, [...(groups.get(passkey.loginId) ?? []), passkey])
    }
    return groups
  }

  /**
   * Saves `change`, or throws and leaves the vault as it was. `change` receives the latest stored
   * vault, which the credential provider may have changed since this store last read it.
   */
  update(change: TimedVaultChange): void {
    const now = getTimestamp(this.services.clock)
    const savedVault = this.repository.update((vault) => change(vault, now))
    if (this.repository.isClosed) return
    this.vault = savedVault
    this.publishSuggestions()
  }

  /** Reads the credential provider's changes. Returns false when the vault no longer opens. */
  reload(): boolean {
    const result = this.repository.load()
    if (result.kind !== "ok") return false
    const isIndexCurrent = this.areSuggestionsPublished && result.vault === this.vault
    this.vault = result.vault
    // iOS empties its identity store, without notice, when the provider is turned off in Settings.
    if (!isIndexCurrent || this.services.device.platform === "ios") this.schedulePublication()
    return true
  }

  getDataKey(): Uint8Array {
    return this.repository.getDataKey()
  }

  close(): void {
    clearTimeout(this.publicationTimer)
    this.repository.close()
    this.lastSearchIndex = []
    this.vault = createEmptyVault()
  }

  /** Lets the screen render first, since the system usually holds the same index already. */
  private schedulePublication(): void {
    clearTimeout(this.publicationTimer)
    this.publicationTimer = setTimeout(() => this.publishSuggestions(), 0)
  }

  private publishSuggestions(): void {
    clearTimeout(this.publicationTimer)
    void publishSuggestionIndex(this.services.autofill, this.vault).then((isPublished) => {
      this.areSuggestionsPublished = isPublished
    })
  }
}
