import { browser } from "wxt/browser"

import { DISCARD_PASSWORD_MESSAGE, type SessionUpdate } from "../sessionState"
import { renderPopup } from "./renderPopup"
import type { PopupActions } from "./statusContents"

/** Shows the session of the active tab. The background worker starts one when there is none. */
export async function connectToSession(): Promise<void> {
  const [tab] = await browser.tabs.query({ active: true, currentWindow: true })
  const port = browser.runtime.connect({ name: String(tab?.id) })
  const actions: PopupActions = {
    restartSession: () => {
      port.disconnect()
      void connectToSession()
    },
    discardPassword: () => port.postMessage(DISCARD_PASSWORD_MESSAGE),
    closePopup: () => window.close(),
  }

  let lastUpdate: SessionUpdate = { origin: null, state: { kind: "loading" } }
  renderPopup(lastUpdate, actions)
  port.onMessage.addListener((update: SessionUpdate) => {
    // Each poll repeats the state, and a screen reader would read every new rendering aloud.
    if (JSON.stringify(update) === JSON.stringify(lastUpdate)) return
    lastUpdate = update
    renderPopup(update, actions)
  })
  // The session's key is only in the worker's memory, so a stopped worker ends the session.
  port.onDisconnect.addListener(() => {
    if (lastUpdate.state.kind === "ended") return
    renderPopup({ ...lastUpdate, state: { kind: "ended", outcome: "failed" } }, actions)
  })
}
