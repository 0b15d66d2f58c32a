import { classifyFormFields } from "@core/forms/classifyFormFields"
import type { FieldRole } from "@core/forms/formField"

import { getRoot } from "./elementTree"
import { type PageField, readFormFields } from "./readFormFields"

export interface LoginInputs {
  usernameInput: HTMLInputElement | undefined
  /** One input in a sign-in form. In a sign-up form, the new password and its confirmation. */
  passwordInputs: HTMLInputElement[]
}

interface ClassifiedField extends PageField {
  role: FieldRole
}

function readClassifiedFields(): ClassifiedField[] {
  const fields = readFormFields()
  const roles = classifyFormFields(fields)
  return fields.flatMap((field, index) => (roles[index] ? { ...field, role: roles[index] } : []))
}

// `:focus` does not match while the popup has the focus, but `activeElement` stays set.
function isFocused({ input }: ClassifiedField): boolean {
  return getRoot(input).activeElement === input
}

/** Returns the fields of the focused form, or else of the first sign-in or sign-up form. */
function selectForm(fields: ClassifiedField[]): ClassifiedField[] {
  const selectedField =
    fields.find(isFocused) ??
    fields.find((field) => field.role === "password") ??
    fields.find((field) => field.role === "newPassword") ??
    fields[0]
  return fields.filter((field) => field.formIndex === selectedField?.formIndex)
}

function getInputs(fields: ClassifiedField[], role: FieldRole): HTMLInputElement[] {
  return fields.filter((field) => field.role === role).map((field) => field.input)
}

export function findLoginInputs(): LoginInputs {
  const pageFields = readClassifiedFields().filter((field) => field.role !== "oneTimeCode")
  // A page's only username and only password belong together, even when each has its own form.
  const isSingleLogin = pageFields.map((field) => field.role).join() === "username,password"
  const fields = isSingleLogin ? pageFields : selectForm(pageFields)

  const passwordField = fields.find((field) => field.role === "password")
  const [firstUsernameInput] = getInputs(fields, "username")
  if (!passwordField) {
    return { usernameInput: firstUsernameInput, passwordInputs: getInputs(fields, "newPassword") }
  }
  const precedingFields = fields.slice(0, fields.indexOf(passwordField))
  return {
    usernameInput: getInputs(precedingFields, "username").at(-1),
    passwordInputs: [passwordField.input],
  }
}
