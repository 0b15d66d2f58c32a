import { expectHeading, LOGIN_FORM, test, USERNAME_STEP } from "@test/e2e/support/extension"
import { deliverLogin, denyRequest, scanRequest } from "@test/e2e/support/extensionCode"
import { pressButton } from "@test/e2e/support/phone"

import { captureScreen } from "./captureScreen"

const SCAN_HEADING = "Scan with Fernkey on your phone"
const RESULT_PATH = "/sessions/*/result*"

test.skip(({ viewport }) => viewport.width < 390, "The popup has one size")

async function capturePopup(popup, name: string, heading: string) {
  await popup.emulateMedia({ colorScheme: test.info().project.use.colorScheme ?? "light" })
  await expectHeading(popup, heading)
  await popup.mouse.move(0, 0)
  await captureScreen(popup, `extension-${name}`)
}

test("a code and its answers", async ({ desktop }) => {
  await desktop.openPage(LOGIN_FORM)
  const popup = await desktop.openPopup()
  const request = await scanRequest(popup)
  await capturePopup(popup, "waiting", SCAN_HEADING)

  await denyRequest(request)
  await capturePopup(popup, "denied", "Request denied")

  await pressButton(popup, "New code")
  await deliverLogin(await scanRequest(popup))
  await capturePopup(popup, "filled", "Login filled")
})

test("a two-step login", async ({ desktop }) => {
  await desktop.openPage(USERNAME_STEP)
  const popup = await desktop.openPopup()
  await deliverLogin(await scanRequest(popup))
  await capturePopup(popup, "username-filled", "Username filled")

  await pressButton(popup, "Discard password")
  await capturePopup(popup, "password-discarded", "Password discarded")
})

test("relay failures", async ({ desktop }) => {
  await desktop.openPage(LOGIN_FORM)
  await desktop.interceptRelayCall("/sessions", (route) => route.abort())
  const popup = await desktop.openPopup()
  await capturePopup(popup, "no-connection", "No connection — try again")

  await desktop.refuseRelayCall("/sessions", 429, "rateLimited")
  await pressButton(popup, "Try again")
  await capturePopup(popup, "rate-limited", "Too many codes")

  await desktop.interceptRelayCall("/sessions", (route) => route.fulfill({ json: {} }))
  await pressButton(popup, "Try again")
  await capturePopup(popup, "failed", "Something went wrong")

  await desktop.refuseRelayCall(RESULT_PATH, 410, "expired")
  await pressButton(popup, "New code")
  await capturePopup(popup, "expired", "Code expired")

  await desktop.browser.context.route(process.env.RELAY_URL + RESULT_PATH, (route) => route.abort())
  await pressButton(popup, "New code")
  await capturePopup(popup, "reconnecting", "Connection lost")
})

test("a slow relay", async ({ desktop }) => {
  await desktop.openPage(LOGIN_FORM)
  await desktop.interceptRelayCall("/sessions", () => {})
  await capturePopup(await desktop.openPopup(), "loading", SCAN_HEADING)
})

test("a long, international origin without TLS", async ({ desktop }) => {
  const url =
    "http://anmeldung.privatkunden.online-banking.sparkasse-münchen-starnberg.example:8443/"
  await desktop.openPage(LOGIN_FORM, new URL(url).href)
  const popup = await desktop.openPopup()
  const request = await scanRequest(popup)
  await capturePopup(popup, "long-origin", "This page is not encrypted")

  await desktop.tab.locator("form").evaluate((form) => form.remove())
  await deliverLogin(request)
  await capturePopup(popup, "page-changed", "The page changed")

  await pressButton(popup, "Try again")
  await capturePopup(popup, "no-login-form", "No login form here")
})

test("a page of the browser itself", async ({ desktop }) => {
  await desktop.tab.goto("chrome://version/")
  await capturePopup(await desktop.openPopup(), "unsupported-page", "This page can’t be filled")
})
