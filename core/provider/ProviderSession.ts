import { getTimestamp } from "@core/clock"
import { editLogin, type LoginChanges } from "@core/vault/editLogin"
import type { OpenedVault } from "@core/vault/lifecycle"
import type { Login, Vault, VaultItem } from "@core/vault/model"
import { findItem, markItemUsed, putItems } from "@core/vault/operations"
import type { VaultChange, VaultRepository } from "@core/vault/storage/VaultRepository"

import type { ProviderServices } from "./ProviderServices"

/** A change could not be stored. The sheet stays open, so that the user can try again. */
export class SaveError extends Error {}

/** The vault while it is open for one request. */
export class ProviderSession {
  private openVault: Vault | null
  private readonly repository: VaultRepository

  constructor(
    readonly services: ProviderServices,
    { repository, vault }: OpenedVault
  ) {
    this.repository = repository
    this.openVault = vault
  }

  /** Throws after `close`, which stops a step that was waiting when the request ended. */
  get vault(): Vault {
    if (!this.openVault) throw new Error("ProviderSession is closed")
    return this.openVault
  }

  getTimestamp(): string {
    return getTimestamp(this.services.clock)
  }

  /** Stores `item`, with `edit` applied to its latest stored version. Throws `SaveError`. */
  async saveItem<Item extends VaultItem>(
    item: Item,
    edit: (latestItem: Item) => Item = () => item
  ): Promise<void> {
    const isSavedItem = ({ id }: VaultItem): boolean => id === item.id
    const replacedItems = this.vault.items.filter(isSavedItem)
    this.writeChange((vault) => {
      const latestItem = (findItem(vault, item.id) as Item | undefined) ?? item
      return putItems(vault, [edit(latestItem)], this.getTimestamp())
    })
    await this.publishChanges(this.vault.items.filter(isSavedItem), replacedItems)
  }

  /** A replaced password moves to the login's history. Throws `SaveError`. */
  updateLogin(login: Login, changes: LoginChanges): Promise<void> {
    return this.saveItem(login, (latest) => editLogin(latest, changes, this.getTimestamp()))
  }

  /** Stores a change that alters no item's suggestion. Throws `SaveError`. */
  async saveChange(change: VaultChange): Promise<void> {
    this.writeChange(change)
    await this.publishChanges([], [])
  }

  /** Like `saveChange`, but after a failed write the change still applies to this request. */
  async saveCache(change: VaultChange): Promise<void> {
    this.tryWriteChange(change)
    await this.publishChanges([], [])
  }

  recordUse(itemId: string): void {
    this.tryWriteChange((vault) => markItemUsed(vault, itemId, this.getTimestamp()))
  }

  close(): void {
    this.repository.close()
    this.openVault = null
  }

  private writeChange(change: VaultChange): void {
    try {
      this.openVault = this.repository.update(change)
    } catch (cause) {
      throw new SaveError("VaultRepository.update failed", { cause })
    }
  }

  /** Full storage must not prevent a sign-in. */
  private tryWriteChange(change: VaultChange): void {
    try {
      this.writeChange(change)
    } catch {
      this.openVault = change(this.vault)
    }
  }

  private async publishChanges(
    changedItems: VaultItem[],
    replacedItems: VaultItem[]
  ): Promise<void> {
    // The change is stored, and the app publishes the whole index at its next unlock.
    await this.services
      .publishChanges(this.vault, changedItems, replacedItems)
      .catch(() => undefined)
  }
}
