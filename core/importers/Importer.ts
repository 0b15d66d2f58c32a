import type { CryptoProvider } from "@core/crypto/CryptoProvider"

import type { ImportEntry } from "./entries/ImportEntry"
import type { SourceDocument } from "./input/decodeDocument"
import type { ProgressListener } from "./progress"

export type ImportFormat =
  | "aegis"
  | "appleCsv"
  | "bitwardenCsv"
  | "bitwardenJson"
  | "chromeCsv"
  | "cxf"
  | "dashlane"
  | "firefoxCsv"
  | "genericCsv"
  | "keepassXcCsv"
  | "keepassXml"
  | "lastPassCsv"
  | "nordPassCsv"
  | "onePassword1pux"
  | "onePasswordCsv"
  | "otpUriList"
  | "protonPassCsv"
  | "protonPassJson"
  | "twoFas"

export interface ImportContext {
  crypto: CryptoProvider
  /** Returns the passphrase in UTF-8, or refuses the file with `passphraseRequired`. */
  getPassphrase: () => Uint8Array
  onProgress: ProgressListener
}

export interface ImporterResult {
  format: ImportFormat
  entries: ImportEntry[]
}

export interface Importer {
  /** Decides by content. File names are never used. */
  canRead: (document: SourceDocument) => boolean
  /** Throws an `ImportError` when the whole document is unusable. */
  readEntries: (document: SourceDocument, context: ImportContext) => Promise<ImporterResult>
}
