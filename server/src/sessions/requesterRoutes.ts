import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod"
import * as z from "zod"

import { tokenSchema } from "@core/crossDevice/protocol"
import {
  createSessionRequestSchema,
  createSessionResponseSchema,
  MAX_WAIT_SECONDS,
  sessionResultSchema,
} from "@core/crossDevice/relayApi"

import { getBearerToken } from "../http/getBearerToken"
import { getErrorSchemas } from "../http/RelayError"
import type { RelayContext } from "../RelayContext"
import { sessionParamsSchema } from "./loadSession"
import { pollResult } from "./pollResult"
import { startSession } from "./startSession"

const optionalApiKey: Record<string, string[]>[] = [{ apiKey: [] }, {}]

const createSchema = {
  summary: "Create a session. Kind approve needs an API key, which determines the origin",
  security: optionalApiKey,
  body: createSessionRequestSchema,
  response: {
    201: createSessionResponseSchema,
    ...getErrorSchemas("invalidRequest", "unauthorized", "bodyTooLarge"),
  },
}

const resultSchema = {
  summary: "Wait up to `wait` seconds for a session's result",
  security: [{ requesterToken: [] }],
  params: sessionParamsSchema,
  querystring: z.object({
    wait: z.coerce.number().int().min(0).max(MAX_WAIT_SECONDS).default(MAX_WAIT_SECONDS),
    code: tokenSchema.optional(),
  }),
  response: {
    200: sessionResultSchema,
    ...getErrorSchemas("invalidRequest", "unauthorized", "codeRequired", "expired"),
  },
}

export const requesterRoutes: FastifyPluginCallbackZod<RelayContext> = (app, context, done) => {
  app.post("/sessions", { schema: createSchema }, async (request, reply) => {
    const { body, headers } = request
    const options =
      body.kind === "approve"
        ? { ...body, origin: await context.siteAuthenticator.authenticateSite(request) }
        : { ...body, authMethod: null, userAgent: headers["user-agent"] }
    return reply.code(201).send(await startSession(context, options))
  })

  app.get("/sessions/:sid/result", { schema: resultSchema }, (request) =>
    pollResult(context, {
      sid: request.params.sid,
      requesterToken: getBearerToken(request),
      waitSeconds: request.query.wait,
      code: request.query.code,
    })
  )

  done()
}
