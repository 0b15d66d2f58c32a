import { base64url } from "jose"
import { browser } from "wxt/browser"

const BROWSER_ID_BYTE_COUNT = 16

/** Returns the random id by which a phone recognises this browser. It never reaches the relay. */
export async function getOrCreateBrowserId(): Promise<string> {
  const stored = await browser.storage.local.get("browserId")
  if (typeof stored.browserId === "string") return stored.browserId

  const browserId = base64url.encode(crypto.getRandomValues(new Uint8Array(BROWSER_ID_BYTE_COUNT)))
  await browser.storage.local.set({ browserId })
  return browserId
}
