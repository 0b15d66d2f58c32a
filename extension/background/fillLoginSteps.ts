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

/**
 * Polls the tab until `isReady` accepts its answer. Resolves with false at `expiresAt` or when
 * `signal` aborts, even while the tab does not answer.
 */
function waitForTab(
  { target, signal }: SessionContext,
  expiresAt: number,
  isReady: (page: PageSummary | null) => boolean = () => true
): Promise<boolean> {
  return new Promise((resolve) => {
    async function pollTab(): Promise<void> {
      const page = await inspectTab(target)
      // Timers stop while the computer sleeps, so the clock is checked too.
      if (signal.aborted || Date.now() >= expiresAt) return resolve(false)
      if (isReady(page)) return resolve(true)
      setTimeout(() => void pollTab(), POLL_INTERVAL_MS)
    }
    signal.addEventListener("abort", () => resolve(false))
    setTimeout(() => resolve(false), expiresAt - Date.now())
    void pollTab()
  })
}

async function fillPasswordStep(
  login: DeliveredLogin,
  context: SessionContext,
  expiresAt: number
): Promise<SessionOutcome> {
  const countdown = { expiresAt, totalSeconds: PASSWORD_LIFETIME_SECONDS }
  context.onStateChange({ kind: "usernameFilled", countdown })

  const hasField = await waitForTab(context, expiresAt, (page) => page?.hasPasswordField === true)
  if (!hasField) return "passwordDiscarded"
  const page = await fillTab(context.target, login)
  return page?.hasPasswordField ? "filled" : "pageChanged"
}

/** Fills the current page, and the next step too when this one asks for the username alone. */
export async function fillLoginSteps(
  login: DeliveredLogin,
  context: SessionContext
): Promise<SessionOutcome> {
  const expiresAt = Date.now() + PASSWORD_LIFETIME_SECONDS * 1000
  // A frozen tab, or one that shows an alert, would queue the fill for the computer's next user.
  const isResponding = await waitForTab(context, expiresAt)
  if (!isResponding) return "passwordDiscarded"

  const page = await fillTab(context.target, login)
  if (!page || !hasLoginField(page)) return "pageChanged"
  if (page.hasPasswordField || login.password === "") return "filled"
  return fillPasswordStep(login, context, expiresAt)
}
