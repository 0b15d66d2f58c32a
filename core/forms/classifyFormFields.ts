import { detectFieldKind, type FieldKind } from "./detectFieldKind"
import { getAutocompleteTokens, matchesFieldText } from "./fieldText"
import type { FieldRole, FormField } from "./formField"
import {
  CONFIRMATION_PATTERN,
  CURRENT_PASSWORD_PATTERN,
  NEW_PASSWORD_PATTERN,
  NEWSLETTER_PATTERN,
  OPTIONAL_PATTERN,
  SIGN_IN_PATTERN,
} from "./keywords"

interface DetectedField extends FormField {
  index: number
  kind: FieldKind
}

/** Adjacent password fields and the fields before them. One form can hold sign-in and sign-up. */
interface Section {
  textFields: DetectedField[]
  passwordFields: DetectedField[]
}

function splitIntoSections(fields: DetectedField[]): Section[] {
  const sections: Section[] = []
  const lastSectionByForm = new Map<number, Section>()
  for (const field of fields) {
    const isPassword = field.kind === "password"
    let section = lastSectionByForm.get(field.formIndex)
    if (!section || (!isPassword && section.passwordFields.length > 0)) {
      section = { textFields: [], passwordFields: [] }
      sections.push(section)
      lastSectionByForm.set(field.formIndex, section)
    }
    if (isPassword) section.passwordFields.push(field)
    else section.textFields.push(field)
  }
  return sections
}

/** Returns the fields that can hold the username, nearest to the password or else topmost first. */
function getUsernameCandidates({ textFields, passwordFields }: Section): DetectedField[] {
  const fields = textFields.filter(
    (field, index) => index === 0 || !matchesFieldText(field, CONFIRMATION_PATTERN)
  )
  return passwordFields.length > 0
    ? fields.reverse()
    : fields.filter((field) => !matchesFieldText(field, NEWSLETTER_PATTERN))
}

function findUsernameByKind(candidates: DetectedField[]): DetectedField | undefined {
  return (
    candidates.find((field) => getAutocompleteTokens(field).includes("username")) ??
    candidates.find((field) => field.kind === "username") ??
    candidates.find((field) => field.type === "email") ??
    candidates.find((field) => field.kind === "email") ??
    candidates.find((field) => field.kind === "accountNumber")
  )
}

function findUsernameField(section: Section): DetectedField | undefined {
  const candidates = getUsernameCandidates(section)
  const namedField = findUsernameByKind(candidates)
  if (namedField) return namedField

  const passwordCount = section.passwordFields.length
  // The only field before a password identifies the account, whatever the site calls it.
  if (passwordCount === 1 && candidates.length === 1) return candidates[0]
  return candidates
    .filter((field) => field.kind !== "personalData" && !matchesFieldText(field, OPTIONAL_PATTERN))
    .find((field) => passwordCount > 0 || matchesFieldText(field, SIGN_IN_PATTERN))
}

function findUsernameFields(sections: Section[]): DetectedField[] {
  const pairedFields = sections
    .filter((section) => section.passwordFields.length > 0)
    .flatMap((section) => findUsernameField(section) ?? [])
  // Beside a complete login form, an email field without a password belongs to something else.
  if (pairedFields.length > 0) return pairedFields
  return sections.flatMap((section) => findUsernameField(section) ?? [])
}

function getPasswordRole(field: DetectedField, { passwordFields }: Section): FieldRole {
  const tokens = getAutocompleteTokens(field)
  if (tokens.includes("current-password")) return "password"
  if (matchesFieldText(field, CURRENT_PASSWORD_PATTERN)) return "password"
  if (matchesFieldText(field, NEW_PASSWORD_PATTERN)) return "newPassword"
  // Three fields are the current password, the new one and its confirmation.
  if (passwordFields.length === 3 && field === passwordFields[0]) return "password"
  if (passwordFields.length > 1) return "newPassword"
  // Sign-in forms also declare new-password, to turn the browser's autofill off.
  const isNew = tokens.includes("new-password") && !matchesFieldText(field, SIGN_IN_PATTERN)
  return isNew ? "newPassword" : "password"
}

/** Returns one role for each of `fields`, which are in document order. Null means "do not fill". */
export function classifyFormFields(fields: readonly FormField[]): (FieldRole | null)[] {
  const detectedFields = fields.map((field, index) => ({
    ...field,
    index,
    kind: detectFieldKind(field),
  }))
  const roles = detectedFields.map(({ kind }): FieldRole | null =>
    kind === "oneTimeCode" ? kind : null
  )
  const sections = splitIntoSections(
    detectedFields.filter(({ kind }) => kind !== "unrelated" && kind !== "oneTimeCode")
  )

  for (const field of findUsernameFields(sections)) roles[field.index] = "username"
  for (const section of sections) {
    for (const field of section.passwordFields) roles[field.index] = getPasswordRole(field, section)
  }
  return roles
}
