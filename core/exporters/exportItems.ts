import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { isPasskey } from "@core/vault/items"
import { COSE_ED25519, type Passkey, type VaultItem } from "@core/vault/model"

import { createBitwardenExport } from "./createBitwardenExport"
import { createCxfExport } from "./createCxfExport"
import { groupItems } from "./groupItems"

export const EXPORT_FORMATS = ["bitwarden", "cxf"] as const

export type ExportFormat = (typeof EXPORT_FORMATS)[number]

export interface ExportOptions {
  format: ExportFormat
  crypto: CryptoProvider
  now: string
}

/** Writes `items` as an unencrypted file for another app. */
export function exportItems(
  items: readonly VaultItem[],
  { format, crypto, now }: ExportOptions
): { bytes: Uint8Array; itemCount: number } {
  const exportedItems = format === "cxf" ? items.filter((item) => !hasSignCounter(item)) : items
  const groups = groupItems(exportedItems)
  const document =
    format === "cxf" ? createCxfExport(groups, crypto, now) : createBitwardenExport(groups, crypto)
  return { bytes: crypto.encodeUtf8(JSON.stringify(document)), itemCount: exportedItems.length }
}

/**
 * Returns the passkeys that will not work after a move in `format`. CXF forbids the export of a
 * passkey with a counter. An Ed25519 passkey is written to Bitwarden's format, but Bitwarden signs
 * only with ES256.
 */
export function findIncompatiblePasskeys(
  items: readonly VaultItem[],
  format: ExportFormat
): Passkey[] {
  const passkeys = items.filter(isPasskey)
  if (format === "cxf") return passkeys.filter(hasSignCounter)
  return passkeys.filter(({ algorithm }) => algorithm === COSE_ED25519)
}

function hasSignCounter(item: VaultItem): boolean {
  return isPasskey(item) && item.signCount > 0
}
