import type { Page } from "@playwright/test"

import {
  fillField,
  openDrawerEntry,
  openVault,
  pressButton,
  setDevice,
} from "@test/e2e/support/phone"
import { InMemoryRelay } from "@test/relay/InMemoryRelay"
import { linkAccount } from "@test/relay/phoneSteps"

import { captureScreen, test } from "./captureScreen"
import { stubRelayError, stubRelayResponse, stubRelayTimeout } from "./stubRelay"

function buildApproval(origin: string, hoursAgo: number, fields = {}) {
  const approvedAt = new Date(Date.now() - hoursAgo * 3_600_000).toISOString()
  const labels = { requesterLabel: "Chrome on Windows", deviceLabel: "Pixel 9" }
  return { id: origin, origin, method: "qrCode", approvedAt, ...labels, ...fields }
}

async function captureState(page: Page, text: string, name: string) {
  await page.getByText(text).first().waitFor()
  await captureScreen(page, `linked-account-${name}`)
}

async function reopenScreen(page: Page) {
  await pressButton(page, "Back")
  await openDrawerEntry(page, "Linked account")
}

test("linking an account", async ({ page }) => {
  await openVault(page, {})
  await openDrawerEntry(page, "Linked account")
  await captureState(page, "Link account", "link")

  await fillField(page, "Handle", "ann rivera")
  await pressButton(page, "Link account")
  await captureState(page, "letters or digits", "link-invalid")

  await stubRelayError(page, "handleTaken")
  await fillField(page, "Handle", "ann")
  await pressButton(page, "Link account")
  await captureState(page, "is taken", "link-taken")

  await setDevice(page, { isOffline: true })
  await pressButton(page, "Link account")
  await captureState(page, "No connection", "link-offline")

  await setDevice(page, { isOffline: false })
  await stubRelayTimeout(page)
  await pressButton(page, "Link account")
  await captureState(page, "Link account", "link-loading")
})

test("a linked account", async ({ page }) => {
  const linkedAccount = await linkAccount(new InMemoryRelay().client, "ann.rivera")
  await openVault(page, { linkedAccount })
  await stubRelayTimeout(page)
  await openDrawerEntry(page, "Linked account")
  await captureState(page, "Recent approvals", "loading")

  await setDevice(page, { isOffline: true })
  await reopenScreen(page)
  await captureState(page, "No connection", "offline")

  await setDevice(page, { isOffline: false })
  await stubRelayResponse(page, { approvals: [] })
  await pressButton(page, "Try again")
  await captureState(page, "No approvals yet", "empty")

  await stubRelayError(page, "unauthorized")
  await reopenScreen(page)
  await captureState(page, "no longer linked", "revoked")

  const approvals = [
    buildApproval("https://shop.example", 0),
    buildApproval("https://library.example", 5, {
      method: "passkey",
      requesterLabel: "Safari on macOS",
    }),
    buildApproval("https://customer-accounts.eu-central.xn--bcher-kva.example", 300),
  ]
  await stubRelayResponse(page, { approvals })
  await reopenScreen(page)
  await captureState(page, "shop.example", "approvals")

  await pressButton(page, "Unlink account")
  await captureState(page, "Unlink ann.rivera?", "unlink")
})
