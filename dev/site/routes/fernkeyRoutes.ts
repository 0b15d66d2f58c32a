// "Sign in with Fernkey". docs/site-integration.md explains each step.

import type { FastifyInstance, FastifyReply } from "fastify"
import { encodeQR } from "qr"
import * as z from "zod"

import { authMethodSchema, MAX_ACCOUNT_LENGTH } from "@core/crossDevice/protocol"
import { handleSchema } from "@core/crossDevice/relayApi"
import {
  type ApproveSession,
  createApproveSession,
  type SignInCredential,
  waitForApproval,
} from "@server/requester/approveSession"

import type { Account } from "../AccountStore"
import { sendPage } from "../sendPage"
import type { SiteContext } from "../SiteContext"
import { verifyPasskey } from "../verifyPasskey"

export const RETURN_PATH = "/fernkey/return"

const METHOD_LABELS: Record<SignInCredential["type"], string> = {
  password: "Password, approved on your phone",
  passkey: "Passkey, approved on your phone",
  linkedAccount: "Fernkey account",
}

const signInOptionsSchema = z.object({
  method: authMethodSchema.default("siteCredential"),
  account: z.string().trim().max(MAX_ACCOUNT_LENGTH).default(""),
})
type SignInOptions = z.infer<typeof signInOptionsSchema>

const completionSchema = z.object({ sid: z.string(), code: z.string().optional() })
type Completion = z.infer<typeof completionSchema> & { isCodeRequired?: boolean }

type SignInState = "approved" | "denied" | "expired" | "rejected"

export function registerFernkeyRoutes(app: FastifyInstance, site: SiteContext): void {
  app.get("/fernkey", async (request, reply) => {
    const options = signInOptionsSchema.parse(request.query)
    const isHandleExpected = options.method === "linkedAccount" && options.account !== ""
    if (isHandleExpected && !handleSchema.safeParse(options.account).success) {
      return sendPage(reply.code(400), "fernkey", { ...options, state: "invalidHandle" })
    }

    const session = await startSignIn(site, reply, options)
    if (!session) return sendPage(reply.code(503), "fernkey", { ...options, state: "unavailable" })
    return sendPage(reply, "fernkey", {
      ...options,
      state: "pending",
      sid: session.payload.sid,
      qrCodeSvg: encodeQR(session.qrText, "svg", { ecc: "low", border: 4 }),
      remainingMs: session.expiresAt - Date.now(),
    })
  })

  // The page that shows the QR code waits on this request.
  app.post("/fernkey/result", async (request, reply) => {
    return { state: await completeSignIn(site, reply, completionSchema.parse(request.body)) }
  })

  app.post("/fernkey/passkey", async (request, reply) => {
    const { account } = signInOptionsSchema.parse(request.body)
    const options: SignInOptions = { method: "linkedAccount", account }
    const session = await startSignIn(site, reply, options)
    if (session?.signInUrl) return reply.redirect(session.signInUrl, 303)
    return sendPage(reply.code(503), "fernkey", { ...options, state: "unavailable" })
  })

  app.get(RETURN_PATH, async (request, reply) => {
    const completion = { ...completionSchema.parse(request.query), isCodeRequired: true }
    const state = await completeSignIn(site, reply, completion)
    if (state === "approved") return reply.redirect("/account")
    return sendPage(reply, "fernkey", { method: "linkedAccount", account: "", state })
  })
}

/** Returns null when the relay cannot create a session. */
async function startSignIn(
  site: SiteContext,
  reply: FastifyReply,
  { method, account }: SignInOptions
): Promise<ApproveSession | null> {
  if (!site.relay) return null
  try {
    const session = await createApproveSession({
      ...site.relay,
      origin: site.origin,
      authMethod: method,
      acct: account || undefined,
      userAgent: reply.request.headers["user-agent"],
    })
    site.sessions.getSession(reply).approveSessions.set(session.payload.sid, session)
    return session
  } catch (error) {
    reply.log.warn(error, "The relay did not create a session")
    return null
  }
}

async function completeSignIn(
  site: SiteContext,
  reply: FastifyReply,
  { sid, code, isCodeRequired }: Completion
): Promise<SignInState> {
  // Only the browser that started a session can finish it. A forwarded link signs nobody in.
  const { approveSessions } = site.sessions.getSession(reply)
  const session = approveSessions.get(sid)
  if (!session) return "expired"
  approveSessions.delete(sid)

  const connection = new AbortController()
  reply.raw.once("close", () => connection.abort())
  const waitOptions = { code, signal: connection.signal }
  const outcome = await waitForApproval(session, waitOptions).catch(() => null)
  if (outcome === null) return "rejected"
  if (outcome.state !== "approved") return outcome.state
  if (isCodeRequired && !code) return "rejected"

  const account = await verifyCredential(site, outcome.credential)
  if (!account) return "rejected"
  const { acct = account.username } = session.payload
  if (acct.toLowerCase() !== account.username.toLowerCase()) return "rejected"

  const methodLabel = METHOD_LABELS[outcome.credential.type]
  site.sessions.replaceSession(reply, { account, methodLabel })
  return "approved"
}

async function verifyCredential(
  site: SiteContext,
  credential: SignInCredential
): Promise<Account | null> {
  switch (credential.type) {
    case "password":
      return site.accounts.verifyPassword(credential.username, credential.password)
    case "passkey":
      return verifyPasskey(site, credential.assertion, credential.expectedChallenge)
    case "linkedAccount":
      return site.accounts.findOrCreateLinked(credential)
  }
}
