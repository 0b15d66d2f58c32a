import { aegisImporter } from "./formats/aegisImporter"
import { bitwardenImporter } from "./formats/bitwarden/bitwardenImporter"
import { csvImporter } from "./formats/csv/csvImporter"
import { cxfImporter } from "./formats/cxfImporter"
import { keepassImporter } from "./formats/keepass/keepassImporter"
import { onePasswordImporter } from "./formats/onePasswordImporter"
import { otpUriListImporter } from "./formats/otpUriListImporter"
import { protonPassImporter } from "./formats/protonPass/protonPassImporter"
import { twoFasImporter } from "./formats/twoFasImporter"
import type { Importer } from "./Importer"
import { ImportError, type RefusalReason } from "./ImportError"
import type { SourceDocument } from "./input/decodeDocument"

// The text formats come last, because their detection is the least strict.
const IMPORTERS: Importer[] = [
  aegisImporter,
  twoFasImporter,
  protonPassImporter,
  onePasswordImporter,
  cxfImporter,
  bitwardenImporter,
  keepassImporter,
  csvImporter,
  otpUriListImporter,
]

/** Returns undefined for an unknown format, and refuses a known format that has no importer. */
export function findImporter(document: SourceDocument): Importer | undefined {
  const refusalReason = detectUnsupportedFormat(document)
  if (refusalReason) throw new ImportError(refusalReason)
  return IMPORTERS.find((importer) => importer.canRead(document))
}

function detectUnsupportedFormat({ text, json }: SourceDocument): RefusalReason | null {
  if (json.kdf === "scrypt" && "ciphertext" in json && "itemCount" in json) return "fernkeyBackup"
  if ("kdfParams" in json && "encryptedData" in json) return "enteEncrypted"
  if (text.startsWith("-----BEGIN PGP MESSAGE-----")) return "protonPassPgp"
  return null
}
