import {
  FIELD_NAMES,
  flattenObject,
  formatFieldName,
  omitDefaultVaultName,
} from "@core/importers/entries/customFields"
import type { CustomField, ImportEntry } from "@core/importers/entries/ImportEntry"
import { isObject, toObjects, toText, toTexts } from "@core/importers/input/json"
import { parseTime } from "@core/importers/input/parseTime"
import { parseJson } from "@core/parseJson"

import { readAutofillUrls } from "../protonPass/readAutofillUrls"
import { type ColumnRole, normalizeName } from "./csvColumns"
import type { CsvColumn, CsvHeader } from "./parseCsvTable"

interface RowCells {
  /** The first non-empty cell of each role. */
  values: Partial<Record<ColumnRole, string>>
  urls: string[]
  fields: CustomField[]
}

const ENTRY_TYPES = new Map<string, ImportEntry["type"]>([
  ["login", "login"],
  ["password", "login"],
  // Bitwarden Authenticator writes the number of the type.
  ["1", "login"],
  ["note", "note"],
  ["securenote", "note"],
])

const TRUE_VALUE = /^\s*(1|true|yes)\s*$/i
// A comma inside an address is not followed by a scheme or a domain.
const URL_SEPARATOR = /,\s?(?=[\w-]{1,63}(?::\/\/|\.\w))/
const UNNAMED_COLUMN: CsvColumn = { name: "", role: "custom", label: "" }

export function readCsvRow(row: string[], header: CsvHeader): ImportEntry {
  const { values, urls, fields } = groupCells(row, header)
  const entry: ImportEntry = {
    title: values.title ?? "",
    username: values.username,
    password: values.password,
    urls,
    otpInputs: values.otp ? [values.otp] : [],
    notes: values.notes,
    fields,
    favorite: TRUE_VALUE.test(values.favorite ?? ""),
    createdAt: parseTime(values.createdAt),
    updatedAt: parseTime(values.updatedAt),
    lastUsedAt: parseTime(values.lastUsedAt),
  }
  if (values.autofillUrls) {
    Object.assign(entry, readAutofillUrls(urls, parseJson(values.autofillUrls)))
  }
  if (values.type?.trim()) applyType(entry, values.type.trim())
  if (values.email) applyEmail(entry, values.email)
  if (hasColumnMismatch(row, header.columns, entry)) entry.warnings = [{ reason: "columnMismatch" }]
  return header.dialect.adjustEntry?.(entry) ?? entry
}

function groupCells(row: string[], { columns, dialect }: CsvHeader): RowCells {
  const cells: RowCells = { values: {}, urls: [], fields: [] }
  row.forEach((cell, index) => {
    const { role, label } = columns[index] ?? UNNAMED_COLUMN
    if (cell === "" || role === "ignored") return

    if (role === "url") {
      cells.urls = cells.urls.concat(parseUrls(cell, dialect.hasUrlLists))
    } else if (role === "customFields") {
      cells.fields = cells.fields.concat(parseCustomFields(cell))
    } else if (role === "folder" || role === "vault") {
      const value = role === "vault" ? omitDefaultVaultName(cell.trim()) : cell.trim()
      cells.fields.push({ name: FIELD_NAMES.folder, value })
    } else if (role === "archived") {
      if (TRUE_VALUE.test(cell)) cells.fields.push({ name: "", value: label })
    } else if (role === "custom" || cells.values[role] !== undefined) {
      cells.fields.push({ name: label, value: cell })
    } else {
      cells.values[role] = cell
    }
  })
  return cells
}

/** NordPass writes its additional addresses as a JSON array. */
function parseUrls(cell: string, hasUrlLists = false): string[] {
  const json = cell.startsWith("[") ? parseJson(cell) : undefined
  if (Array.isArray(json)) return toTexts(json)
  return cell.split(hasUrlLists ? URL_SEPARATOR : "\n")
}

/** NordPass writes a JSON array. Bitwarden and Locker write `name: value` lines. */
function parseCustomFields(cell: string): CustomField[] {
  const objects = toObjects(cell.startsWith("[") ? parseJson(cell) : undefined)
  if (objects.length === 0) return cell === "[]" ? [] : [{ name: "", value: cell }]
  return objects.map(({ label, value }) => ({ name: toText(label), value: toText(value) }))
}

function applyType(entry: ImportEntry, typeText: string): void {
  const typeName = normalizeName(typeText)
  entry.type = ENTRY_TYPES.get(typeName) ?? "other"

  if (typeName === "folder") {
    entry.skipReason = "folder"
  } else if (typeName === "totp" && !entry.otpInputs?.length) {
    // Locker writes the setup URI of a standalone code as its notes.
    entry.otpInputs = [entry.notes ?? ""]
    entry.notes = ""
  } else if (entry.type === "other" && entry.password) {
    entry.fields?.push({ name: FIELD_NAMES.type, value: typeText })
  } else if (entry.type === "other") {
    entry.title ||= formatFieldName(typeText)
    // Locker and Proton Pass write the fields of a card or an identity as JSON in the notes.
    const details = parseJson(entry.notes ?? "")
    if (!isObject(details)) return
    entry.fields = flattenObject(details).concat(entry.fields ?? [])
    entry.notes = ""
  }
}

function applyEmail(entry: ImportEntry, email: string): void {
  if (!entry.username && entry.type !== "other") entry.username = email
  else entry.fields?.unshift({ name: FIELD_NAMES.email, value: email })
}

/** Spreadsheets omit trailing empty cells, so a short row counts only if it lacks a main column. */
function hasColumnMismatch(row: string[], columns: CsvColumn[], entry: ImportEntry): boolean {
  if (row.length >= columns.length) return row.slice(columns.length).some(Boolean)
  const isLogin = entry.type === undefined || entry.type === "login"
  return columns
    .slice(row.length)
    .some(({ role }) => isLogin && (role === "title" || role === "password"))
}
