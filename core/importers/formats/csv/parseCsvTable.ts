import Papa from "papaparse"

import { formatFieldName } from "@core/importers/entries/customFields"
import { ImportError } from "@core/importers/ImportError"
import { MAX_ROW_COUNT } from "@core/importers/limits"

import { type ColumnRole, getColumnRole, normalizeName } from "./csvColumns"
import { type CsvDialect, findCsvDialect } from "./csvDialects"

export interface CsvColumn {
  name: string
  role: ColumnRole
  label: string
}

export interface CsvHeader {
  dialect: CsvDialect
  columns: CsvColumn[]
  delimiter: string
  /** The number of lines up to and including the header. */
  lineCount: number
}

const DELIMITERS = [", ", ",", "; ", ";", "\t", "|"]
// Some LastPass exports end their lines with two carriage returns.
const NON_UNIX_LINE_BREAK = /\r\r?\n|\r/g
const HEADER_SEARCH_LENGTH = 65_536
const HEADER_SEARCH_LINE_COUNT = 20

/** Finds the header among the first lines, below any title that a spreadsheet has added. */
export function findCsvHeader(text: string): CsvHeader | undefined {
  const start = normalizeLineBreaks(text.slice(0, HEADER_SEARCH_LENGTH))
  const lines = start.split("\n")
  for (const [lineIndex, line] of lines.slice(0, HEADER_SEARCH_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = parseFirstRow(line, delimiter)
      const dialect = findCsvDialect(cells.map(normalizeName))
      if (!dialect) continue

      // A space is part of the delimiter only if the data has it too, and not just the header.
      const firstRow = parseFirstRow(lines.slice(lineIndex + 1).join("\n"), delimiter)
      if (delimiter.endsWith(" ") && firstRow.length !== cells.length) continue
      const columns = cells.map((cell) => createColumn(cell, dialect))
      return { dialect, columns, delimiter, lineCount: lineIndex + 1 }
    }
  }
  return undefined
}

/** Returns the rows below `header`, without empty ones and the headers of appended files. */
export function parseCsvRows(
  text: string,
  { columns, delimiter, lineCount }: CsvHeader
): string[][] {
  const unixText = normalizeLineBreaks(text)
  const body = unixText.slice(unixText.split("\n", lineCount).join("\n").length + 1)
  const { data, errors, meta } = Papa.parse<string[]>(body, {
    delimiter,
    newline: "\n",
    preview: MAX_ROW_COUNT,
    // The fast mode splits the whole text before it applies `preview`.
    fastMode: false,
  })
  if (meta.truncated) throw new ImportError("tooManyItems")

  // After an unbalanced quote, the following rows would end up inside one cell.
  const [error] = errors
  if (error) {
    const lineNumber = lineCount + body.slice(0, error.index).split("\n").length
    throw new ImportError("malformedQuotes", lineNumber)
  }
  return data.filter((row) => !isEmptyRow(row) && !isHeaderRow(row, columns))
}

function parseFirstRow(text: string, delimiter: string): string[] {
  return Papa.parse<string[]>(text.replace(/^\n+/, ""), { delimiter, preview: 1 }).data[0] ?? []
}

function isEmptyRow(row: string[]): boolean {
  return row.every((cell) => cell.trim() === "")
}

function isHeaderRow(row: string[], columns: CsvColumn[]): boolean {
  return columns.every(({ name }, index) => row[index]?.trim() === name)
}

function normalizeLineBreaks(text: string): string {
  return text.replace(NON_UNIX_LINE_BREAK, "\n")
}

function createColumn(headerCell: string, { customColumns }: CsvDialect): CsvColumn {
  const name = headerCell.trim()
  const normalizedName = normalizeName(name)
  return {
    name,
    role: customColumns?.includes(normalizedName) ? "custom" : getColumnRole(normalizedName),
    label: formatFieldName(name.toLowerCase()),
  }
}
