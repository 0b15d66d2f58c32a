// The decrypted vault document. Timestamps are ISO 8601 strings in UTC, and binary values are
// unpadded base64url. Records are immutable: a change replaces the record.

import type { HashAlgorithm } from "@core/crypto/CryptoProvider"

export const MAX_FIELD_LENGTH = 4096
export const MAX_NOTE_LENGTH = 20_000

export interface TotpSecret {
  /** Upper-case base32 without padding. */
  secret: string
  algorithm: HashAlgorithm
  digits: 6 | 8
  period: number
  issuer: string
  label: string
}

export interface AppPackage {
  packageName: string
  /** SHA-256 of the signing certificate. Null when an import did not include it. */
  certificateHash: string | null
}

export type HistoryEntry =
  | { kind: "password"; password: string; replacedAt: string }
  | { kind: "totp"; totp: TotpSecret; replacedAt: string }

export interface ItemMetadata {
  id: string
  title: string
  createdAt: string
  /** Changes on an edit only, because a backup import keeps the copy with the later value. */
  updatedAt: string
  favorite: boolean
  /** Deletion removes the record, so a stored item is never marked as deleted. */
  deleted: false
}

export interface Login extends ItemMetadata {
  type: "login"
  username: string
  password: string
  /** Hosts as `parseWebsite` returns them. */
  websites: string[]
  appPackages: AppPackage[]
  totp: TotpSecret | null
  notes: string
  /** Replaced passwords and TOTP secrets, newest first. */
  history: HistoryEntry[]
  lastUsedAt: string | null
}

export const COSE_ES256 = -7
export const COSE_ED25519 = -8

export interface PasskeyCredential {
  rpId: string
  credentialId: string
  userHandle: string
  userName: string
  userDisplayName: string
  /** PKCS #8 DER. */
  privateKey: string
  algorithm: typeof COSE_ES256 | typeof COSE_ED25519
  signCount: number
  backupEligible: boolean
  prfSecret: string | null
}

export interface Passkey extends ItemMetadata, PasskeyCredential {
  type: "passkey"
  loginId: string | null
  lastUsedAt: string | null
}

export interface Note extends ItemMetadata {
  type: "note"
  body: string
}

export type VaultItem = Login | Passkey | Note

export interface LinkedAccount {
  accountId: string
  handle: string
  /** The credential id of `passkey`. */
  deviceKeyId: string
  linkedAt: string
  accessToken: string
  /** Its relying party is the relay. It is not an item, so only unlinking deletes it. */
  passkey: PasskeyCredential
}

/** A site's Digital Asset Links statement about one app. */
export interface AssetLink {
  domain: string
  packageName: string
  certificateHash: string
  relations: string[]
  fetchedAt: string
}

export interface GeneratorOptions {
  length: number
  lowercase: boolean
  uppercase: boolean
  digits: boolean
  symbols: boolean
}

export const AUTO_LOCK_OPTIONS = [0, 60, 300] as const

export interface Settings {
  autoLockSeconds: (typeof AUTO_LOCK_OPTIONS)[number]
  clipboardClearSeconds: number
  /** Replaces the account names in the suggestion index with a generic label. */
  hidesAccountNames: boolean
  isAutofillCardDismissed: boolean
  generator: GeneratorOptions
}

export interface BackupStatus {
  lastBackupAt: string | null
  /** Item additions, edits and deletions since `lastBackupAt`. */
  changeCount: number
  /** The time of the first of those changes. */
  firstChangeAt: string | null
  lastImportAt: string | null
  reminderDismissedAt: string | null
}

export interface Vault {
  items: VaultItem[]
  settings: Settings
  backupStatus: BackupStatus
  linkedAccount: LinkedAccount | null
  /** Android browsers outside the bundled allowlist that the user chose to trust. */
  trustedBrowsers: AppPackage[]
  /** SHA-256 of each browser extension id that has received a login. */
  knownBrowserHashes: string[]
  assetLinks: AssetLink[]
}
