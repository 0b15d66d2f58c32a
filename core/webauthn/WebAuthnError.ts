/** The `DOMException` names that WebAuthn defines, and `TypeError` for malformed options. */
export type WebAuthnErrorName =
  | "InvalidStateError"
  | "NotAllowedError"
  | "NotSupportedError"
  | "SecurityError"
  | "SyntaxError"
  | "TypeError"

/** A refused ceremony. `name` is what the relying party's script receives. */
export class WebAuthnError extends Error {
  override readonly name: WebAuthnErrorName

  constructor(name: WebAuthnErrorName, message: string) {
    super(message)
    this.name = name
  }
}
