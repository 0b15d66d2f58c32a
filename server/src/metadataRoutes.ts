import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod"
import { sql } from "kysely"
import * as z from "zod"

import { getErrorSchemas, RelayError } from "./http/RelayError"
import type { RelayContext } from "./RelayContext"

const healthSchema = {
  summary: "Check that this instance can query the database and receives its notifications",
  response: { 200: z.object({ status: z.literal("ok") }), ...getErrorSchemas() },
}

const jwksSchema = {
  summary: "Get the public key that signs requests",
  response: { 200: z.object({ keys: z.array(z.looseObject({})) }) },
}

export const metadataRoutes: FastifyPluginCallbackZod<RelayContext> = (app, context, done) => {
  app.get("/health", { schema: healthSchema }, async () => {
    await sql`SELECT 1`.execute(context.database)
    if (!context.sessionListener.isConnected) {
      throw new RelayError("unavailable", "The LISTEN connection is down")
    }
    return { status: "ok" as const }
  })

  app.get("/.well-known/jwks.json", { schema: jwksSchema }, () => ({
    keys: [{ ...context.signer.publicJwk }],
  }))

  done()
}
