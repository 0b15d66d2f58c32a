import type { RelayClient } from "./relay/RelayClient"

export interface Relay {
  client: RelayClient
  /** The keys that may sign a QR code, as uncompressed P-256 points. */
  publicKeys: readonly Uint8Array[]
}

export interface RelayService {
  /**
   * Returns null when the build has no valid relay configuration. Only the screens that need the
   * relay call it, so neither the configuration nor the HTTP client is loaded at start-up.
   */
  loadRelay: () => Relay | null
}
