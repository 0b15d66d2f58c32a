/** One input of a page or a screen, described by its HTML attributes. */
export interface FormField {
  /** Fields with the same index belong to one form. Fields outside any form use -1. */
  formIndex: number
  visible: boolean
  type: string
  name?: string
  id?: string
  autocomplete?: string
  placeholder?: string
  ariaLabel?: string
  label?: string
  maxLength?: number
}

export type FieldRole = "username" | "password" | "newPassword" | "oneTimeCode"

/** The input types that can have a role. */
export const TEXT_INPUT_TYPES = ["text", "email", "tel", "number", "search", "password"]
