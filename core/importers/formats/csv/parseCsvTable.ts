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
  /** True when a space follows the delimiters of the header. */
  isPadded: boolean
  /** The number of lines up to and including the header. */
  lineCount: number
}

const DELIMITERS = [",", ";", "\t", "|"]
// Some LastPass exports end their lines with two carriage returns.
const NON_UNIX_LINE_BREAK = /\r\r?\n|\r/g
const HEADER_SEARCH_LENGTH = 65_536
const HEADER_SEARCH_LINE_COUNT = 20
const PADDING_SAMPLE_ROW_COUNT = 50

/** Finds the header among the first lines, below any title that a spreadsheet has added. */
export function findCsvHeader(text: string): CsvHeader | undefined {
  const start = normalizeLineBreaks(text.slice(0, HEADER_SEARCH_LENGTH))
  for (const [lineIndex, line] of start.split("\n", HEADER_SEARCH_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const unpaddedLine = removePadding(line, delimiter)
      const [cells = []] = parseRows(unpaddedLine, delimiter, 1).data
      const dialect = findCsvDialect(cells.map(normalizeName))
      if (!dialect) continue
      const columns = cells.map((cell) => createColumn(cell, dialect))
      const isPadded = unpaddedLine !== line
      return { dialect, columns, delimiter, isPadded, lineCount: lineIndex + 1 }
    }
  }
  return undefined
}

/** Returns the rows below `header`, without empty ones and the headers of appended files. */
export function parseCsvRows(
  text: string,
  { columns, delimiter, isPadded, lineCount }: CsvHeader
): string[][] {
  const unixText = normalizeLineBreaks(text)
  const rawBody = unixText.slice(unixText.split("\n", lineCount).join("\n").length + 1)
  const body = isPadded ? removePadding(rawBody, delimiter) : rawBody
  const { data, errors, meta } = parseRows(body, delimiter, MAX_ROW_COUNT)
  if (meta.truncated) throw new ImportError("tooManyItems")

  // After an unbalanced quote, the following rows would end up inside one cell.
  const [error] = errors
  if (error) {
    const lineNumber = lineCount + body.slice(0, error.index).split("\n").length
    throw new ImportError("malformedQuotes", lineNumber)
  }
  return data.filter((row) => !isEmptyRow(row) && !isHeaderRow(row, columns))
}

function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number
): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, {
    delimiter: delimiter.charAt(0),
    newline: "\n",
    preview: maxRowCount,
    // The fast mode splits the whole text before it applies `preview`.
    fastMode: false,
  })
}

/**
 * Removes the space after each delimiter in a file that was typed as `a, b, c`. Unless most cells
 * start with a space, it is data: a password can start with one.
 */
function removePadding(text: string, delimiter: string): string {
  const rows = parseRows(text, delimiter, PADDING_SAMPLE_ROW_COUNT).data
  const cells = rows.flatMap((row) => row.slice(1))
  const paddedCellCount = cells.filter((cell) => cell.startsWith(" ")).length
  if (paddedCellCount <= cells.length / 2) return text
  // A quoted cell is matched whole, so that the delimiters inside it are passed over.
  const cellStart = new RegExp(`(?:([${delimiter}]) ?|^)((?:"[^"]*")*)`, "gm")
  return text.replace(cellStart, "$1$2")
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
