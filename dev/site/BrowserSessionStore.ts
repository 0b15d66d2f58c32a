import { randomUUID } from "node:crypto"
import type { CookieSerializeOptions } from "@fastify/cookie"
import type { FastifyReply } from "fastify"

import type { ApproveSession } from "@server/requester/approveSession"

import type { Account } from "./AccountStore"

const COOKIE_NAME = "session"

// The preview shows this site in a cross-site frame, which receives only such a cookie. Chromium
// and Firefox accept `Secure` from *.localhost. A site that is never framed uses `SameSite=Lax`.
const COOKIE_OPTIONS: CookieSerializeOptions = {
  path: "/",
  httpOnly: true,
  secure: true,
  sameSite: "none",
  partitioned: true,
}

export interface SignedInUser {
  account: Account
  /** For example "Passkey". */
  methodLabel: string
}

export interface BrowserSession {
  user: SignedInUser | null
  webAuthnChallenge: string | null
  /** The relay sessions that this browser started, by `sid`. */
  approveSessions: Map<string, ApproveSession>
}

export class BrowserSessionStore {
  private readonly sessions = new Map<string, BrowserSession>()

  /** Returns the session of the request's cookie, or starts an anonymous one. */
  getSession(reply: FastifyReply): BrowserSession {
    return this.sessions.get(getSessionId(reply)) ?? this.replaceSession(reply, null)
  }

  /** Signs in or out under a new session id, which prevents session fixation. */
  replaceSession(reply: FastifyReply, user: SignedInUser | null): BrowserSession {
    this.sessions.delete(getSessionId(reply))
    const sessionId = randomUUID()
    const session: BrowserSession = { user, webAuthnChallenge: null, approveSessions: new Map() }
    this.sessions.set(sessionId, session)
    reply.setCookie(COOKIE_NAME, sessionId, COOKIE_OPTIONS)
    return session
  }
}

function getSessionId(reply: FastifyReply): string {
  return reply.request.cookies[COOKIE_NAME] ?? ""
}
