import type { FormField } from "./formField"

/** The properties of an editable `AssistStructure.ViewNode`. */
export interface AndroidField {
  visible: boolean
  inputType: number
  autofillHints?: readonly string[] | null
  idEntry?: string | null
  hint?: string | null
  contentDescription?: string | null
  /** `HtmlInfo.attributes`, for an input of a web page. */
  htmlAttributes?: Readonly<Record<string, string>> | null
}

// The bit fields of android.text.InputType.
const CLASS_MASK = 0x00f
const CLASS_AND_VARIATION_MASK = 0xfff

/** Variations are enumerated values, not flags: 0xd1 (web email) has every bit of 0x81 (password). */
const HTML_TYPE_BY_VARIATION = new Map([
  [0x11, "url"], // text, URI
  [0x21, "email"], // text, email address
  [0x81, "password"], // text, password
  [0xb1, "search"], // text, filter
  [0xd1, "email"], // text, web email address
  [0xe1, "password"], // text, web password
  [0x12, "password"], // number, password
])

const HTML_TYPE_BY_CLASS = new Map([
  [0x2, "number"],
  [0x3, "tel"],
  [0x4, "date"],
])

/** Browsers pass HTML autocomplete tokens as hints, so any other hint is kept as it is. */
const AUTOCOMPLETE_RULES: [RegExp, string][] = [
  [/otpcode/i, "one-time-code"],
  [/^(new)?username$/i, "username"],
  [/^emailaddress$/i, "email"],
  [/^newpassword$/i, "new-password"],
  [/^phone/i, "tel"],
  [/^creditcard/i, "cc-number"],
  [/^(name$|person)/i, "given-name"],
  [/^postal/i, "street-address"],
  [/^birth/i, "bday"],
]

const PASSWORD_HINT_PATTERN = /^(new)?password$/i

function convertHint(hint: string): string {
  return AUTOCOMPLETE_RULES.find(([pattern]) => pattern.test(hint))?.[1] ?? hint
}

// The "visible password" variation stays text, since apps also use it to turn suggestions off.
function getHtmlType({ inputType, autofillHints }: AndroidField): string {
  if (autofillHints?.some((hint) => PASSWORD_HINT_PATTERN.test(hint))) return "password"
  return (
    HTML_TYPE_BY_VARIATION.get(inputType & CLASS_AND_VARIATION_MASK) ??
    HTML_TYPE_BY_CLASS.get(inputType & CLASS_MASK) ??
    "text"
  )
}

/** Describes an Android view by the HTML attributes that `classifyFormFields` reads. */
export function convertAndroidField(field: AndroidField): FormField {
  const html = field.htmlAttributes ?? {}
  const hintTokens = (field.autofillHints ?? []).map(convertHint)
  return {
    formIndex: 0,
    visible: field.visible,
    type: html.type || getHtmlType(field),
    name: html.name,
    id: html.id ?? field.idEntry ?? undefined,
    autocomplete: [...hintTokens, html.autocomplete ?? ""].join(" "),
    placeholder: html.placeholder ?? field.hint ?? undefined,
    ariaLabel: html["aria-label"] ?? field.contentDescription ?? undefined,
    label: html.label,
  }
}
