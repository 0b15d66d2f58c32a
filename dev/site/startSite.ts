import fastifyCookie from "@fastify/cookie"
import fastifyFormbody from "@fastify/formbody"
import Fastify from "fastify"
import * as z from "zod"

import { SHOP_ACCOUNT } from "@dev/sampleVault/sampleData"

import { AccountStore } from "./AccountStore"
import { BrowserSessionStore } from "./BrowserSessionStore"
import { registerAccountRoutes } from "./routes/accountRoutes"
import { registerAssetRoutes } from "./routes/assetRoutes"
import { registerFernkeyRoutes, RETURN_PATH } from "./routes/fernkeyRoutes"
import { registerPasskeyRoutes } from "./routes/passkeyRoutes"
import { registerPasswordRoutes } from "./routes/passwordRoutes"
import type { RelayRegistration, SiteContext } from "./SiteContext"

const SITE_HOST = "shop.localhost"

export interface SiteOptions {
  port: number
  relay: RelayRegistration | null
  accountsFilePath?: string
}

export interface RunningSite {
  url: string
  close: () => Promise<void>
}

/** Returns what the relay's operator registers for a site on `port`. */
export function getSiteUrls(port: number): { origin: string; returnUrl: string } {
  const origin = `http://${SITE_HOST}:${port}`
  return { origin, returnUrl: origin + RETURN_PATH }
}

export async function startSite(options: SiteOptions): Promise<RunningSite> {
  const site: SiteContext = {
    origin: getSiteUrls(options.port).origin,
    rpId: SITE_HOST,
    relay: options.relay,
    accounts: new AccountStore(options.accountsFilePath),
    sessions: new BrowserSessionStore(),
  }
  site.accounts.createWithPassword(SHOP_ACCOUNT.username, SHOP_ACCOUNT.password)

  const app = Fastify({ logger: { level: "warn" }, forceCloseConnections: true })
  await app.register(fastifyCookie)
  await app.register(fastifyFormbody)
  // The session cookie is `SameSite=None`, so this check is what prevents request forgery.
  app.addHook("onRequest", async (request, reply) => {
    if (request.method === "POST" && request.headers.origin !== site.origin) {
      return reply.code(403).send(`Origin must be ${site.origin}`)
    }
  })
  app.setErrorHandler((error, _request, reply) => {
    if (error instanceof z.ZodError) return reply.code(400).send(z.prettifyError(error))
    throw error
  })

  await registerAssetRoutes(app)
  registerAccountRoutes(app, site)
  registerPasswordRoutes(app, site)
  registerPasskeyRoutes(app, site)
  registerFernkeyRoutes(app, site)

  await app.listen({ port: options.port, host: "127.0.0.1" })
  return { url: site.origin, close: () => app.close() }
}
