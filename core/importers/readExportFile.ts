import { convertEntry, type ImportResult } from "./entries/convertEntry"
import { type ConversionContext, createIdGenerator } from "./entries/convertMetadata"
import type { ImportEntry } from "./entries/ImportEntry"
import { findImporter } from "./findImporter"
import type { ImportContext, ImporterResult, ImportFormat } from "./Importer"
import { ImportError, type RefusalReason } from "./ImportError"
import { decodeDocument } from "./input/decodeDocument"
import { unpackFile } from "./input/unpackFile"
import { assertItemCount } from "./limits"
import { mapRecords, type ProgressListener, scaleProgress } from "./progress"

export interface ReadOptions extends Omit<ConversionContext, "generateId"> {
  passphrase?: string
  onProgress?: ProgressListener
}

export interface ExportContents {
  kind: "ok"
  format: ImportFormat
  isEncrypted: boolean
  /** In file order, so a login precedes its passkeys. */
  results: ImportResult[]
}

export interface Refusal {
  kind: "refused"
  reason: RefusalReason
  lineNumber?: number
}

/** Reads another app's export into valid vault items. It neither reads nor changes the vault. */
export async function readExportFile(
  bytes: Uint8Array,
  options: ReadOptions
): Promise<ExportContents | Refusal> {
  const { crypto, passphrase, onProgress = () => Promise.resolve() } = options
  let isEncrypted = false

  function getPassphrase(): Uint8Array {
    if (passphrase === undefined) throw new ImportError("passphraseRequired")
    isEncrypted = true
    return crypto.encodeUtf8(passphrase)
  }

  try {
    const context = { crypto, getPassphrase, onProgress: scaleProgress(onProgress, 0, 0.5) }
    const { format, entries } = await readEntries(bytes, context)
    const results = await convertEntries(entries, options, scaleProgress(onProgress, 0.5, 1))
    return { kind: "ok", format, isEncrypted, results }
  } catch (error) {
    if (!(error instanceof ImportError)) throw error
    return { kind: "refused", reason: error.reason, lineNumber: error.lineNumber }
  }
}

async function readEntries(bytes: Uint8Array, context: ImportContext): Promise<ImporterResult> {
  const { members, unreadNames } = unpackFile(bytes)
  let format: ImportFormat | undefined
  let entries = unreadNames.map(createSkippedFileEntry)

  for (const [index, member] of members.entries()) {
    const document = decodeDocument(context.crypto, member.bytes)
    const start = index / members.length
    const onProgress = scaleProgress(context.onProgress, start, start + 1 / members.length)
    const result = await findImporter(document)?.readEntries(document, { ...context, onProgress })
    format ??= result?.format
    entries = entries.concat(result?.entries ?? createSkippedFileEntry(member.name))
    assertItemCount(entries.length)
  }
  if (format === undefined) throw new ImportError("unknownFormat")
  return { format, entries }
}

function convertEntries(
  entries: ImportEntry[],
  { crypto, platform, now }: ReadOptions,
  onProgress: ProgressListener
): Promise<ImportResult[]> {
  // Checked first because validating a key is slow, and one entry can hold any number of them.
  assertItemCount(entries.reduce((count, entry) => count + (entry.passkeys?.length ?? 0), 0))
  const context = { crypto, platform, now, generateId: createIdGenerator(crypto) }
  return mapRecords(entries, onProgress, (entry) => convertEntry(entry, context))
}

function createSkippedFileEntry(name: string): ImportEntry {
  return { title: name, skipReason: "unsupportedFile" }
}
