import { ImportError } from "./ImportError"

export const MAX_IMPORT_MEGABYTES = 50
export const MAX_IMPORT_BYTE_LENGTH = MAX_IMPORT_MEGABYTES * 1024 * 1024
export const MAX_IMPORT_ITEM_COUNT = 50_000
/** Stops a text parser early in a file that is far too long. It leaves room for empty rows. */
export const MAX_ROW_COUNT = 3 * MAX_IMPORT_ITEM_COUNT
/** Bounds the recursion over JSON values and XML elements. */
export const MAX_NESTING_DEPTH = 100

export function assertByteLength(byteLength: number): void {
  if (byteLength > MAX_IMPORT_BYTE_LENGTH) throw new ImportError("tooLarge")
}

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_IMPORT_ITEM_COUNT) throw new ImportError("tooManyItems")
}
