// Scripts are injected into the top frame only, so a frame of another origin receives nothing.
// Each `func` is serialised, and can use its arguments but no other variable of this file.

import { browser } from "wxt/browser"

import type { DeliveredLogin } from "@core/crossDevice/protocol"

import type { PageSummary } from "../page/pageApi"

export interface TabTarget {
  tabId: number
  origin: string
}

async function executeInTab<Args extends unknown[]>(
  tabId: number,
  func: (...args: Args) => PageSummary | null | undefined,
  args: [...Args]
): Promise<PageSummary | null> {
  // Without injectImmediately, a page that never finishes loading would hold the credential queued.
  const options = { target: { tabId }, injectImmediately: true }
  try {
    await browser.scripting.executeScript({ ...options, files: ["/page.js"] })
    const [injection] = await browser.scripting.executeScript({ ...options, func, args })
    return injection?.result ?? null
  } catch {
    // The browser refuses its own pages, a closed tab, and a tab that has left the granted origin.
    return null
  }
}

/** Returns null when the tab cannot be scripted or is no longer on `origin`. */
export function inspectTab({ tabId, origin }: TabTarget): Promise<PageSummary | null> {
  return executeInTab(
    tabId,
    (expectedOrigin) => globalThis.fernkeyPage?.inspectPage(expectedOrigin),
    [origin]
  )
}

/** Returns null, having filled nothing, in the same cases as `inspectTab`. */
export function fillTab(
  { tabId, origin }: TabTarget,
  login: DeliveredLogin
): Promise<PageSummary | null> {
  return executeInTab(
    tabId,
    (expectedOrigin, values) => globalThis.fernkeyPage?.fillLogin(expectedOrigin, values),
    [origin, login]
  )
}
