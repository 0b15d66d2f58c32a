// What an importer reads from one record of another app. Nothing in it is validated yet.
// Times are milliseconds since the Unix epoch, or NaN when the file has none.

import type { AppPackage } from "@core/vault/model"

/** Text for which the vault has no field. It becomes a line of the notes. */
export interface CustomField {
  name: string
  value: string
}

export interface EntryMetadata {
  favorite?: boolean
  createdAt?: number
  updatedAt?: number
  lastUsedAt?: number
}

/** Binary values are in either base64 alphabet. Missing metadata is taken from the entry. */
export interface PasskeyEntry extends EntryMetadata {
  title?: string
  rpId: string
  credentialId: string
  userHandle: string
  userName: string
  userDisplayName: string
  /** PKCS #8 DER. */
  privateKey: string
  signCount?: number
  backupEligible?: boolean
  prfSecret?: string
  /** True when the site has stored data in the passkey, such as a large blob, that is left out. */
  hasSkippedData?: boolean
}

export interface ReplacedSecret {
  kind: "password" | "totp"
  value: string
  replacedAt: number
}

export type SkipReason =
  "empty" | "folder" | "invalidPasskey" | "trashed" | "unreadableLine" | "unsupportedFile"

export interface ImportWarning {
  reason:
    | "attachmentSkipped"
    | "backupIneligible"
    | "columnMismatch"
    | "extraCodeInNotes"
    | "longTextInNotes"
    | "notesContinued"
    | "passkeyDataSkipped"
    | "savedAsNote"
    | "signCounter"
    | "unsupportedCodeInNotes"
    | "websiteInNotes"
  /** The attachments that the warning is about. */
  name?: string
}

export interface ImportEntry extends EntryMetadata {
  title: string
  /** `other` is a card, an identity or the like. Without a type, the content decides. */
  type?: "login" | "note" | "other"
  username?: string
  password?: string
  /** Web addresses, and `android://` or `androidapp://` addresses. */
  urls?: string[]
  /** Patterns, and addresses that are set to never match. They override `urls`. */
  excludedUrls?: string[]
  appPackages?: AppPackage[]
  /** Setup URIs or bare secrets, of any one-time password scheme. */
  otpInputs?: string[]
  notes?: string
  fields?: CustomField[]
  passkeys?: PasskeyEntry[]
  history?: ReplacedSecret[]
  attachmentNames?: string[]
  warnings?: ImportWarning[]
  skipReason?: SkipReason
}
