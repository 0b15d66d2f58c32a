import type { FormField } from "./formField"

// A page controls these strings, and their first words say what the field is for.
const MAX_TEXT_LENGTH = 200

function normalizeText(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/([a-z])([A-Z\d])/g, "$1 $2")
    .toLowerCase()
    .replace(/[\s_\-.:*$/()[\]]+/g, " ")
    .trim()
}

/** A label can enclose help text, whose words say nothing about the field. */
function getFirstSentence(label = ""): string {
  const text = label.slice(0, MAX_TEXT_LENGTH)
  return /^.*?[a-z]{2}(?=\.\s+[A-Z(])/.exec(text)?.[0] ?? text
}

/** Returns the texts that describe `field` as lower-case words, the most reliable text first. */
export function getFieldTexts({ label, ariaLabel, placeholder, name, id }: FormField): string[] {
  return [getFirstSentence(label), ariaLabel, placeholder, name, id].flatMap((text) =>
    text ? normalizeText(text) : []
  )
}

export function matchesFieldText(field: FormField, pattern: RegExp): boolean {
  return getFieldTexts(field).some((text) => pattern.test(text))
}

export function getAutocompleteTokens({ autocomplete = "" }: FormField): string[] {
  return autocomplete.slice(0, MAX_TEXT_LENGTH).toLowerCase().split(/\s+/)
}
