import type { CustomField, ImportWarning } from "./ImportEntry"

/** Collects the values of one entry that fit no field of its item, and the warnings about them. */
export class Remainder {
  readonly fields: CustomField[] = []
  readonly warnings: ImportWarning[] = []

  keepInNotes(name: string, value: string, reason?: ImportWarning["reason"]): void {
    this.fields.push({ name, value })
    if (reason) this.addWarning(reason)
  }

  addWarning(reason: ImportWarning["reason"]): void {
    if (!this.warnings.some((warning) => warning.reason === reason)) this.warnings.push({ reason })
  }
}
