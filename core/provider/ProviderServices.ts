import type { WallClock } from "@core/clock"
import type { OpenVaultServices } from "@core/vault/lifecycle"
import type { Vault, VaultItem } from "@core/vault/model"

export interface HttpResponse {
  status: number
  body: string
}

/** Sends one HTTPS GET, follows no redirect, and rejects when the server is unreachable. */
export type FetchWellKnownFile = (url: string) => Promise<HttpResponse>

/** What a credential request needs from its host: the Android sheet or the iOS extension. */
export interface ProviderServices extends OpenVaultServices {
  clock: WallClock
  /** Puts the one-time code on the clipboard after a password fill. */
  copyCode: (code: string, clearAfterSeconds: number) => void
  /** Called only for Android callers, because iOS verifies its own. */
  fetchWellKnownFile: FetchWellKnownFile
  /**
   * Updates the system's suggestions, and settles before the response is delivered.
   * `replacedItems` holds the previous version of each changed item that is not new.
   */
  publishChanges: (
    vault: Vault,
    changedItems: VaultItem[],
    replacedItems: VaultItem[]
  ) => Promise<void>
}
