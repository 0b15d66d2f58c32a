// The URL records that the browser is in front, so a reload leaves the app in the background.

const BROWSER_HASH = "#browser"

export function isBrowserShown(): boolean {
  return location.hash === BROWSER_HASH
}

export function showBrowser(isShown: boolean): void {
  location.hash = isShown ? BROWSER_HASH : ""
}

/** Returns the function that unsubscribes `listener`. */
export function subscribeToBrowser(listener: () => void): () => void {
  addEventListener("hashchange", listener)
  return () => removeEventListener("hashchange", listener)
}
