import { FIELD_NAMES } from "@core/importers/entries/customFields"
import type { CustomField } from "@core/importers/entries/ImportEntry"
import { toObjects, toText } from "@core/importers/input/json"

/** The modes "never", "pattern" and "regular expression". */
const UNMATCHED_MODES: unknown[] = [2, 4, 5]

/** Merges the older `urls` with `autofillUrls`, in which each address has a match mode. */
export function readAutofillUrls(
  urls: string[],
  autofillUrls: unknown
): { urls: string[]; fields: CustomField[] } {
  const matchedUrls = new Set(urls)
  const fields: CustomField[] = []
  for (const { url, mode } of toObjects(autofillUrls)) {
    if (UNMATCHED_MODES.includes(mode)) {
      matchedUrls.delete(toText(url))
      fields.push({ name: FIELD_NAMES.website, value: toText(url) })
    } else {
      matchedUrls.add(toText(url))
    }
  }
  return { urls: [...matchedUrls], fields }
}
