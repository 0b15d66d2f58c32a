import type { DeliveredLogin } from "@core/crossDevice/protocol"

import { findLoginInputs, type LoginInputs } from "./findLoginInputs"

export interface PageSummary {
  hasUsernameField: boolean
  hasPasswordField: boolean
  isSecure: boolean
}

declare global {
  var fernkeyPage: typeof pageApi | undefined
}

function summarizePage({ usernameInput, passwordInputs }: LoginInputs): PageSummary {
  return {
    hasUsernameField: usernameInput !== undefined,
    hasPasswordField: passwordInputs.length > 0,
    isSecure: window.isSecureContext,
  }
}

function fillInput(input: HTMLInputElement, value: string): void {
  if (value === "") return
  input.focus()
  // React ignores an input event after a write that it has seen. It cannot see this one, which
  // comes from the extension's isolated world.
  input.value = value
  const eventOptions = { bubbles: true, composed: true }
  input.dispatchEvent(
    new InputEvent("input", { ...eventOptions, inputType: "insertReplacementText" })
  )
  input.dispatchEvent(new KeyboardEvent("keyup", eventOptions))
  input.dispatchEvent(new Event("change", eventOptions))
}

/** Each function returns null, and does nothing, when the page is not of `expectedOrigin`. */
export const pageApi = {
  inspectPage(expectedOrigin: string): PageSummary | null {
    return window.origin === expectedOrigin ? summarizePage(findLoginInputs()) : null
  },

  fillLogin(expectedOrigin: string, { username, password }: DeliveredLogin): PageSummary | null {
    if (window.origin !== expectedOrigin) return null
    const inputs = findLoginInputs()
    if (inputs.usernameInput) fillInput(inputs.usernameInput, username)
    for (const input of inputs.passwordInputs) fillInput(input, password)
    return summarizePage(inputs)
  },
}
