import type { Page } from "@playwright/test"

import { ERROR_STATUS_CODES, type RelayErrorCode } from "@core/crossDevice/relayApi"

const headers = { "Access-Control-Allow-Origin": "*" }

/** Answers each of the page's later requests to the relay with `json`. */
export function stubRelayResponse(page: Page, json: object, status = 200) {
  return page.route(`${process.env.RELAY_URL}/**`, (route) =>
    route.fulfill({ status, json, headers })
  )
}

export function stubRelayError(page: Page, code: RelayErrorCode) {
  return stubRelayResponse(page, { code, message: "" }, ERROR_STATUS_CODES[code])
}

/** Leaves each of the page's later requests to the relay unanswered. */
export function stubRelayTimeout(page: Page) {
  return page.route(`${process.env.RELAY_URL}/**`, () => {})
}

/** Reports each session as pending, and accepts each response to it. */
export async function stubPendingSession(page: Page) {
  await stubRelayResponse(page, { state: "pending", requesterLabel: "Chrome on Windows" })
  await page.route(`${process.env.RELAY_URL}/sessions/*/*`, (route) =>
    route.fulfill({ status: 204, headers })
  )
}
