import type { FieldRole } from "@core/forms/formField"

import type { FieldValue } from "../CredentialResponse"
import type { CredentialForm } from "./CredentialForm"

/** Skips a field whose role has no text, because an empty value would erase what the user typed. */
export function assignValues(
  { fields }: CredentialForm,
  textByRole: Partial<Record<FieldRole, string>>
): FieldValue[] {
  const codeFields = fields.filter(({ role }) => role === "oneTimeCode")
  const hasFieldPerDigit = codeFields.length === textByRole.oneTimeCode?.length

  return fields.flatMap((field) => {
    const text = field.role && textByRole[field.role]
    if (!text) return []
    const isDigitField = hasFieldPerDigit && field.role === "oneTimeCode"
    const value = isDigitField ? text.charAt(codeFields.indexOf(field)) : text
    return { fieldIndex: field.fieldIndex, value }
  })
}
