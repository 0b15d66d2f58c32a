import { expect, test } from "@playwright/test"

import { openBrowser, pressSheetButton } from "./support/browser"
import {
  fillField,
  getPromptCount,
  openFreshInstall,
  openVault,
  pressButton,
  restartApp,
} from "./support/phone"

test("signs in with a password and with a passkey after a restart, with one prompt each", async ({
  page,
}) => {
  const username = "journey@mail.example"
  const password = "correct-horse-7"
  await openFreshInstall(page)
  await pressButton(page, "Create my vault")
  await pressButton(page, "Add")
  await pressButton(page, /^Add login/)
  await fillField(page, "Title", "Shop")
  await fillField(page, "Username", username)
  await fillField(page, "Password", password)
  await fillField(page, "Website 1", "shop.localhost")
  await pressButton(page, "Save")
  await page.getByText("Saved.").waitFor()

  const site = await openBrowser(page)
  await site.getByRole("link", { name: /Create/ }).click()
  await site.getByRole("button", { name: "Create account" }).waitFor()
  await site.getByLabel("Email").click()
  await pressButton(page, `${username} Shop`)
  await expect(site.getByLabel("Password", { exact: true })).toHaveValue(password)
  await site.getByRole("button", { name: "Create account" }).click()
  await site.getByRole("button", { name: "Add a passkey" }).click()
  await pressSheetButton(page, "Save passkey")
  await site.getByText("Passkey added").waitFor()
  await site.getByRole("button", { name: "Sign out" }).click()
  await site.getByLabel("Email").waitFor()

  await pressButton(page, "Back to Fernkey")
  await pressButton(page, "Lock vault")
  await openBrowser(page)
  await restartApp(page)

  await site.getByLabel("Email").click()
  await pressButton(page, `${username} Shop`)
  await expect(site.getByLabel("Password", { exact: true })).toHaveValue(password)
  await site.getByRole("button", { name: "Sign in", exact: true }).click()
  await expect(site.getByRole("definition")).toHaveText([username, "Password"])
  expect(await getPromptCount(page)).toBe(1)

  await site.getByRole("button", { name: "Sign out" }).click()
  await site.getByRole("button", { name: "Sign in with a passkey" }).click()
  await pressButton(page, /Passkey · Fernkey/)
  await expect(site.getByRole("definition")).toHaveText([username, "Passkey"])
  expect(await getPromptCount(page)).toBe(2)
})

test("shows a login that was saved in the browser on return to the app", async ({ page }) => {
  await openVault(page, {})
  const site = await openBrowser(page)
  await site.getByRole("link", { name: /Create/ }).click()
  await site.getByRole("button", { name: "Create account" }).waitFor()
  await site.getByLabel("Email").fill("typed@mail.example")
  await site.getByLabel("Password", { exact: true }).fill("typed-by-hand-9")
  await site.getByRole("button", { name: "Create account" }).click()

  await pressButton(page, "Save")
  await pressSheetButton(page, "Save login")
  await pressButton(page, "Back to Fernkey")

  await expect(page.getByRole("button", { name: /typed@mail\.example/ })).toBeVisible()
})
