import { createTotpSecret, type TotpParseResult } from "./createTotpSecret"
import { decodePercentEscapes, parseQueryString } from "./queryString"

const MAX_INPUT_LENGTH = 4096
const OTPAUTH_URI = /^otpauth:\/\/([^/?]*)\/?([^?]*)\??([\s\S]*)$/i

/** Reads an `otpauth://` setup code or a bare base32 secret. */
export function parseTotpInput(input: string): TotpParseResult {
  if (input.length > MAX_INPUT_LENGTH) return { kind: "invalid" }
  const text = input.trim()
  const match = OTPAUTH_URI.exec(text)
  if (!match) {
    return text.includes("://") ? { kind: "unsupported" } : createTotpSecret({ secret: text })
  }

  const [, type = "", path = "", query = ""] = match
  const parameters = parseQueryString(query)
  if (type.toLowerCase() !== "totp" || parameters.get("encoder")?.toLowerCase() === "steam") {
    return { kind: "unsupported" }
  }
  return createTotpSecret({
    secret: parameters.get("secret") ?? "",
    algorithm: parameters.get("algorithm"),
    digits: parameters.get("digits"),
    period: parameters.get("period"),
    ...splitLabel(decodePercentEscapes(path), parameters.get("issuer") ?? ""),
  })
}

/** Splits `issuer:account`. The `issuer` parameter has precedence, and can contain a colon. */
function splitLabel(path: string, issuer: string): { issuer: string; label: string } {
  const separatorIndex = path.startsWith(`${issuer}:`) ? issuer.length : path.indexOf(":")
  if (separatorIndex === -1) return { issuer, label: path }
  return { issuer: issuer || path.slice(0, separatorIndex), label: path.slice(separatorIndex + 1) }
}
