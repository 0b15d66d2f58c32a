import { randomUUID } from "node:crypto"
import { expect, test } from "@playwright/test"

import { SHOP_ACCOUNT } from "@dev/sampleVault/sampleData"

import { fillField, pressButton } from "./support/phone"
import {
  addVirtualAuthenticator,
  expectSignedIn,
  openSite,
  submitCredentials,
} from "./support/site"

test("a new account adds a passkey and signs in with it", async ({ page }) => {
  const account = { username: `${randomUUID()}@mail.example`, password: "a long password" }
  await addVirtualAuthenticator(page)
  await openSite(page, "/sign-up")
  await submitCredentials(page, "Create account", account)
  await pressButton(page, "Add a passkey")
  await page.getByText("Passkey added").waitFor()
  await pressButton(page, "Sign out")

  await pressButton(page, "Sign in with a passkey")

  await expectSignedIn(page, account.username, "Passkey")
})

test("the two-step page signs in with a password", async ({ page }) => {
  await openSite(page, "/two-step")

  await fillField(page, "Email", SHOP_ACCOUNT.username)
  await pressButton(page, "Continue")
  await fillField(page, "Password", SHOP_ACCOUNT.password)
  await pressButton(page, "Sign in")

  await expectSignedIn(page, SHOP_ACCOUNT.username, "Password")
})

test("cancelling on the relay's page returns to the site as a denial", async ({ page }) => {
  await openSite(page, "/fernkey?method=linkedAccount")
  await pressButton(page, "Use my Fernkey passkey")

  await pressButton(page, "Cancel")

  await expect(page.getByRole("heading", { name: "Sign-in denied" })).toBeVisible()
})
