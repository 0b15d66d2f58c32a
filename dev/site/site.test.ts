import { Resvg } from "@resvg/resvg-js"
import decodeQR from "qr/decode.js"
import { beforeAll, describe, expect, it } from "vitest"

import { findFreePort } from "@dev/findFreePort"
import { registerLocalSite } from "@dev/relay/localRelay"
import { SHOP_ACCOUNT } from "@dev/sampleVault/sampleData"
import { buildLogin } from "@test/builders"
import { readRequest } from "@test/relay/phoneSteps"
import { acceptQrCode, linkNewAccount, postJson, signInOnPage } from "@test/relay/relayCalls"
import { setUpRelay } from "@test/relay/setUpRelay"

import { getSiteUrls, startSite } from "./startSite"

const relay = setUpRelay()
let port

beforeAll(async () => {
  port = await findFreePort()
  const apiKey = await registerLocalSite(relay.databaseUrl, getSiteUrls(port))
  return (await startSite({ port, relay: { relayUrl: relay.url, apiKey } })).close
})

/** An HTTP client that keeps the site's cookie and follows no redirect. */
class Browser {
  cookie = ""

  async sendRequest(
    path: string,
    fields?: Record<string, string>,
    origin = getSiteUrls(port).origin
  ) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      ...(fields && { method: "POST", body: new URLSearchParams(fields) }),
      headers: { cookie: this.cookie, origin },
      redirect: "manual",
    })
    this.cookie = response.headers.getSetCookie().at(-1)?.split(";")[0] ?? this.cookie
    return response
  }

  async isSignedIn() {
    return (await this.sendRequest("/account")).ok
  }

  async readQrCode(query = "") {
    const html = await (await this.sendRequest(`/fernkey?${query}`)).text()
    const [, svg] = /QR code">(<svg.*?<\/svg>)/s.exec(html)
    const options = {
      background: "white",
      fitTo: { mode: "zoom", value: 4 },
      font: { loadSystemFonts: false },
    }
    const { width, height, pixels } = new Resvg(svg, options).render()
    return decodeQR({ width, height, data: pixels })
  }

  async waitForState(qrText: string) {
    const response = await this.sendRequest("/fernkey/result", {
      sid: readRequest(qrText).sessionId,
    })
    return (await response.json()).state
  }
}

function approveWithLogin(qrText: string, login = SHOP_ACCOUNT) {
  return acceptQrCode(relay, qrText, {
    items: [buildLogin({ ...login, websites: ["shop.localhost"] })],
  })
}

describe("password sign-in", () => {
  it.each([
    { password: SHOP_ACCOUNT.password, isSignedIn: true },
    { password: "wrong", isSignedIn: false },
  ])("with $password leaves isSignedIn $isSignedIn", async ({ password, isSignedIn }) => {
    const browser = new Browser()

    await browser.sendRequest("/", { ...SHOP_ACCOUNT, password })

    expect(await browser.isSignedIn()).toBe(isSignedIn)
  })

  it("refuses a form that another origin posts", async () => {
    const response = await new Browser().sendRequest("/", SHOP_ACCOUNT, "https://other.example")

    expect(response.status).toBe(403)
  })

  it("escapes the username that it shows", async () => {
    const response = await new Browser().sendRequest("/two-step/password?username=<b>")

    expect(await response.text()).toContain("<strong>&lt;b&gt;</strong>")
  })

  it("refuses to sign up an existing email", async () => {
    const account = { username: SHOP_ACCOUNT.username.toUpperCase(), password: "another password" }

    expect((await new Browser().sendRequest("/sign-up", account)).status).toBe(409)
  })
})

describe("sign-in by QR code", () => {
  it("signs in the browser that showed the code", async () => {
    const browser = new Browser()
    const qrText = await browser.readQrCode()
    await approveWithLogin(qrText)

    await browser.waitForState(qrText)

    expect(await browser.isSignedIn()).toBe(true)
  })

  it("does not sign in another browser that saw the code", async () => {
    const qrText = await new Browser().readQrCode()
    await approveWithLogin(qrText)

    expect(await new Browser().waitForState(qrText)).toBe("expired")
  })

  it("rejects an outdated password", async () => {
    const browser = new Browser()
    const qrText = await browser.readQrCode()
    await approveWithLogin(qrText, { ...SHOP_ACCOUNT, password: "outdated" })

    expect(await browser.waitForState(qrText)).toBe("rejected")
  })

  it("rejects an account other than the requested one", async () => {
    const browser = new Browser()
    const qrText = await browser.readQrCode("account=bob@mail.example")
    await approveWithLogin(qrText)

    expect(await browser.waitForState(qrText)).toBe("rejected")
  })

  it("reports a denial", async () => {
    const browser = new Browser()
    const qrText = await browser.readQrCode()
    await postJson(relay, `/sessions/${readRequest(qrText).sessionId}/deny`)

    expect(await browser.waitForState(qrText)).toBe("denied")
  })
})

describe("sign-in on the relay's page", () => {
  async function getReturnPath(browser: Browser) {
    const { headers } = await browser.sendRequest("/fernkey/passkey", { account: "" })
    const sid = headers.get("Location").split("/").at(-1)
    const { pathname, search } = await signInOnPage(relay, sid, await linkNewAccount(relay))
    return pathname + search
  }

  it("redeems the code for the browser that started the session", async () => {
    const browser = new Browser()

    await browser.sendRequest(await getReturnPath(browser))

    expect(await browser.isSignedIn()).toBe(true)
  })

  it("does not accept a QR code approval at the return URL", async () => {
    const browser = new Browser()
    const qrText = await browser.readQrCode("method=linkedAccount")
    await acceptQrCode(relay, qrText, { linkedAccount: await linkNewAccount(relay) })

    await browser.sendRequest(`/fernkey/return?sid=${readRequest(qrText).sessionId}`)

    expect(await browser.isSignedIn()).toBe(false)
  })

  it("does not redeem the code for another browser", async () => {
    const otherBrowser = new Browser()

    await otherBrowser.sendRequest(await getReturnPath(new Browser()))

    expect(await otherBrowser.isSignedIn()).toBe(false)
  })
})
