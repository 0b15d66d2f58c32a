import type { Page } from "@playwright/test"

import type { CredentialRequest } from "@core/provider/CredentialRequest"
import { CHROME } from "@dev/services/FakeCredentialRequests"
import { buildLogin, buildPasskey, buildTotp } from "@test/builders"
import {
  getCredentialSheet,
  openBrowser,
  openCredentialSheet,
  pressSheetButton,
} from "@test/e2e/support/browser"
import {
  fillField,
  openDrawerEntry,
  openFreshInstall,
  openVault,
  pressButton,
  setDevice,
} from "@test/e2e/support/phone"
import {
  APP_CALLER,
  buildCreatePasskeyRequest,
  buildFillRequest,
  buildGetPasskeyRequest,
  buildNewPasswordRequest,
  buildSaveRequest,
  buildShopLogin,
  buildSignInFields,
  buildWebCaller,
  IOS_CALLER,
  IOS_CEREMONY,
  SHOP_APP,
  SHOP_PACKAGE,
} from "@test/provider/requests"

import { captureScreen, test } from "./captureScreen"

const LONG_HOST = "accounts.shop.example.secure-customer-verification-portal.xn--bcher-kva.example"
const LONG_TITLE = "The family’s shared account for the neighbourhood library and its reading club"
const YESTERDAY = new Date(Date.now() - 25 * 3_600_000).toISOString()

const items = [
  buildShopLogin({ totp: buildTotp() }),
  buildShopLogin({ id: "work", title: "Shop (work)", username: "orders@work.example" }),
  buildShopLogin({ id: "local", title: "Example shop", websites: ["shop.localhost"] }),
  buildPasskey({ credentialId: "AAAA", userHandle: "dXNlci0y", lastUsedAt: YESTERDAY }),
  buildPasskey({ rpId: "bank.example", backupEligible: false }),
  buildPasskey({ id: "imported", rpId: "mail.example", signCount: 41 }),
  buildLogin({ title: "GitHub", websites: ["github.com"] }),
  buildLogin({ title: "東京メトロ", username: "はなこ", websites: ["metro.example"] }),
  buildLogin({ id: "long", title: LONG_TITLE, username: `ann@${LONG_HOST}` }),
]

async function captureSheet(page: Page, name: string, request: CredentialRequest) {
  await openCredentialSheet(page, request)
  await captureScreen(page, `provider-${name}`)
}

test("fill sheets", async ({ page }) => {
  await openVault(page, { items })
  const site = await openBrowser(page)
  await captureSheet(
    page,
    "accounts",
    buildGetPasskeyRequest({}, { ...IOS_CEREMONY, acceptsPassword: true })
  )
  await pressSheetButton(page, "Search vault")
  await captureScreen(page, "provider-search")
  await getCredentialSheet(page).getByRole("searchbox").fill("zebra")
  await captureScreen(page, "provider-search-empty")

  await captureSheet(page, "codes", { kind: "getOneTimeCode", caller: IOS_CALLER })
  await captureSheet(page, "no-match", { kind: "getPassword", caller: APP_CALLER })
  await captureSheet(
    page,
    "no-site",
    buildFillRequest({ fields: buildSignInFields(null), itemId: null })
  )
  const longFields = buildSignInFields(`https://${LONG_HOST}`)
  await captureSheet(page, "long-origin", buildFillRequest({ fields: longFields, itemId: null }))
  await captureSheet(
    page,
    "long-mismatch",
    buildFillRequest({ fields: longFields, itemId: "long" })
  )
  await captureSheet(
    page,
    "http",
    buildFillRequest({ fields: buildSignInFields("http://shop.example") })
  )
  await captureSheet(page, "web-view", buildFillRequest({ app: { ...SHOP_APP, label: "Reader" } }))
  await pressSheetButton(page, /^It’s my browser/)
  await captureScreen(page, "provider-trust-browser")
  const app = { ...CHROME, certificateHashes: SHOP_APP.certificateHashes }
  await captureSheet(page, "unexpected-certificate", buildFillRequest({ app }))

  await openCredentialSheet(page, { kind: "insertText" })
  await pressSheetButton(page, /^Shop ann/)
  await captureScreen(page, "provider-insert-text")
  await pressSheetButton(page, "Close")
  await site.getByLabel("Email").click()
  await captureScreen(page, "provider-suggestions")
})

test("save sheets", async ({ page }) => {
  await openVault(page, { items })
  await openBrowser(page)
  await captureSheet(page, "new-login", buildNewPasswordRequest("username", "new-password"))
  await fillField(page, "Title", "")
  await pressSheetButton(page, "Save and fill")
  await captureScreen(page, "provider-new-login-invalid")

  await captureSheet(
    page,
    "change-password",
    buildNewPasswordRequest("current-password", "new-password")
  )
  await captureSheet(
    page,
    "update-login",
    buildSaveRequest({ username: "ann@mail.example", password: "changed" })
  )
  await captureSheet(
    page,
    "save-login",
    buildSaveRequest({ username: "bob@mail.example", password: "typed-by-hand" })
  )
  await setDevice(page, { isDiskFull: true })
  await pressSheetButton(page, "Save login")
  await captureScreen(page, "provider-save-failed")
  await pressSheetButton(page, "Close")
  await captureScreen(page, "provider-discard")
})

