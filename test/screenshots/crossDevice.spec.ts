import type { Page } from "@playwright/test"

import { buildLogin, buildPasskey, buildTotp } from "@test/builders"
import { openVault, pressButton, setDevice } from "@test/e2e/support/phone"
import { openScanner, scanText } from "@test/e2e/support/scanner"
import { InMemoryRelay } from "@test/relay/InMemoryRelay"
import { linkAccount } from "@test/relay/phoneSteps"
import { type RequestFields, signRequestCode } from "@test/relay/signRequestCode"

import { captureScreen, test } from "./captureScreen"
import {
  stubPendingSession,
  stubRelayError,
  stubRelayResponse,
  stubRelayTimeout,
} from "./stubRelay"

const LONG_ORIGIN = "https://secure-sign-in.customer-accounts.eu-central.xn--bcher-kva.example:8443"
const LONG_USERNAME = "annabelle.rivera-montgomery@international-subsidiary.example"
const websites = ["xn--bcher-kva.example"]

const items = [
  buildPasskey(),
  buildLogin({ title: "GitHub", username: "ann-dev", websites: ["github.com"], totp: buildTotp() }),
  buildLogin({ title: "GitHub (work)", username: "arivera", websites: ["github.com"] }),
  buildLogin({
    title: "City Bank",
    username: "40218873",
    websites: ["bank.example"],
    totp: buildTotp(),
  }),
  buildLogin({
    title: "The international bookshop’s wholesale account",
    username: LONG_USERNAME,
    websites,
  }),
  buildLogin({ title: "Книжный магазин", username: "山田花子", websites }),
]

test.beforeEach(async ({ page }) => {
  const linkedAccount = await linkAccount(new InMemoryRelay().client, "ann.rivera")
  await openVault(page, { items, linkedAccount })
  await stubPendingSession(page)
})

async function scanRequest(page: Page, fields: RequestFields = {}, suffix = "") {
  await openScanner(page)
  await scanText(page, signRequestCode(fields).code + suffix)
}

async function captureState(page: Page, heading: string, name: string) {
  await page.getByRole("heading", { name: heading }).waitFor()
  await captureScreen(page, `cross-device-${name}`)
}

async function captureAndClose(page: Page, heading: string, name: string) {
  await captureState(page, heading, name)
  await pressButton(page, "Close")
}

test("approve sign-in", async ({ page }) => {
  await scanRequest(page)
  await captureState(page, "Approve sign-in", "approve")
  await pressButton(page, "Deny")
  await captureAndClose(page, "Request denied", "denied")

  await scanRequest(page, { origin: "https://github.com" })
  await captureState(page, "Approve sign-in", "approve-choice")
  await pressButton(page, "Approve")
  await captureAndClose(page, "Sign-in approved", "approved")

  await scanRequest(page, { authMethod: "linkedAccount" })
  await captureState(page, "Approve sign-in", "approve-linked-account")
  await stubRelayError(page, "unauthorized")
  await pressButton(page, "Approve")
  await captureAndClose(page, "no longer linked", "account-unlinked")
  await stubPendingSession(page)

  await scanRequest(page, { origin: LONG_ORIGIN, acct: LONG_USERNAME })
  await captureAndClose(page, "Approve sign-in", "approve-long")

  await scanRequest(page, { origin: "http://bank.example" })
  await captureState(page, "Approve sign-in", "approve-insecure")
  await pressButton(page, "Approve")
  await captureState(page, "This site is not secure", "approve-insecure-sheet")
})

test("send to browser", async ({ page }) => {
  await scanRequest(page, { kind: "send", origin: LONG_ORIGIN })
  await captureAndClose(page, "Send to browser", "send-long")

  await scanRequest(page, { kind: "send", origin: "https://bank-example.test" })
  await captureAndClose(page, "No matching account", "send-no-match")

  await scanRequest(page, { kind: "send", origin: "https://github.com" }, "#laptop")
  await captureState(page, "Send to browser", "send-new-browser")
  await page.getByRole("radio", { name: "arivera" }).click()
  await pressButton(page, "Send")
  await captureState(page, "Vault", "sent")
  await page.getByText("Sent", { exact: true }).waitFor({ state: "hidden" })

  await scanRequest(page, { kind: "send", origin: "https://bank.example" }, "#laptop")
  await captureState(page, "Send to browser", "send")
  await pressButton(page, "Send")
  await captureState(page, "Vault", "sent-with-code")
})

test("refusals", async ({ page }) => {
  await scanRequest(page, { acct: "bob" })
  await captureAndClose(page, "does not match", "mismatch")

  await scanRequest(page, { origin: "https://shop-example.test" })
  await captureAndClose(page, "No matching account", "no-account")

  await scanRequest(page, {}, "AA")
  await captureAndClose(page, "Invalid signature", "invalid-signature")

  await scanRequest(page, { v: 2 })
  await captureAndClose(page, "Not a supported code", "unsupported")

  await scanRequest(page, { exp: 0 })
  await captureAndClose(page, "expired", "expired")

  await stubRelayResponse(page, { state: "approved", requesterLabel: null })
  await scanRequest(page)
  await captureAndClose(page, "Already used", "already-used")

  await stubRelayError(page, "invalidRequest")
  await scanRequest(page)
  await captureState(page, "not accepted", "not-accepted")
})

test("network failures", async ({ page }) => {
  await setDevice(page, { isOffline: true })
  await scanRequest(page)
  await captureState(page, "No connection", "offline")
  await setDevice(page, { isOffline: false })

  await stubRelayError(page, "unavailable")
  await pressButton(page, "Try again")
  await captureState(page, "unavailable", "unavailable")

  await stubRelayError(page, "rateLimited")
  await pressButton(page, "Try again")
  await captureState(page, "Too many attempts", "rate-limited")

  await stubRelayTimeout(page)
  await pressButton(page, "Try again")
  await captureAndClose(page, "Checking", "checking")

  await stubPendingSession(page)
  await scanRequest(page)
  await page.getByRole("heading", { name: "Approve sign-in" }).waitFor()
  await stubRelayTimeout(page)
  await pressButton(page, "Approve")
  await captureState(page, "Sending", "sending")
  await captureAndClose(page, "timed out", "timeout")

  await page.evaluate(() => void (window.fernkey.services.relay.loadRelay = () => null))
  await scanRequest(page)
  await captureState(page, "Not available", "not-configured")
})
