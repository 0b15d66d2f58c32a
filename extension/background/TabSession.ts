import { type Browser, browser } from "wxt/browser"

import { DISCARD_PASSWORD_MESSAGE, type SessionState, type SessionUpdate } from "../sessionState"
import { runSession } from "./runSession"

// A browser stops the background worker 30 s after its last call to an extension API.
const KEEP_ALIVE_INTERVAL_MS = 20_000

/** The session of one tab. It runs in the background worker, with or without a popup. */
export class TabSession {
  private state: SessionState = { kind: "loading" }
  private readonly ports = new Set<Browser.runtime.Port>()
  private readonly abortController = new AbortController()

  constructor(
    private readonly tabId: number,
    readonly origin: string | null
  ) {}

  get isActive(): boolean {
    return this.state.kind !== "ended"
  }

  async run(): Promise<void> {
    if (this.origin === null) return this.setState({ kind: "ended", outcome: "unsupportedPage" })

    const keepAliveTimer = setInterval(
      () => void browser.runtime.getPlatformInfo(),
      KEEP_ALIVE_INTERVAL_MS
    )
    const outcome = await runSession({
      target: { tabId: this.tabId, origin: this.origin },
      signal: this.abortController.signal,
      onStateChange: (state) => this.setState(state),
    })
    clearInterval(keepAliveTimer)
    this.setState({ kind: "ended", outcome })
  }

  abort(): void {
    this.abortController.abort()
  }

  attachPopup(port: Browser.runtime.Port): void {
    this.ports.add(port)
    port.onDisconnect.addListener(() => this.ports.delete(port))
    port.onMessage.addListener((message) => {
      if (message === DISCARD_PASSWORD_MESSAGE) this.abort()
    })
    this.postUpdate(port)
  }

  private setState(state: SessionState): void {
    this.state = state
    for (const port of this.ports) this.postUpdate(port)
  }

  private postUpdate(port: Browser.runtime.Port): void {
    port.postMessage({ origin: this.origin, state: this.state } satisfies SessionUpdate)
  }
}
