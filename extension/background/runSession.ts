import { SESSION_LIFETIME_SECONDS } from "@core/crossDevice/protocol"
import { RequesterError } from "@server/requester/RequesterError"
import { createSendSession, waitForLogin } from "@server/requester/sendSession"

import type { SessionOutcome } from "../sessionState"
import { getOrCreateBrowserId } from "./browserId"
import { fillLoginSteps, hasLoginField, type SessionContext } from "./fillLoginSteps"
import { inspectTab } from "./pageScripting"

async function requestAndFillLogin(context: SessionContext): Promise<SessionOutcome> {
  const { target, signal, onStateChange } = context
  const page = await inspectTab(target)
  if (!page) return "unsupportedPage"
  if (!hasLoginField(page)) return "noLoginForm"

  const relayUrl = import.meta.env.RELAY_URL
  const session = await createSendSession({ relayUrl, origin: target.origin, signal })
  const qrText = `${session.qrText}#${await getOrCreateBrowserId()}`
  const countdown = { expiresAt: session.expiresAt, totalSeconds: SESSION_LIFETIME_SECONDS }
  const reportWaiting = (isConnected: boolean): void =>
    onStateChange({ kind: "waiting", qrText, countdown, isConnected, isSecurePage: page.isSecure })
  reportWaiting(true)

  const result = await waitForLogin(session, { signal, onPoll: reportWaiting })
  return result.state === "delivered" ? fillLoginSteps(result.login, context) : result.state
}

/** Runs one session, from the check for a login form to the fill. */
export async function runSession(context: SessionContext): Promise<SessionOutcome> {
  try {
    return await requestAndFillLogin(context)
  } catch (error) {
    if (context.signal.aborted) return "pageChanged"
    const code = error instanceof RequesterError ? error.code : null
    if (code === "unreachable" || code === "unavailable") return "noConnection"
    if (code === "rateLimited") return "rateLimited"
    // The relay refuses an origin that the phone cannot match, such as a host with a trailing dot.
    if (code === "invalidRequest") return "unsupportedPage"
    // The error's cause is left out, since a parse error can quote the decrypted text.
    console.error(`The session failed: ${String(error)}`)
    return "failed"
  }
}
