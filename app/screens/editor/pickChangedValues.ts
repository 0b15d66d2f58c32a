import type { FieldValues } from "react-hook-form"

/** Returns the entries of `values` that the user has edited. */
export function pickChangedValues<Values extends FieldValues>(
  values: Values,
  dirtyFields: object
): Partial<Values> {
  const entries = Object.entries(values).filter(([name]) => name in dirtyFields)
  return Object.fromEntries(entries) as Partial<Values>
}
