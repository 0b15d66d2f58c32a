import type { FastifyRequest } from "fastify"

import type { Database } from "../database/schema"
import { RelayError } from "../http/RelayError"
import { computeHash } from "../tokens"

export class SiteAuthenticator {
  private readonly originsByApiKeyHash = new Map<string, string>()

  constructor(private readonly database: Database) {}

  /** Returns the origin that the request's API key is registered for. */
  async authenticateSite(request: FastifyRequest): Promise<string> {
    const apiKeyHash = getApiKeyHash(request)
    const site = await this.database
      .selectFrom("sites")
      .select("origin")
      .where("apiKeyHash", "=", apiKeyHash)
      .executeTakeFirst()
    if (!site) {
      this.originsByApiKeyHash.delete(apiKeyHash)
      throw new RelayError("unauthorized", "X-Api-Key must be the key of a registered site")
    }
    this.originsByApiKeyHash.set(apiKeyHash, site.origin)
    return site.origin
  }

  /**
   * Recognises a key that was last seen valid, without a query. It selects a rate limit and must
   * not authorise anything.
   */
  findCachedOrigin(request: FastifyRequest): string | undefined {
    return this.originsByApiKeyHash.get(getApiKeyHash(request))
  }
}

function getApiKeyHash(request: FastifyRequest): string {
  return computeHash(String(request.headers["x-api-key"] ?? ""))
}
