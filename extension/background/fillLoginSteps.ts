import type { DeliveredLogin } from "@core/crossDevice/protocol"

import type { PageSummary } from "../page/pageApi"
import type { SessionOutcome, SessionState } from "../sessionState"
import { fillTab, inspectTab, type TabTarget } from "./pageScripting"

const PASSWORD_LIFETIME_SECONDS = 60
const POLL_INTERVAL_MS = 250

export interface SessionContext {
  target: TabTarget
  signal: AbortSignal
  onStateChange: (state: SessionState) => void
}

export function hasLoginField(page: PageSummary): boolean {
  return page.hasUsernameField || page.hasPasswordField
}

/** Resolves with false as soon as `signal` aborts, even while a blocked tab does not answer. */
function waitForPasswordField(target: TabTarget, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    async function pollTab(): Promise<void> {
      if (signal.aborted) return resolve(false)
      const page = await inspectTab(target)
      if (page?.hasPasswordField) return resolve(true)
      setTimeout(() => void pollTab(), POLL_INTERVAL_MS)
    }
    signal.addEventListener("abort", () => resolve(false))
    void pollTab()
  })
}

async function fillPasswordStep(
  login: DeliveredLogin,
  { target, signal, onStateChange }: SessionContext
): Promise<SessionOutcome> {
  const lifetimeMs = PASSWORD_LIFETIME_SECONDS * 1000
  const expiry = new AbortController()
  setTimeout(() => expiry.abort(), lifetimeMs)
  onStateChange({
    kind: "usernameFilled",
    countdown: { expiresAt: Date.now() + lifetimeMs, totalSeconds: PASSWORD_LIFETIME_SECONDS },
  })

  const hasField = await waitForPasswordField(target, AbortSignal.any([signal, expiry.signal]))
  if (!hasField) return "passwordDiscarded"
  const page = await fillTab(target, login)
  return page?.hasPasswordField ? "filled" : "pageChanged"
}

/** Fills the current page, and the next step too when this one asks for the username alone. */
export async function fillLoginSteps(
  login: DeliveredLogin,
  context: SessionContext
): Promise<SessionOutcome> {
  const page = await fillTab(context.target, login)
  if (!page || !hasLoginField(page)) return "pageChanged"
  if (page.hasPasswordField || login.password === "") return "filled"
  return fillPasswordStep(login, context)
}
