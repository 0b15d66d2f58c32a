import type { RelayConfig } from "./config"
import type { Database } from "./database/schema"
import type { SessionListener } from "./sessions/SessionListener"
import type { RequestSigner } from "./signingKey"
import type { SiteAuthenticator } from "./sites/SiteAuthenticator"

/** The options of every route plugin. */
export interface RelayContext {
  config: RelayConfig
  database: Database
  signer: RequestSigner
  sessionListener: SessionListener
  siteAuthenticator: SiteAuthenticator
}
