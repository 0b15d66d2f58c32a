import type { Importer } from "@core/importers/Importer"
import { ImportError } from "@core/importers/ImportError"
import { mapRecords } from "@core/importers/progress"

import { findCsvHeader, parseCsvRows } from "./parseCsvTable"
import { readCsvRow } from "./readCsvRow"

export const csvImporter: Importer = {
  canRead: ({ text }) => findCsvHeader(text) !== undefined,

  async readEntries({ text }, { onProgress }) {
    const header = findCsvHeader(text)
    if (!header) throw new ImportError("unknownFormat")
    const rows = parseCsvRows(text, header)
    const entries = await mapRecords(rows, onProgress, (row) => readCsvRow(row, header))
    return { format: header.dialect.format, entries }
  },
}
