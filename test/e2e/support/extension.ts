import { mkdtempSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import {
  type Browser,
  type BrowserContext,
  type CDPSession,
  chromium,
  expect,
  type Page,
  type Route,
  test as baseTest,
  type Worker,
} from "@playwright/test"

import type { RelayErrorCode } from "@core/crossDevice/relayApi"
import { buildExtension } from "@dev/buildExtension"

export const BANK_URL = "https://bank.example/"

export const LOGIN_FORM = `
  <form action="/submitted">
    <label>Username <input name="user"></label>
    <label>Password <input name="secret" type="password"></label>
    <button>Sign in</button>
  </form>`

export const USERNAME_STEP = `
  <form action="/password"><label>Email <input type="email"></label><button>Next</button></form>`

/** A desktop Chromium with the built extension. */
interface DesktopBrowser {
  context: BrowserContext
  worker: Worker
  session: CDPSession
  debuggingUrl: string
}

/** One test's tab. The extension keeps a session for each tab, and ends it when the tab closes. */
export class DesktopTab {
  private readonly popupConnections = new Map<Page, Browser>()

  constructor(
    readonly browser: DesktopBrowser,
    readonly tab: Page
  ) {}

  async servePage(url: string, html: string) {
    const body = `<!doctype html><meta charset="utf-8">${html}`
    await this.browser.context.route(`${url}*`, (route) =>
      route.fulfill({ contentType: "text/html", body })
    )
  }

  async openPage(html: string, url = BANK_URL) {
    await this.servePage(url, html)
    await this.tab.goto(url)
  }

  /** Intercepts the extension's next call to the relay whose path matches `pathGlob`. */
  async interceptRelayCall(pathGlob: string, handler: (route: Route) => unknown) {
    await this.browser.context.route(process.env.RELAY_URL + pathGlob, handler, { times: 1 })
  }

  async refuseRelayCall(pathGlob: string, status: number, code: RelayErrorCode) {
    const response = { status, json: { code, message: code } }
    await this.interceptRelayCall(pathGlob, (route) => route.fulfill(response))
  }

  /** Presses the toolbar button, which grants activeTab, and returns the real popup. */
  async openPopup() {
    const { worker, session, debuggingUrl } = this.browser
    const tabs = await this.getTargets("tab")
    const { targetId } = tabs.find(({ url }) => url === this.tab.url())
    await session.send("Extensions.triggerAction", { id: new URL(worker.url()).host, targetId })
    await this.waitForPopupCount(1)

    // Playwright lists a popup only on a connection that is made after the popup opened.
    const connection = await chromium.connectOverCDP(debuggingUrl)
    const [context] = connection.contexts()
    const popup = context.pages().find((page) => isPopupUrl(page.url()))
    this.popupConnections.set(popup, connection)
    return popup
  }

  async closePopup(popup: Page) {
    await popup.close()
    await this.popupConnections.get(popup).close()
    this.popupConnections.delete(popup)
    await this.waitForPopupCount(0)
  }

  async close() {
    for (const popup of this.popupConnections.keys()) await this.closePopup(popup)
    await this.tab.close()
    await this.browser.context.unrouteAll({ behavior: "ignoreErrors" })
  }

  private async waitForPopupCount(expectedCount: number) {
    const listPopups = async () =>
      (await this.getTargets("page")).filter(({ url }) => isPopupUrl(url))
    await expect.poll(listPopups, { intervals: [25] }).toHaveLength(expectedCount)
  }

  private async getTargets(type: "tab" | "page") {
    const { session } = this.browser
    return (await session.send("Target.getTargets", { filter: [{ type }] })).targetInfos
  }
}

function isPopupUrl(url: string) {
  return url.endsWith("/popup.html")
}

export async function expectHeading(popup: Page, name: string) {
  await expect(popup.getByRole("heading", { level: 2 })).toHaveText(name)
}

export const test = baseTest.extend<{ desktop: DesktopTab }, { desktopBrowser: DesktopBrowser }>({
  // Launching takes longer than a test, so the tests of one worker share the browser.
  desktopBrowser: [
    async ({ launchOptions }, use, { project }) => {
      const directory = mkdtempSync(join(tmpdir(), "fernkey-extension-"))
      const profileDirectory = join(directory, "profile")
      const extensionDirectory = await buildExtension({
        relayUrl: process.env.RELAY_URL,
        outputDirectory: directory,
      })
      const context = await chromium.launchPersistentContext(profileDirectory, {
        ...launchOptions,
        viewport: { width: 1280, height: 800 },
        args: [
          ...launchOptions.args,
          `--disable-extensions-except=${extensionDirectory}`,
          `--load-extension=${extensionDirectory}`,
          "--remote-debugging-port=0",
          // The popup follows the screen, not the tab's emulated viewport.
          `--screen-info={2560x1600 devicePixelRatio=${project.use.deviceScaleFactor ?? 1}}`,
        ],
      })
      const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent("serviceworker"))
      const session = await context.browser().newBrowserCDPSession()
      const port = parseInt(readFileSync(join(profileDirectory, "DevToolsActivePort"), "utf8"))

      await use({ context, worker, session, debuggingUrl: `http://127.0.0.1:${port}` })
      await context.close()
      rmSync(directory, { recursive: true, maxRetries: 3 })
    },
    { scope: "worker" },
  ],

  desktop: async ({ desktopBrowser }, use) => {
    const desktop = new DesktopTab(desktopBrowser, await desktopBrowser.context.newPage())
    await use(desktop)
    await desktop.close()
  },
})
