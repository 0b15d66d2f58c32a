import type { AccountStore } from "./AccountStore"
import type { BrowserSessionStore } from "./BrowserSessionStore"

export interface RelayRegistration {
  relayUrl: string
  apiKey: string
}

export interface SiteContext {
  origin: string
  rpId: string
  /** Null when no relay is running. */
  relay: RelayRegistration | null
  accounts: AccountStore
  sessions: BrowserSessionStore
}
