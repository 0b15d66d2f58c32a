import type { Page } from "@playwright/test"

import type { CredentialRequest } from "@core/provider/CredentialRequest"

/** Brings the phone's browser to the front, and returns the example site inside it. */
export async function openBrowser(page: Page) {
  await page.evaluate(() => window.fernkey.showBrowser(true))
  return page.getByTitle("Example site").contentFrame()
}

export function getCredentialSheet(page: Page) {
  return page.getByRole("dialog", { name: "Credential sheet" })
}

export async function pressSheetButton(page: Page, name: string | RegExp) {
  await getCredentialSheet(page).getByRole("button", { name, exact: true }).click()
}

/** Opens the sheet for `request`, without waiting for its response. */
export async function openCredentialSheet(page: Page, request: CredentialRequest) {
  await page.evaluate((value) => void window.fernkey.requests.sendRequest(value), request)
  await getCredentialSheet(page).getByRole("heading").waitFor()
}
