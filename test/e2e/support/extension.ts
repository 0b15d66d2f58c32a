import { mkdtempSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import {
  type BrowserContext,
  chromium,
  expect,
  type Page,
  type Route,
  test as baseTest,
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

/** A desktop Chromium with the built extension and one tab. */
export class DesktopBrowser {
  constructor(
    readonly context: BrowserContext,
    readonly tab: Page,
    private readonly profileDirectory: string
  ) {}

  async servePage(url: string, html: string) {
    const body = `<!doctype html><meta charset="utf-8">${html}`
    await this.context.route(`${url}*`, (route) =>
      route.fulfill({ contentType: "text/html", body })
    )
  }

  async openPage(html: string, url = BANK_URL) {
    await this.servePage(url, html)
    await this.tab.goto(url)
  }

  /** Intercepts the extension's next call to the relay whose path matches `pathGlob`. */
  async interceptRelayCall(pathGlob: string, handler: (route: Route) => unknown) {
    await this.context.route(process.env.RELAY_URL + pathGlob, handler, { times: 1 })
  }

  async refuseRelayCall(pathGlob: string, status: number, code: RelayErrorCode) {
    const response = { status, json: { code, message: code } }
    await this.interceptRelayCall(pathGlob, (route) => route.fulfill(response))
  }

  async getWorker() {
    return this.context.serviceWorkers()[0] ?? (await this.context.waitForEvent("serviceworker"))
  }

  /** Presses the toolbar button, which grants activeTab, and returns the real popup. */
  async openPopup() {
    const extensionId = new URL((await this.getWorker()).url()).host
    const tabs = await this.getTargets("tab")
    const { targetId } = tabs.find(({ url }) => url === this.tab.url())
    const session = await this.context.browser().newBrowserCDPSession()
    await session.send("Extensions.triggerAction", { id: extensionId, targetId })
    await expect.poll(() => this.isPopupOpen()).toBe(true)

    // Playwright lists a popup only on a connection that is made after the popup opened.
    const [port] = readFileSync(join(this.profileDirectory, "DevToolsActivePort"), "utf8").split(
      "\n"
    )
    const connection = await chromium.connectOverCDP(`http://127.0.0.1:${port}`)
    return connection
      .contexts()[0]
      .pages()
      .find((page) => isPopupUrl(page.url()))
  }

  async closePopup(popup: Page) {
    await popup.close()
    await expect.poll(() => this.isPopupOpen()).toBe(false)
  }

  private async isPopupOpen() {
    return (await this.getTargets("page")).some(({ url }) => isPopupUrl(url))
  }

  private async getTargets(type: "tab" | "page") {
    const session = await this.context.browser().newBrowserCDPSession()
    return (await session.send("Target.getTargets", { filter: [{ type }] })).targetInfos
  }
}

function isPopupUrl(url: string) {
  return url.endsWith("/popup.html")
}

export async function expectHeading(popup: Page, name: string) {
  await expect(popup.getByRole("heading", { level: 2 })).toHaveText(name)
}

export const test = baseTest.extend<{ desktop: DesktopBrowser }, { extensionDirectory: string }>({
  extensionDirectory: [
    async ({ browserName }, use) => {
      const outputDirectory = mkdtempSync(join(tmpdir(), `fernkey-extension-${browserName}-`))
      await use(await buildExtension({ relayUrl: process.env.RELAY_URL, outputDirectory }))
      rmSync(outputDirectory, { recursive: true })
    },
    { scope: "worker" },
  ],

  desktop: async ({ extensionDirectory, launchOptions, deviceScaleFactor }, use) => {
    const profileDirectory = mkdtempSync(join(tmpdir(), "fernkey-profile-"))
    const context = await chromium.launchPersistentContext(profileDirectory, {
      ...launchOptions,
      viewport: { width: 1280, height: 800 },
      args: [
        ...launchOptions.args,
        `--disable-extensions-except=${extensionDirectory}`,
        `--load-extension=${extensionDirectory}`,
        "--remote-debugging-port=0",
        // The popup follows the screen, not the tab's emulated viewport.
        `--screen-info={2560x1600 devicePixelRatio=${deviceScaleFactor ?? 1}}`,
      ],
    })
    await use(new DesktopBrowser(context, context.pages()[0], profileDirectory))
    await context.close()
    rmSync(profileDirectory, { recursive: true, maxRetries: 3 })
  },
})
