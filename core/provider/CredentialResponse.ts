/** A `DOMException` name. Kotlin and Swift map it to the platform's error. */
export type CredentialErrorName =
  /** The request is malformed or oversized. */
  | "TypeError"
  /** A PRF input names a credential that is not in `allowCredentials`. */
  | "SyntaxError"
  /** The caller may not act for the site. */
  | "SecurityError"
  /** The vault holds a passkey from `excludeCredentials`. */
  | "InvalidStateError"
  /** The site accepts no algorithm that Fernkey offers. */
  | "NotSupportedError"
  /** The vault holds no usable credential, or it does not open. */
  | "NotAllowedError"
  | "UnknownError"

export interface FieldValue {
  /** An index into the request's `fields`. */
  fieldIndex: number
  value: string
}

/** What Kotlin and Swift receive, exactly once for each request. */
export type CredentialResponse =
  /** Answers `fillForm` and `fillNewPassword`. `values` is never empty. */
  | { kind: "form"; values: FieldValue[] }
  /** `password` is never empty. `username` can be. */
  | { kind: "password"; username: string; password: string }
  /** Answers `getOneTimeCode` and `insertText`. */
  | { kind: "text"; text: string }
  /** `responseJson` is a WebAuthn `RegistrationResponseJSON` or `AuthenticationResponseJSON`. */
  | { kind: "passkey"; responseJson: string }
  /** Answers `saveForm`, `savePassword` and `configure`. */
  | { kind: "done" }
  | { kind: "cancelled" }
  | { kind: "error"; name: CredentialErrorName }
