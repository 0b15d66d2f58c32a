import { t } from "@app/i18n/translate"
import type { ImportResult } from "@core/importers/entries/convertEntry"
import type { RefusalReason } from "@core/importers/ImportError"
import { MAX_IMPORT_ITEM_COUNT, MAX_IMPORT_MEGABYTES } from "@core/importers/limits"
import type { DuplicateItem } from "@core/importers/planImport"

/** A refusal that no passphrase can resolve. */
export interface ImportProblem {
  reason: Exclude<RefusalReason, "passphraseRequired" | "wrongPassphrase"> | "unreadable"
  lineNumber?: number
}

export function describeProblem({ reason, lineNumber }: ImportProblem): {
  title: string
  message: string
} {
  const limits = { megabytes: MAX_IMPORT_MEGABYTES, itemCount: MAX_IMPORT_ITEM_COUNT }
  return {
    title: t(`transfer.refusal.${reason}.title`, { lineNumber }),
    message: t(`transfer.refusal.${reason}.message`, limits),
  }
}

/** Returns an item's warnings, or the reason why an entry is left out. */
export function describeResult(result: ImportResult | DuplicateItem): string[] {
  if (result.kind !== "item") return [t(`transfer.skipReason.${result.reason}`)]
  return result.warnings.map(({ reason, name }) => t(`transfer.warning.${reason}`, { name }))
}
