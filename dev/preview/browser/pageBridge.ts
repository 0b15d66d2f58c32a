// Runs in the example site's pages. Inside the simulated phone browser it does what Chrome does on
// Android: it reports forms and WebAuthn calls to the system, and applies the answers.

import { decodeBase64, encodeBase64Url, toArrayBuffer } from "@core/crypto/bytes"
import type { ViewField } from "@core/provider/CredentialRequest"
import type { FieldValue } from "@core/provider/CredentialResponse"
import type { AuthenticationResponse, RegistrationResponse } from "@core/webauthn/client/responses"

import {
  BROWSER_FRAME_NAME,
  type BrowserMessage,
  type PageMessage,
  type PasskeyMessage,
} from "./bridgeMessages"

let pendingCeremony:
  { resolve: (value: Credential) => void; reject: (error: Error) => void } | undefined

function postToBrowser(message: PageMessage): void {
  parent.postMessage(message, "*")
}

function listInputs(): HTMLInputElement[] {
  return [...document.querySelectorAll("input")].filter(({ type }) => type !== "hidden")
}

function readFields(): ViewField[] {
  return listInputs().map((input) => ({
    isFocused: input === document.activeElement,
    isVisible: input.offsetParent !== null,
    formIndex: [...document.forms].findIndex((form) => form === input.form),
    htmlAttributes: {
      type: input.type,
      name: input.name,
      id: input.id,
      autocomplete: input.autocomplete,
      label: input.labels?.[0]?.textContent ?? "",
    },
    value: input.value,
  }))
}

function fillInputs(values: FieldValue[]): void {
  const inputs = listInputs()
  for (const { fieldIndex, value } of values) {
    const input = inputs[fieldIndex]
    if (!input) continue
    input.value = value
    input.dispatchEvent(new Event("input", { bubbles: true }))
  }
}

function encodeBinaryValue(_key: string, value: unknown): unknown {
  const isBinary = value instanceof ArrayBuffer || value instanceof Uint8Array
  return isBinary ? encodeBase64Url(new Uint8Array(value)) : value
}

function requestCredential(kind: PasskeyMessage["kind"], options: unknown): Promise<Credential> {
  postToBrowser({ kind, optionsJson: JSON.stringify(options, encodeBinaryValue) })
  return new Promise((resolve, reject) => (pendingCeremony = { resolve, reject }))
}

/** Returns the members of a `PublicKeyCredential` that a relying party's script reads. */
function parseCredential(credentialJson: string): Credential {
  const json = JSON.parse(credentialJson) as RegistrationResponse | AuthenticationResponse
  const binaryMembers = Object.entries(json.response).flatMap(([name, value]) =>
    typeof value === "string" ? [[name, toArrayBuffer(decodeBase64(value))] as const] : []
  )
  const credential = {
    ...json,
    rawId: toArrayBuffer(decodeBase64(json.rawId)),
    response: Object.fromEntries(binaryMembers),
    getClientExtensionResults: () => json.clientExtensionResults,
    toJSON: () => json,
  }
  return credential
}

function handleMessage({ source, data }: MessageEvent<BrowserMessage>): void {
  if (source !== parent) return
  switch (data.kind) {
    case "fill":
      return fillInputs(data.values)
    case "credential":
      return pendingCeremony?.resolve(parseCredential(data.credentialJson))
    case "credentialError":
      return pendingCeremony?.reject(new DOMException("The request was not completed", data.name))
  }
}

function reportFocus({ target }: Event): void {
  const isField = target instanceof HTMLInputElement
  postToBrowser(isField ? { kind: "focus", fields: readFields() } : { kind: "dismiss" })
}

if (window.name === BROWSER_FRAME_NAME) {
  navigator.credentials.create = (options) => requestCredential("createPasskey", options?.publicKey)
  navigator.credentials.get = (options) => requestCredential("getPasskey", options?.publicKey)
  addEventListener("message", handleMessage)
  addEventListener("focusin", reportFocus)
  addEventListener("click", reportFocus)
  addEventListener("pagehide", () => postToBrowser({ kind: "dismiss" }))
  addEventListener("submit", () => postToBrowser({ kind: "submit", fields: readFields() }))
}
