import { type IconNode, LockOpen, ScanLine, WifiOff } from "lucide"
import { encodeQR } from "qr"

import type { WaitingState } from "../sessionState"
import { createElement, createIcon, createOriginText } from "./elements"
import type { StatusContent } from "./statusContents"
import { text } from "./text"

const QUIET_ZONE_MODULE_COUNT = 4

function createQrCode(qrText: string): HTMLElement {
  // A screen is not damaged like paper, and less error correction gives larger modules.
  const svg = encodeQR(qrText, "svg", { ecc: "low", border: QUIET_ZONE_MODULE_COUNT })
  const image = createElement("img", "code")
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`
  image.alt = text.qrCode
  return image
}

function createPlaceholder(): HTMLElement {
  return createElement("div", "code placeholder", createElement("div", "spinner"), text.loading)
}

function createHint(
  icon: IconNode,
  tone: StatusContent["tone"],
  title: string,
  message: string
): HTMLElement {
  return createElement(
    "div",
    "hint",
    createElement("div", `tile ${tone}`, createIcon(icon)),
    createElement("div", "", createElement("h2", "", title), createElement("p", "caption", message))
  )
}

function createStateHint(state: WaitingState | null): HTMLElement {
  if (state && !state.isConnected) {
    return createHint(WifiOff, "warning", text.reconnectingTitle, text.reconnectingMessage)
  }
  if (state && !state.isSecurePage) {
    return createHint(LockOpen, "warning", text.insecureTitle, text.insecureMessage)
  }
  return createHint(ScanLine, "primary", text.scanTitle, text.scanMessage)
}

/** `state` is null while the code is loading. */
export function createCodeView(state: WaitingState | null, origin: string | null): HTMLElement[] {
  const site = createElement("div", "site")
  if (origin !== null) {
    site.append(createElement("p", "caption", text.signInTo), createOriginText(origin))
  }
  return [site, state ? createQrCode(state.qrText) : createPlaceholder(), createStateHint(state)]
}
