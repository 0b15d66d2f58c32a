import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod"
import { decodeProtectedHeader } from "jose"
import * as z from "zod"

import { responseHeaderSchema } from "@core/crossDevice/protocol"
import {
  approveRequestSchema,
  deliverRequestSchema,
  sessionStatusSchema,
} from "@core/crossDevice/relayApi"

import { approveWithAccount } from "../accounts/approveWithAccount"
import { getErrorSchemas, RelayError } from "../http/RelayError"
import type { RelayContext } from "../RelayContext"
import { endSession } from "./endSession"
import { loadSession, sessionParamsSchema } from "./loadSession"

const statusSchema = {
  summary: "Get the state of a scanned session",
  params: sessionParamsSchema,
  response: { 200: sessionStatusSchema, ...getErrorSchemas("invalidRequest", "expired") },
}

const endResponses = {
  204: z.undefined(),
  ...getErrorSchemas("invalidRequest", "alreadyUsed", "expired", "bodyTooLarge"),
}

const approveSchema = {
  summary: "Approve a sign-in",
  params: sessionParamsSchema,
  body: approveRequestSchema,
  response: { ...endResponses, ...getErrorSchemas("unauthorized", "accountMismatch") },
}

const deliverSchema = {
  summary: "Deliver one encrypted login to the browser extension",
  params: sessionParamsSchema,
  body: deliverRequestSchema,
  response: endResponses,
}

const denySchema = {
  summary: "Deny a session",
  params: sessionParamsSchema,
  response: endResponses,
}

/** Knowing `sid`, which only the QR code holds, authorises these calls. */
export const phoneRoutes: FastifyPluginCallbackZod<RelayContext> = (app, context, done) => {
  const { database } = context

  app.get("/sessions/:sid", { schema: statusSchema }, async ({ params }) => {
    const { state, requesterLabel } = await loadSession(database, params.sid)
    return { state, requesterLabel }
  })

  app.post("/sessions/:sid/approve", { schema: approveSchema }, async ({ params, body }, reply) => {
    const { jwe, linkedAccount } = body
    assertResponseIsForSession(jwe, params.sid)
    if (linkedAccount) {
      const session = await loadSession(database, params.sid)
      await approveWithAccount(context, session, { method: "qrCode", jwe, ...linkedAccount })
    } else {
      const filter = { id: params.sid, authMethod: "siteCredential" } as const
      await endSession(database, filter, { state: "approved", jwe })
    }
    return reply.code(204).send()
  })

  app.post("/sessions/:sid/deliver", { schema: deliverSchema }, async ({ params, body }, reply) => {
    const { jwe } = body
    assertResponseIsForSession(jwe, params.sid)
    await endSession(database, { id: params.sid, authMethod: null }, { state: "delivered", jwe })
    return reply.code(204).send()
  })

  app.post("/sessions/:sid/deny", { schema: denySchema }, async ({ params }, reply) => {
    await endSession(database, { id: params.sid }, { state: "denied" })
    return reply.code(204).send()
  })

  done()
}

/** Keeps a misdirected response from using up a session. Only the requester can authenticate it. */
function assertResponseIsForSession(jwe: string, sid: string): void {
  if (readSessionId(jwe) !== sid) {
    throw new RelayError("invalidRequest", "jwe must have a valid header with this session's sid")
  }
}

function readSessionId(jwe: string): string | null {
  try {
    return responseHeaderSchema.parse(decodeProtectedHeader(jwe)).sid
  } catch {
    return null
  }
}
