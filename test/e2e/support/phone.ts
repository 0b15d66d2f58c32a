import type { Page } from "@playwright/test"

import type { Vault } from "@core/vault/model"
import type { FakeDevice } from "@dev/services/FakeDevice"

export async function openFreshInstall(page: Page, platform = "android") {
  await page.goto(`${process.env.PREVIEW_URL}?platform=${platform}`)
  await page.getByRole("button", { name: "Create my vault" }).waitFor()
}

/** Opens the app, unlocked, on a vault with `fields`, or else on the sample vault. */
export async function openVault(page: Page, fields?: Partial<Vault>, platform?: string) {
  await openFreshInstall(page, platform)
  await page.evaluate((vaultFields) => window.fernkey.installVault(vaultFields), fields)
  await restartApp(page)
  await page.getByRole("heading", { name: "Vault", exact: true }).waitFor()
}

export async function restartApp(page: Page) {
  await page.evaluate(() => window.fernkey.flushDisk())
  await page.reload()
  await page.waitForFunction(() => window.fernkey !== undefined)
}

export async function setDevice(page: Page, changes: Partial<FakeDevice>) {
  await page.evaluate((deviceChanges) => window.fernkey.device.set(deviceChanges), changes)
}

export function getPromptCount(page: Page) {
  return page.evaluate(() => window.fernkey.device.promptCount)
}

/** Presses the button with exactly this name. Pass a pattern for a row, whose name is longer. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click()
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text)
}

export async function openDrawerEntry(page: Page, name: string) {
  await pressButton(page, "Open menu")
  const drawer = page.getByRole("dialog", { name: "Menu" })
  await drawer.getByRole("button", { name }).click()
  await page.getByRole("button", { name: "Lock now" }).waitFor({ state: "hidden" })
}

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  content: string | Uint8Array
) {
  const fileChooser = page.waitForEvent("filechooser")
  await pressButton(page, buttonName)
  await (await fileChooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) })
}
