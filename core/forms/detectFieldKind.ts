import { getAutocompleteTokens, getFieldTexts, matchesFieldText } from "./fieldText"
import { type FormField, TEXT_INPUT_TYPES } from "./formField"
import {
  ACCOUNT_NUMBER_PATTERN,
  AMBIGUOUS_NAME_PATTERN,
  EMAIL_PATTERN,
  ONE_TIME_CODE_PATTERN,
  PASSWORD_PATTERN,
  PERSONAL_DATA_PATTERN,
  PHONE_PATTERN,
  SEARCH_PATTERN,
  SECURITY_CODE_PATTERN,
  UNRELATED_PATTERN,
  USERNAME_PATTERN,
} from "./keywords"

export type FieldKind =
  | "username"
  | "email"
  | "accountNumber"
  | "phone"
  | "personalData"
  | "password"
  | "oneTimeCode"
  | "unrelated"
  | "unknown"

const MIN_ONE_TIME_CODE_LENGTH = 6
const SEARCH_PARAMETER_NAMES = ["q", "s"]
const PERSONAL_DATA_TOKEN_PATTERN =
  /^(given-|family-|address-|street-|postal-|country|bday|organiz)/

/** The first match wins: "Email or phone" is an email field, "One-time password" is a code. */
const KEYWORD_RULES: [RegExp, FieldKind][] = [
  [ONE_TIME_CODE_PATTERN, "oneTimeCode"],
  [USERNAME_PATTERN, "username"],
  [EMAIL_PATTERN, "email"],
  [PASSWORD_PATTERN, "password"],
  [ACCOUNT_NUMBER_PATTERN, "accountNumber"],
  [PERSONAL_DATA_PATTERN, "personalData"],
  [PHONE_PATTERN, "phone"],
  [AMBIGUOUS_NAME_PATTERN, "unknown"],
]

function detectKindByKeyword(field: FormField): FieldKind {
  for (const text of getFieldTexts(field)) {
    const rule = KEYWORD_RULES.find(([pattern]) => pattern.test(text))
    if (rule) return rule[1]
  }
  return "unknown"
}

/** Returns what `field` asks for, judged by its own attributes alone. */
export function detectFieldKind(field: FormField): FieldKind {
  const type = field.type.toLowerCase()
  const isMasked = type === "password"
  if (!field.visible || !TEXT_INPUT_TYPES.includes(type)) return "unrelated"
  // One box of a code that is split over several inputs cannot take the whole value.
  if (field.maxLength === 1) return "unrelated"

  const tokens = getAutocompleteTokens(field)
  if (tokens.includes("one-time-code")) return "oneTimeCode"
  if (tokens.some((token) => token.startsWith("cc-"))) return "unrelated"
  if (!isMasked && tokens.includes("username")) return "username"
  if (matchesFieldText(field, UNRELATED_PATTERN)) return "unrelated"
  if (matchesFieldText(field, SECURITY_CODE_PATTERN)) {
    return (field.maxLength ?? 0) >= MIN_ONE_TIME_CODE_LENGTH ? "oneTimeCode" : "unrelated"
  }
  if (isMasked || tokens.includes("current-password")) {
    return detectKindByKeyword(field) === "oneTimeCode" ? "oneTimeCode" : "password"
  }

  if (type === "search" || matchesFieldText(field, SEARCH_PATTERN)) return "unrelated"
  if (SEARCH_PARAMETER_NAMES.includes(field.name ?? "")) return "unrelated"
  if (tokens.some((token) => PERSONAL_DATA_TOKEN_PATTERN.test(token))) return "personalData"
  if (type === "email" || tokens.includes("email")) return "email"

  const keywordKind = detectKindByKeyword(field)
  if (keywordKind !== "unknown") return keywordKind
  return type === "tel" || tokens.includes("tel") ? "phone" : "unknown"
}
