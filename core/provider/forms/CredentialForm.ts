import type { FieldRole } from "@core/forms/formField"

import type { Caller } from "../CredentialRequest"

export interface ClassifiedField {
  /** An index into the request's `fields`. */
  fieldIndex: number
  role: FieldRole | null
  isFocused: boolean
  value: string
  /** Infinity when the field has no limit. */
  maxLength: number
}

/** The fields that one response may fill. They share one origin, or are all native. */
export interface CredentialForm {
  caller: Caller & { platform: "android" }
  fields: ClassifiedField[]
}

export function hasRole(form: CredentialForm, role: FieldRole): boolean {
  return form.fields.some((field) => field.role === role)
}

export function isPasswordField({ role }: ClassifiedField): boolean {
  return role === "password" || role === "newPassword"
}

export function getMaxPasswordLength({ fields }: CredentialForm): number {
  return Math.min(...fields.filter(isPasswordField).map(({ maxLength }) => maxLength))
}

/** Returns the first text that the user typed into a field with `role`, or an empty string. */
export function getTypedValue(form: CredentialForm, role: FieldRole): string {
  return form.fields.find((field) => field.role === role && field.value !== "")?.value ?? ""
}
