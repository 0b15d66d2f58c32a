import type { Page } from "@playwright/test"
import { PNG } from "pngjs"

import { buildLogin, buildTotp } from "@test/builders"
import { fillField, openVault, pressButton } from "@test/e2e/support/phone"
import { openScanner, scanImage, scanText } from "@test/e2e/support/scanner"
import { buildTransferCode, HOTP_TYPE } from "@test/scanner/buildTransferCode"
import { renderQrImage } from "@test/scanner/renderQrImage"

import { captureScreen, test } from "./captureScreen"

function buildSetupCode(issuer: string, account: string) {
  return encodeURI(`otpauth://totp/${issuer}:${account}?secret=JBSWY3DPEHPK3PXP`)
}

const setupImage = PNG.sync.write(renderQrImage(buildSetupCode("Dropbox", "ann@mail.example")))

/** Captures the scanner with a QR code instead of the simulated camera's form. */
async function captureViewfinder(page: Page, name: string) {
  const style = await page.addStyleTag({
    content: `.camera-input { display: none }
      .camera::before { content: ""; width: 22vh; height: 22vh; rotate: -3deg; opacity: 0.8;
        background: url(data:image/png;base64,${setupImage.toString("base64")}) center / 112% }`,
  })
  await captureScreen(page, name)
  await style.evaluate((element) => element.remove())
}

async function openScannerWithAccess(page: Page, access: string) {
  await page.evaluate((value) => (window.fernkey.services.camera.state.access = value), access)
  await openScanner(page)
}

test("scanner", async ({ page }) => {
  await openVault(page, {})
  await openScanner(page)
  await captureViewfinder(page, "scanner")
  await pressButton(page, "Turn on the light")
  await scanText(page, "https://shop.example")
  await captureViewfinder(page, "scanner-unsupported")
  await pressButton(page, "Turn off the light")
  await scanText(page, "FIDO:/0883329071")
  await captureViewfinder(page, "scanner-system-passkey")
  await scanText(page, "otpauth://totp/Ex?secret=0189")
  await captureViewfinder(page, "scanner-invalid")
  await pressButton(page, "Enter a secret instead")
  await fillField(page, "Secret key", "0189")
  await pressButton(page, "Add code")
  await captureScreen(page, "scanner-secret")
  await fillField(page, "Secret key", "JBSWY3DPEHPK3PXP")
  await pressButton(page, "Add code")
  await captureScreen(page, "authenticator-no-logins")
})

test("camera unavailable", async ({ page }) => {
  await openVault(page, {})
  await openScannerWithAccess(page, "denied")
  await captureScreen(page, "scanner-no-permission")
  await pressButton(page, "Close")
  await openScannerWithAccess(page, "noCamera")
  await captureScreen(page, "scanner-no-camera")
  await pressButton(page, "Close")
  await openScannerWithAccess(page, "allowed")
  await page.waitForFunction(() => window.fernkey.services.camera.state.activeView)
  await page.evaluate(() => window.fernkey.services.camera.state.activeView.onError())
  await captureScreen(page, "scanner-failed")
})

test("setup code", async ({ page }) => {
  await page.clock.setFixedTime("2027-01-01T12:00:26Z")
  await openVault(page)
  await openScanner(page)
  await scanImage(page, setupImage)
  await page.getByText("Suggested").waitFor()
  await captureScreen(page, "authenticator-picker")
  await fillField(page, "Search", "zebra")
  await captureScreen(page, "authenticator-no-results")
  await fillField(page, "Search", "git")
  await pressButton(page, /^GitHub/)
  await captureScreen(page, "authenticator-replace")
  await pressButton(page, "Replace")
  await captureScreen(page, "authenticator-next-code")
  await pressButton(page, "Edit")
  await page.getByText("Replace 2FA").scrollIntoViewIfNeeded()
  await captureScreen(page, "authenticator-editor")
  await pressButton(page, "Close")
  await pressButton(page, "Back")
  await pressButton(page, /^Airbnb/)
  await captureScreen(page, "authenticator-add")
  await pressButton(page, /^Add 2FA/)
  await captureViewfinder(page, "scanner-setup-only")
})

test("setup code in the editor", async ({ page }) => {
  await openVault(page, { items: [buildLogin()] })
  await pressButton(page, /^Mail/)
  await pressButton(page, "Edit")
  await pressButton(page, /^Add 2FA/)
  await scanText(page, buildTransferCode([{}]))
  await captureViewfinder(page, "scanner-not-setup-code")
  await scanText(page, buildSetupCode("Mail", "ann"))
  await page.getByText("Save to see your first code").scrollIntoViewIfNeeded()
  await captureScreen(page, "authenticator-unsaved")
})

test("setup links", async ({ page }) => {
  const openLink = (url) =>
    page.evaluate((link) => window.fernkey.services.links.openLink(link), url)
  const title = "A municipal water and sewage customer portal with a very long name"
  const username = "annabelle.rivera-featherstonehaugh@accounts.department.example"
  const items = [
    buildLogin({ title, username, totp: buildTotp() }),
    buildLogin({ title: "東京銀行" }),
  ]
  await openVault(page, { items })
  await openLink(buildSetupCode(title, username))
  await captureScreen(page, "authenticator-long-text")
  await openLink("otpauth://totp/Ex?secret=0189")
  await captureScreen(page, "authenticator-link-invalid")
})

test("Google Authenticator transfer", async ({ page }) => {
  const name = "ann@mail.example"
  const parts = [
    [
      { issuer: "Dropbox", name },
      { issuer: "Office VPN", name: "arivera", type: HOTP_TYPE },
    ],
    [{ issuer: "Google", name }],
    [{ issuer: "Tax office", name }],
  ].map((entries, batchIndex) => buildTransferCode(entries, { batchSize: 3, batchIndex }))
  await openVault(page)
  await openScanner(page)
  await scanText(page, parts[0])
  await scanText(page, parts[1])
  await captureViewfinder(page, "scanner-transfer")
  await scanText(page, parts[2])
  await captureScreen(page, "authenticator-transfer")
  await pressButton(page, "Add 3 codes")
  await page.getByText("3 codes added.").waitFor({ state: "hidden" })
  await openScanner(page)
  await scanText(page, parts[0])
  await pressButton(page, "Continue without the rest")
  await captureScreen(page, "authenticator-transfer-incomplete")
})
