/** Why a whole file cannot be imported. */
export type RefusalReason =
  | "bitwardenAccountRestricted"
  | "bitwardenArgon2"
  | "damaged"
  | "emptyFile"
  | "enteEncrypted"
  | "fernkeyBackup"
  | "invalidJson"
  | "keepassCsv"
  | "keepassDatabase"
  | "malformedQuotes"
  | "newerVersion"
  | "notUtf8"
  | "passphraseRequired"
  | "protonPassPgp"
  | "tooLarge"
  | "tooManyItems"
  | "unknownFormat"
  | "wrongPassphrase"

/** Ends the reading of a file. `readExportFile` turns it into its result. */
export class ImportError extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly lineNumber?: number
  ) {
    super(`Import refused with reason ${reason}`)
  }
}

/** Runs a library decoder, whose exceptions all mean that its input is malformed. */
export function runDecoder<Result>(decode: () => Result): Result {
  try {
    return decode()
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError("damaged")
  }
}
