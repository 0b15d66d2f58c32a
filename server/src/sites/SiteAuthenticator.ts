import type { FastifyRequest } from "fastify"

import type { Database } from "../database/schema"
import { RelayError } from "../http/RelayError"
import { computeHash } from "../tokens"

/** Saves a busy site one query a session. A revoked key works for at most this long. */
const CACHE_DURATION_MS = 1000

export class SiteAuthenticator {
  private readonly sitesByApiKeyHash = new Map<string, { origin: string; verifiedAt: number }>()

  constructor(private readonly database: Database) {}

  /** Returns the origin that the request's API key is registered for. */
  async authenticateSite(request: FastifyRequest): Promise<string> {
    const apiKeyHash = getApiKeyHash(request)
    const now = performance.now()
    const cachedSite = this.sitesByApiKeyHash.get(apiKeyHash)
    if (cachedSite && now - cachedSite.verifiedAt < CACHE_DURATION_MS) return cachedSite.origin

    const site = await this.database
      .selectFrom("sites")
      .select("origin")
      .where("apiKeyHash", "=", apiKeyHash)
      .executeTakeFirst()
    if (!site) {
      this.sitesByApiKeyHash.delete(apiKeyHash)
      throw new RelayError("unauthorized", "X-Api-Key must be the key of a registered site")
    }
    this.sitesByApiKeyHash.set(apiKeyHash, { origin: site.origin, verifiedAt: now })
    return site.origin
  }

  /**
   * Recognises a key that was valid when it was last checked, however long ago. It selects a rate
   * limit without a query, and must not authorise anything.
   */
  findCachedOrigin(request: FastifyRequest): string | undefined {
    return this.sitesByApiKeyHash.get(getApiKeyHash(request))?.origin
  }
}

function getApiKeyHash(request: FastifyRequest): string {
  return computeHash(String(request.headers["x-api-key"] ?? ""))
}