test("passkey sheets", async ({ page }) => {
  await openVault(page, { items })
  await openBrowser(page)
  await captureSheet(page, "passkey-save", buildCreatePasskeyRequest())
  await pressSheetButton(page, "Change")
  await captureScreen(page, "provider-passkey-login")

  await captureSheet(
    page,
    "passkey-second",
    buildCreatePasskeyRequest({ user: { id: "dXNlci0y", name: "ann" } })
  )
  await captureSheet(
    page,
    "passkey-excluded",
    buildCreatePasskeyRequest({ excludeCredentials: [{ id: "AAAA" }] })
  )
  await captureSheet(
    page,
    "passkey-missing",
    buildGetPasskeyRequest({ allowCredentials: [{ id: "BBBB" }] })
  )
  await captureSheet(
    page,
    "passkey-device-bound",
    buildGetPasskeyRequest({ rpId: "bank.example" }, IOS_CEREMONY)
  )
  await captureSheet(
    page,
    "passkey-refused",
    buildGetPasskeyRequest({}, { caller: buildWebCaller("https://sh0p.example") })
  )
  await setDevice(page, { isOffline: true })
  await captureSheet(page, "passkey-offline", buildGetPasskeyRequest({}, { caller: APP_CALLER }))
  await setDevice(page, { isDiskFull: true })
  await captureSheet(
    page,
    "passkey-save-failed",
    buildGetPasskeyRequest({ rpId: "mail.example" }, { ...IOS_CEREMONY, itemId: "imported" })
  )
})

test("sheets for a vault that does not open", async ({ page }) => {
  const request = buildFillRequest()
  await openFreshInstall(page)
  await openBrowser(page)
  await captureSheet(page, "vault-enabled", { kind: "configure" })
  await captureSheet(page, "vault-missing", request)

  await page.evaluate(() => window.fernkey.installVault({}))
  await setDevice(page, { biometricResult: "lockedOut", screenLockResult: "cancelled" })
  await captureSheet(page, "vault-locked-out", request)

  await setDevice(page, { biometricResult: "ok" })
  await page.evaluate(() => {
    for (const index of [0, 1]) window.fernkey.device.disk.delete(`vault/replica-${index}`)
  })
  await captureSheet(page, "vault-corrupted", request)

  await page.evaluate(() => window.fernkey.device.resetScreenLock())
  await captureSheet(page, "vault-key-invalidated", request)
  await pressSheetButton(page, "Use screen lock")
  await captureScreen(page, "provider-vault-key-lost")

  await page.evaluate(() => window.fernkey.installVault({}))
  await setDevice(page, { promptDurationMs: 60_000 })
  await openCredentialSheet(page, request)
  await page.getByText("Simulated biometric prompt").waitFor()
  await setDevice(page, { openPrompt: null })
  await captureScreen(page, "provider-vault-opening")
})

test("autofill setup, settings and linked apps", async ({ page }) => {
  const importedApp = {
    packageName: "example.shop.marketplace.international",
    certificateHash: null,
  }
  await openVault(page, {
    items: [buildShopLogin({ appPackages: [SHOP_PACKAGE, importedApp] })],
    trustedBrowsers: [{ ...SHOP_PACKAGE, packageName: "example.fern.browser" }],
  })
  await pressButton(page, "Dismiss Back up your vault")
  await captureScreen(page, "autofill-reminder")
  await pressButton(page, /^Turn on autofill/)
  await captureScreen(page, "autofill-setup")
  for (const name of ["Turn on autofill", "Turn on passkeys", "Open Chrome’s settings"]) {
    await pressButton(page, name)
  }
  await captureScreen(page, "autofill-setup-done")
  await page.evaluate(() => {
    window.fernkey.services.autofill.setStatus({
      credentialProvider: "unsupported",
      chrome: "disabled",
    })
    window.fernkey.device.leaveApp(1)
  })
  await captureScreen(page, "autofill-setup-android-13")
  await pressButton(page, "Back")

  await pressButton(page, /^Shop/)
  await captureScreen(page, "autofill-linked-apps")
  await pressButton(page, "Remove example.shop.app")
  await captureScreen(page, "autofill-remove-app")
  await pressButton(page, "Cancel")
  await pressButton(page, "Back")

  await page.evaluate(() =>
    window.fernkey.services.autofill.setStatus({ credentialProvider: "enabled" })
  )
  await openDrawerEntry(page, "Settings")
  await captureScreen(page, "autofill-settings")
})
