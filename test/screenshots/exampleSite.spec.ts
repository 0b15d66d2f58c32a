import { SHOP_ACCOUNT } from "@dev/sampleVault/sampleData"
import { fillField, pressButton } from "@test/e2e/support/phone"
import { addVirtualAuthenticator, openSite, submitCredentials } from "@test/e2e/support/site"

import { captureScreen, test } from "./captureScreen"

const LONG_EMAIL = "annabelle.rivera-montgomery@customer-accounts.mail.example"

test("example site: password and passkey", async ({ page }) => {
  await addVirtualAuthenticator(page)
  await openSite(page)
  await captureScreen(page, "site-sign-in")

  await submitCredentials(page, "Sign in", { ...SHOP_ACCOUNT, password: "wrong" })
  await page.getByRole("alert").waitFor()
  await page.getByText("Sample account").click()
  await captureScreen(page, "site-sign-in-error")

  await openSite(page, "/two-step")
  await captureScreen(page, "site-two-step-email")
  await fillField(page, "Email", LONG_EMAIL)
  await pressButton(page, "Continue")
  await page.getByLabel("Password").waitFor()
  await captureScreen(page, "site-two-step-password")

  await openSite(page, "/sign-up")
  await captureScreen(page, "site-sign-up")
  const username = `${test.info().project.name}.${LONG_EMAIL}`
  await submitCredentials(page, "Create account", { username, password: "a long password" })
  await pressButton(page, "Add a passkey")
  await page.getByText("Passkey added").waitFor()
  await captureScreen(page, "site-account")
})

test("example site: Sign in with Fernkey", async ({ page }) => {
  await openSite(page, "/fernkey")
  await captureScreen(page, "site-qr-code")
  await openSite(page, "/fernkey?method=linkedAccount&account=ann")
  await captureScreen(page, "site-qr-code-linked")
  await openSite(page, "/fernkey?method=linkedAccount&account=アン")
  await captureScreen(page, "site-qr-code-invalid-handle")

  for (const state of ["denied", "expired", "rejected", "unavailable"]) {
    await page.route("**/fernkey/result", (route) => route.fulfill({ json: { state } }))
    await openSite(page, "/fernkey")
    await page.getByRole("alert").waitFor()
    await captureScreen(page, `site-qr-code-${state}`)
  }
})

test("example site: desktop", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  await openSite(page)
  await captureScreen(page, "site-desktop-sign-in")
  await openSite(page, "/fernkey?method=linkedAccount")
  await captureScreen(page, "site-desktop-qr-code")
})
