import type { Route } from "@playwright/test"

import { buildLogin } from "@test/builders"
import { openDrawerEntry, openVault, pressButton } from "@test/e2e/support/phone"

import { captureScreen, test } from "./captureScreen"

test("generator", async ({ page }) => {
  await openVault(page, {})
  await openDrawerEntry(page, "Generator")
  await page.getByText("Strong").waitFor()
  await captureScreen(page, "generator")
})

test("checkup with findings", async ({ page }) => {
  await openVault(page)
  await openDrawerEntry(page, "Password checkup")
  await page.getByText("5 passwords to change").waitFor()
  await captureScreen(page, "checkup")
  await pressButton(page, "Back")
  await pressButton(page, "Open menu")
  await captureScreen(page, "checkup-drawer")
})

test("checkup of a large vault", async ({ page }) => {
  const items = Array.from({ length: 600 }, (_value, index) =>
    buildLogin({
      title: `A municipal water and sewage customer portal ${index}`,
      username: "annabelle.rivera-featherstonehaugh@accounts.department.example",
      password: index % 7 === 0 ? `summer${index % 90}` : `vT7#qLm2!xRw${index % 540}`,
      websites: [`portal-${index}.example`],
    })
  )
  await openVault(page, { items })
  // The audit stays in progress until this request continues.
  const dictionaryRoute = new Promise<Route>((resolve) => page.route(/passwordDictionary/, resolve))
  await openDrawerEntry(page, "Password checkup")
  await captureScreen(page, "checkup-progress")
  await (await dictionaryRoute).continue()
  await page.getByText("passwords to change").waitFor()
  await captureScreen(page, "checkup-large")
})

test("checkup without findings", async ({ page }) => {
  await openVault(page, { items: [buildLogin({ password: "vT7#qLm2!xRw9$eK" })] })
  await openDrawerEntry(page, "Password checkup")
  await page.getByText("Nothing to fix").waitFor()
  await captureScreen(page, "checkup-healthy")
})

test("checkup without passwords", async ({ page }) => {
  await openVault(page, {})
  await openDrawerEntry(page, "Password checkup")
  await page.getByText("No passwords to check").waitFor()
  await captureScreen(page, "checkup-empty")
})
