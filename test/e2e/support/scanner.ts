import type { Page } from "@playwright/test"

import { pressButton } from "./phone"

/** Opens the scanner from the vault list. */
export async function openScanner(page: Page) {
  await pressButton(page, "Open scanner")
}

/** Shows the open scanner a QR code of `text`. */
export async function scanText(page: Page, text: string) {
  await page.getByLabel("Code text").fill(text)
  await page.keyboard.press("Enter")
}

/** Shows the open scanner a PNG, such as an element's screenshot, through Android's decoder. */
export async function scanImage(page: Page, png: Buffer) {
  const file = { name: "code.png", mimeType: "image/png", buffer: png }
  const fileChooser = page.waitForEvent("filechooser")
  await page.getByLabel("Choose an image").click()
  await (await fileChooser).setFiles(file)
}
