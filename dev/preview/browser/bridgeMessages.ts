// The messages between a page of the example site and the simulated phone browser around it.

import type { ViewField } from "@core/provider/CredentialRequest"
import type { FieldValue } from "@core/provider/CredentialResponse"

export const BROWSER_FRAME_NAME = "fernkey-browser"

export interface PasskeyMessage {
  kind: "createPasskey" | "getPasskey"
  optionsJson: string
}

export type PageMessage =
  { kind: "focus" | "submit"; fields: ViewField[] } | { kind: "dismiss" } | PasskeyMessage

export type BrowserMessage =
  | { kind: "fill"; values: FieldValue[] }
  | { kind: "credential"; credentialJson: string }
  | { kind: "credentialError"; name: string }
