import { join } from "node:path"
import fastifyHelmet from "@fastify/helmet"
import fastifyStatic from "@fastify/static"
import { Eta } from "eta"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod"

import { assertionSchema } from "@core/crossDevice/protocol"
import { ERROR_STATUS_CODES, type RelayErrorCode } from "@core/crossDevice/relayApi"

import { approveWithAccount } from "../accounts/approveWithAccount"
import { getErrorResponse } from "../http/handleError"
import { RelayError } from "../http/RelayError"
import type { RelayContext } from "../RelayContext"
import { sessionParamsSchema } from "../sessions/loadSession"
import { computeHash, generateToken } from "../tokens"
import { loadSignInRequest } from "./loadSignInRequest"

// The build writes both directories beside the bundle.
const VIEWS_DIRECTORY = join(__dirname, "views")
const ASSETS_DIRECTORY = join(__dirname, "client")

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
}

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true })

const pageSchema = { hide: true, params: sessionParamsSchema }
const submitSchema = { ...pageSchema, body: assertionSchema }

/** The page on which a browser signs in to a site with a linked account's passkey. */
export const signInPageRoutes: FastifyPluginAsyncZod<RelayContext> = async (app, context) => {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
  })
  await app.register(fastifyStatic, { root: ASSETS_DIRECTORY, prefix: "/assets/" })

  const pageOptions = { schema: pageSchema, errorHandler: handlePageError }
  app.get("/sign-in/:sid", pageOptions, async ({ params }, reply) => {
    const signInRequest = await loadSignInRequest(context.database, params.sid)
    if (!signInRequest) return sendErrorPage(reply, "expired")

    const { session, returnUrl } = signInRequest
    if (session.state !== "pending") return sendErrorPage(reply, "alreadyUsed", returnUrl)
    if (session.expiresAt <= new Date()) return sendErrorPage(reply, "expired", returnUrl)
    return sendPage(reply, "signIn", { session, returnUrl, rpId: context.config.rpId })
  })

  app.post("/sign-in/:sid", { schema: submitSchema }, async ({ params, body: assertion }) => {
    const signInRequest = await loadSignInRequest(context.database, params.sid)
    if (!signInRequest) throw new RelayError("expired", "No linkedAccount session has this sid")

    // Whoever started the session may have sent this page's link to someone else. The code goes
    // only to the browser that used the passkey.
    const { session, returnUrl } = signInRequest
    const code = generateToken()
    const codeHash = computeHash(code)
    await approveWithAccount(context, session, { method: "passkey", assertion, codeHash })
    returnUrl.searchParams.set("code", code)
    return { redirectUrl: returnUrl.href }
  })
}

function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  sendErrorPage(reply, getErrorResponse(error, request).code)
}

function sendErrorPage(reply: FastifyReply, code: RelayErrorCode, returnUrl?: URL): FastifyReply {
  return sendPage(reply.code(ERROR_STATUS_CODES[code]), "error", { code, returnUrl })
}

function sendPage(reply: FastifyReply, viewName: string, data: object): FastifyReply {
  return reply.type("text/html; charset=utf-8").send(eta.render(viewName, data))
}
