import fastifyRateLimit, { normalizeIP } from "@fastify/rate-limit"
import type { FastifyInstance } from "fastify"

import type { RelayContext } from "../RelayContext"
import { RelayError } from "./RelayError"

const SITE_KEY_PREFIX = "site:"

/**
 * Limits requests a minute by client address. A site's server calls for all of its users from few
 * addresses, so it has a limit of its own.
 */
export async function registerRateLimit(
  app: FastifyInstance,
  { config, siteAuthenticator }: RelayContext
): Promise<void> {
  await app.register(fastifyRateLimit, {
    timeWindow: "1 minute",
    keyGenerator(request) {
      const siteOrigin = siteAuthenticator.findCachedOrigin(request)
      return siteOrigin ? SITE_KEY_PREFIX + siteOrigin : `address:${normalizeIP(request.ip)}`
    },
    max: (_request, key) =>
      key.startsWith(SITE_KEY_PREFIX) ? config.siteRateLimit : config.addressRateLimit,
    errorResponseBuilder: (_request, { after }) =>
      new RelayError("rateLimited", `Too many requests; retry in ${after}`),
  })
}
