import { type SessionResult, sessionResultSchema } from "@core/crossDevice/relayApi"

import { callRelay } from "./callRelay"
import type { RequesterSession } from "./createSession"
import { RequesterError, type RequesterErrorCode } from "./RequesterError"

// A browser stops an extension's background worker when a request takes 30 s.
const POLL_DURATION_SECONDS = 20
const POLL_TIMEOUT_MS = 25_000
const RETRY_DELAY_MS = 1000
const TRANSIENT_ERROR_CODES: RequesterErrorCode[] = ["unreachable", "unavailable", "rateLimited"]

export interface WaitOptions {
  /** The one-time code that the relay's sign-in page added to the site's return URL. */
  code?: string
  /** Called after each poll that ends without an outcome. */
  onPoll?: (isConnected: boolean) => void
  signal?: AbortSignal
}

/** Long-polls, retrying transient failures. Returns null when the session expires unanswered. */
export async function waitForResult(
  session: RequesterSession,
  { code, onPoll, signal }: WaitOptions
): Promise<SessionResult | null> {
  let isConnected = true
  do {
    // After a failure the relay answers at once, so that `onPoll` reports the recovery promptly.
    const query = new URLSearchParams({ wait: String(isConnected ? POLL_DURATION_SECONDS : 0) })
    if (code) query.set("code", code)
    try {
      const result = await callRelay(session.connection, {
        path: `/sessions/${session.payload.sid}/result?${query.toString()}`,
        bearerToken: session.requesterToken,
        responseSchema: sessionResultSchema,
        timeoutMs: POLL_TIMEOUT_MS,
        signal,
      })
      if (result.state !== "pending") return result
      isConnected = true
    } catch (error) {
      if (!(error instanceof RequesterError)) throw error
      if (error.code === "expired") return null
      if (!TRANSIENT_ERROR_CODES.includes(error.code)) throw error
      isConnected = false
    }
    onPoll?.(isConnected)
    if (!isConnected) await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS))
  } while (Date.now() < session.expiresAt)
  return null
}
