import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod"
import * as z from "zod"

import {
  approvalListSchema,
  linkRequestSchema,
  linkResponseSchema,
} from "@core/crossDevice/relayApi"

import { getBearerToken } from "../http/getBearerToken"
import { getErrorSchemas } from "../http/RelayError"
import type { RelayContext } from "../RelayContext"
import { computeHash } from "../tokens"
import { linkAccount } from "./linkAccount"
import { listApprovals } from "./listApprovals"

const linkSchema = {
  summary: "Create a linked account",
  body: linkRequestSchema,
  response: {
    200: linkResponseSchema,
    ...getErrorSchemas("invalidRequest", "handleTaken", "bodyTooLarge"),
  },
}

const unlinkSchema = {
  summary: "Delete a linked account with its approvals and sessions, if it still exists",
  security: [{ accessToken: [] }],
  response: { 204: z.undefined(), ...getErrorSchemas("unauthorized") },
}

const approvalsSchema = {
  summary: "List a linked account's recent approvals",
  security: [{ accessToken: [] }],
  response: { 200: approvalListSchema, ...getErrorSchemas("unauthorized") },
}

export const accountRoutes: FastifyPluginCallbackZod<RelayContext> = (app, context, done) => {
  const { config, database } = context

  app.post("/account/link", { schema: linkSchema }, async ({ body }) => {
    const { id, handle, linkedAt } = await linkAccount(database, body)
    return { accountId: id, handle, rpId: config.rpId, linkedAt: linkedAt.toISOString() }
  })

  app.post("/account/unlink", { schema: unlinkSchema }, async (request, reply) => {
    const accessTokenHash = computeHash(getBearerToken(request))
    await database.deleteFrom("accounts").where("accessTokenHash", "=", accessTokenHash).execute()
    return reply.code(204).send()
  })

  app.get("/account/approvals", { schema: approvalsSchema }, async (request) => ({
    approvals: await listApprovals(database, getBearerToken(request)),
  }))

  done()
}
