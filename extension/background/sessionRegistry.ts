import { type Browser, browser } from "wxt/browser"

import { TabSession } from "./TabSession"

const sessionByTabId = new Map<number, TabSession>()

async function getTabOrigin(tabId: number): Promise<string | null> {
  const { url = "" } = await browser.tabs.get(tabId)
  return /^https?:/.test(url) ? new URL(url).origin : null
}

export function abortTabSession(tabId: number): void {
  sessionByTabId.get(tabId)?.abort()
  sessionByTabId.delete(tabId)
}

/** Attaches a popup to the active session of its tab and origin, or else to a new session. */
export async function connectPopup(port: Browser.runtime.Port): Promise<void> {
  // A script injected into a web page can open a port too, and must never receive a code.
  if (port.sender?.origin !== location.origin) return port.disconnect()

  let isConnected = true
  port.onDisconnect.addListener(() => (isConnected = false))
  const tabId = Number(port.name)
  const origin = await getTabOrigin(tabId)
  if (!isConnected) return

  let session = sessionByTabId.get(tabId)
  if (!session?.isActive || session.origin !== origin) {
    abortTabSession(tabId)
    session = new TabSession(tabId, origin)
    sessionByTabId.set(tabId, session)
    void session.run()
  }
  session.attachPopup(port)
}
