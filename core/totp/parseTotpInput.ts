import { createTotpSecret, type TotpParseResult } from "./createTotpSecret"
import { decodePercentEscapes, parseQueryString } from "./queryString"
import { splitLabel } from "./splitLabel"

const MAX_INPUT_LENGTH = 4096
const URI_SCHEME = /^[a-z][a-z0-9+.-]*:/i
const SETUP_CODE_SCHEME = /^(?:apple-)?otpauth:\/\//i
// Sites leave `?` and `#` unescaped in labels, so the query starts at `?name=` or `?name&`.
const TYPE_PATH_AND_QUERY = /^([^/?]*)\/*([\s\S]*?)(?:\?(&?[\w-]+[=&][\s\S]*))?$/
const ONE_TIME_CODE = /^\d{3,4}\s?\d{3,4}$/

export function hasSetupCodeScheme(text: string): boolean {
  return SETUP_CODE_SCHEME.test(text)
}

/** Reads an `otpauth://` setup code or a bare base32 secret. */
export function parseTotpInput(input: string): TotpParseResult {
  if (input.length > MAX_INPUT_LENGTH) return { kind: "invalid" }
  const text = input.trim()
  if (hasSetupCodeScheme(text)) return parseSetupCode(text)
  // A one-time code that is pasted by mistake can be valid base32.
  if (ONE_TIME_CODE.test(text)) return { kind: "invalid" }
  return URI_SCHEME.test(text) ? { kind: "unsupported" } : createTotpSecret({ secret: text })
}

function parseSetupCode(uri: string): TotpParseResult {
  const [, type = "", path = "", query = ""] =
    TYPE_PATH_AND_QUERY.exec(uri.replace(SETUP_CODE_SCHEME, "")) ?? []
  const parameters = parseQueryString(query)
  const names = splitLabel(decodePercentEscapes(path), parameters.get("issuer")?.trim() ?? "")
  // `#` is literal in an issuer, and starts a fragment after any other value.
  const getValue = (name: string): string | undefined => parameters.get(name)?.split("#")[0]

  // Steam's own URIs have the type `totp`, although its codes are five letters.
  const isSteam = names.issuer.trim().toLowerCase() === "steam"
  if (type.toLowerCase() !== "totp" || isSteam) return { kind: "unsupported" }

  // KeePass apps mark Steam and Yandex codes with `encoder`, and hex secrets with `encoding`.
  const isBase32 = (getValue("encoding") || "base32").toLowerCase() === "base32"
  if (getValue("encoder") || !isBase32) return { kind: "unsupported" }

  return createTotpSecret({
    secret: getValue("secret") ?? "",
    algorithm: getValue("algorithm"),
    digits: getValue("digits"),
    period: getValue("period"),
    ...names,
  })
}
