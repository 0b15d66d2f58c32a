import { FIELD_NAMES } from "@core/importers/entries/customFields"
import type { ImportEntry } from "@core/importers/entries/ImportEntry"
import type { ImportFormat } from "@core/importers/Importer"
import { ImportError } from "@core/importers/ImportError"

import { getColumnRole } from "./csvColumns"

/** What is particular to one app's CSV, beyond the names of its columns. */
export interface CsvDialect {
  format: ImportFormat
  /** Columns that together identify the app. */
  signature: string[]
  /** Columns that do not have their usual meaning. Their text is kept in the notes. */
  customColumns?: string[]
  /** True when a cell can hold several addresses, separated by commas. */
  hasUrlLists?: boolean
  adjustEntry?: (entry: ImportEntry) => ImportEntry
}

// The first match wins, so a signature precedes those that it contains.
const DIALECTS: CsvDialect[] = [
  // Locker writes the same columns as Bitwarden.
  { format: "bitwardenCsv", signature: ["name", "loginuri"], hasUrlLists: true },
  { format: "firefoxCsv", signature: ["password", "httprealm"] },
  { format: "lastPassCsv", signature: ["extra", "grouping"], adjustEntry: adjustLastPassEntry },
  { format: "nordPassCsv", signature: ["password", "cardholdername"] },
  { format: "protonPassCsv", signature: ["type", "password", "createtime"], hasUrlLists: true },
  {
    format: "keepassXcCsv",
    signature: ["group", "title", "password"],
    adjustEntry: adjustKeepassXcEntry,
  },
  { format: "onePasswordCsv", signature: ["title", "password", "archived"] },
  { format: "onePasswordCsv", signature: ["title", "uuid"] },
  { format: "dashlane", signature: ["password", "username2"] },
  { format: "dashlane", signature: ["type", "ccnumber"] },
  { format: "dashlane", signature: ["type", "placeofissue"] },
  { format: "dashlane", signature: ["type", "itemname"], customColumns: ["title"] },
  { format: "dashlane", signature: ["ssid", "passphrase"], adjustEntry: adjustWifiEntry },
  { format: "chromeCsv", signature: ["name", "url", "username", "password"] },
  {
    format: "appleCsv",
    signature: ["title", "url", "username", "password"],
    adjustEntry: adjustAppleEntry,
  },
]

const GENERIC_DIALECT: CsvDialect = { format: "genericCsv", signature: [] }

const DASHLANE_NOTES_DIALECT: CsvDialect = {
  format: "dashlane",
  signature: ["title", "note"],
  adjustEntry: (entry) => ({ ...entry, type: "note" }),
}

/** Returns undefined when the normalised `names` are not the header of a password export. */
export function findCsvDialect(names: string[]): CsvDialect | undefined {
  const hasColumns = (signature: string[]): boolean =>
    signature.every((name) => names.includes(name))
  // KeePass 1 escapes with backslashes, so a standard reading would alter its passwords.
  if (hasColumns(["account", "loginname", "website"])) throw new ImportError("keepassCsv")

  const dialect = DIALECTS.find(({ signature }) => hasColumns(signature))
  if (dialect) return dialect

  if (isGenericHeader(names)) return GENERIC_DIALECT
  return hasColumns(DASHLANE_NOTES_DIALECT.signature) ? DASHLANE_NOTES_DIALECT : undefined
}

/** Most names must be known, so that a data row with a cell "Password" is not taken as a header. */
function isGenericHeader(names: string[]): boolean {
  const knownRoles = names.map(getColumnRole).filter((role) => role !== "custom")
  const minKnownCount = Math.max(2, names.filter(Boolean).length / 2)
  return knownRoles.includes("password") && knownRoles.length >= minKnownCount
}

/** LastPass marks notes and folders with reserved addresses. */
function adjustLastPassEntry(entry: ImportEntry): ImportEntry {
  const url = entry.urls?.[0]?.trim()
  if (url === "http://group") return { title: getFolderName(entry), skipReason: "folder" }
  if (url !== "http://sn") return { ...entry, type: "login" }
  return { ...entry, urls: [], type: entry.notes?.startsWith("NoteType:") ? "other" : "note" }
}

/** A KeePassXC group path starts with the root group, which every entry is in. */
function adjustKeepassXcEntry(entry: ImportEntry): ImportEntry {
  const groupNames = getFolderName(entry).split("/").slice(1)
  if (groupNames[0] === "Recycle Bin") return { title: entry.title, skipReason: "trashed" }
  const fields = entry.fields?.map((field) =>
    field.name === FIELD_NAMES.folder ? { ...field, value: groupNames.join("/") } : field
  )
  return { ...entry, fields }
}

/** Apple appends the username to every title. */
function adjustAppleEntry(entry: ImportEntry): ImportEntry {
  const suffix = ` (${entry.username})`
  if (!entry.title.endsWith(suffix)) return entry
  return { ...entry, title: entry.title.slice(0, -suffix.length) }
}

function adjustWifiEntry(entry: ImportEntry): ImportEntry {
  return { ...entry, type: "other" }
}

function getFolderName(entry: ImportEntry): string {
  return entry.fields?.find(({ name }) => name === FIELD_NAMES.folder)?.value ?? ""
}
