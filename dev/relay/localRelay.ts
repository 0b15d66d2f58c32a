import { openDatabase } from "@server/src/database/openDatabase"
import { registerSite, type SiteRegistration } from "@server/src/sites/siteRegistration"

import { DEVELOPMENT_SIGNING_KEY } from "./developmentKey"

export interface RelayUrls {
  /** For browsers. Its host differs from the example site's, and so does its relying party id. */
  publicUrl: string
  /** For Node, which does not resolve *.localhost on every system. */
  loopbackUrl: string
}

export function getRelayUrls(port: number): RelayUrls {
  return { publicUrl: `http://relay.localhost:${port}`, loopbackUrl: `http://127.0.0.1:${port}` }
}

/** Returns the environment of a relay on loopback that signs with the development key. */
export function getRelayEnvironment(port: number, databaseUrl: string): Record<string, string> {
  return {
    NODE_ENV: "development",
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: getRelayUrls(port).publicUrl,
    SIGNING_KEY: DEVELOPMENT_SIGNING_KEY,
    HOST: "127.0.0.1",
    PORT: String(port),
    LOG_LEVEL: "warn",
    // Every local client has the same address.
    ADDRESS_RATE_LIMIT: "1000000",
    SITE_RATE_LIMIT: "1000000",
  }
}

/** Migrates the database, registers `site` and returns its API key. */
export async function registerLocalSite(
  databaseUrl: string,
  site: SiteRegistration
): Promise<string> {
  const database = await openDatabase(databaseUrl, console.error)
  return registerSite(database, site).finally(() => database.destroy())
}
