// The browser extension's side of "Send to browser".

import { type DeliveredLogin, deliveredLoginSchema } from "@core/crossDevice/protocol"

import { createSession, type RequesterSession } from "./createSession"
import { decryptResponse } from "./decryptResponse"
import { waitForResult, type WaitOptions } from "./waitForResult"

export interface SendSessionOptions {
  relayUrl: string
  /** The origin of the page to fill. */
  origin: string
  signal?: AbortSignal
}

export type SendOutcome =
  { state: "delivered"; login: DeliveredLogin } | { state: "denied" } | { state: "expired" }

export function createSendSession(options: SendSessionOptions): Promise<RequesterSession> {
  const { relayUrl, origin, signal } = options
  return createSession({ relayUrl }, { kind: "send", origin }, signal)
}

export async function waitForLogin(
  session: RequesterSession,
  options: WaitOptions = {}
): Promise<SendOutcome> {
  const result = await waitForResult(session, options)
  if (result === null) return { state: "expired" }
  if (result.state === "denied") return { state: "denied" }
  const login = await decryptResponse(session, result.jwe, deliveredLoginSchema)
  return { state: "delivered", login }
}
