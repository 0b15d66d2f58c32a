import { toObjects, toText } from "@core/importers/input/json"

/** The modes "never", "pattern" and "regular expression". */
const EXCLUDED_MODES: unknown[] = [2, 4, 5]

/** Merges the older `urls` with `autofillUrls`, in which each address has a match mode. */
export function readAutofillUrls(
  urls: string[],
  autofillUrls: unknown
): { urls: string[]; excludedUrls: string[] } {
  const records = toObjects(autofillUrls)
  const excludedRecords = records.filter(({ mode }) => EXCLUDED_MODES.includes(mode))
  return {
    urls: [...new Set(urls.concat(records.map(({ url }) => toText(url))))],
    excludedUrls: excludedRecords.map(({ url }) => toText(url)),
  }
}
