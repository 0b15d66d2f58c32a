import { browserSupportsWebAuthn, startAuthentication } from "@simplewebauthn/browser"

import type { ErrorResponse, RelayErrorCode } from "@core/crossDevice/relayApi"

const NO_CONNECTION_MESSAGE = "No connection — try again"
const NO_PASSKEY_MESSAGE = "No passkey was used. Try again, or cancel and scan the site’s code."
const UNSUPPORTED_MESSAGE = "This browser can’t use passkeys. Cancel and scan the site’s code."

const REFUSAL_MESSAGES: Partial<Record<RelayErrorCode, string>> = {
  unauthorized: "That passkey doesn’t belong to a linked account. Link one in the Fernkey app.",
  accountMismatch: "Account or site does not match — refused",
  rateLimited: "Too many attempts. Wait a minute and try again.",
}

/** Returns the message to show, which is empty when the browser is leaving the page. */
type ButtonAction = (data: DOMStringMap) => Promise<string>

async function signIn({ rpId, challenge = "" }: DOMStringMap): Promise<string> {
  if (!browserSupportsWebAuthn()) return UNSUPPORTED_MESSAGE
  const optionsJSON = { rpId, challenge, userVerification: "required" } as const
  const assertion = await startAuthentication({ optionsJSON }).catch(() => null)
  if (!assertion) return NO_PASSKEY_MESSAGE

  const response = await fetch(location.pathname, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(assertion),
  })
  const body = (await response.json()) as { redirectUrl: string } | ErrorResponse
  if ("redirectUrl" in body) location.replace(body.redirectUrl)
  else if (body.code === "expired" || body.code === "alreadyUsed") location.reload()
  else return REFUSAL_MESSAGES[body.code] ?? NO_CONNECTION_MESSAGE
  return ""
}

async function cancelSignIn({ sid = "", returnUrl = "" }: DOMStringMap): Promise<string> {
  await fetch(`/sessions/${sid}/deny`, { method: "POST" })
  location.replace(returnUrl)
  return ""
}

function showError(message: string): void {
  document.getElementById("error")?.replaceChildren(message)
}

async function runAction(button: HTMLElement, action: ButtonAction): Promise<void> {
  if (button.ariaDisabled === "true") return
  button.ariaDisabled = "true"
  showError("")
  showError(await action(button.dataset).catch(() => NO_CONNECTION_MESSAGE))
  button.ariaDisabled = "false"
}

function bindButton(id: string, action: ButtonAction): void {
  const button = document.getElementById(id)
  button?.addEventListener("click", () => void runAction(button, action))
}

bindButton("continue", signIn)
bindButton("cancel", cancelSignIn)
