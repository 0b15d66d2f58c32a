import { hexToBytes } from "@noble/ciphers/utils.js"
import { base32nopad } from "@scure/base"

import { decodeBase64 } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { formatOtpUri } from "@core/totp/formatOtpUri"
import { parseQueryString } from "@core/totp/queryString"

import type { KeepassFields } from "./KeepassFields"

const KEE_OTP_SETTINGS = /^(?!otpauth:)(?:.*&)?key=/i

/** Takes the fields in which KeePass, KeePassXC and their plugins store one-time passwords. */
export function takeOtpInputs(fields: KeepassFields, crypto: CryptoProvider): string[] {
  return [takeOtp(fields), takeTrayTotp(fields), takeTimeOtp(fields, crypto)].filter(Boolean)
}

/** KeePassXC writes a setup URI, and the KeeOtp plugin a query string. */
function takeOtp(fields: KeepassFields): string {
  const text = fields.takeValue("otp")
  if (!KEE_OTP_SETTINGS.test(text)) return text
  const settings = parseQueryString(text)
  return formatUnnamedUri(settings.get("type") ?? "totp", {
    secret: settings.get("key") ?? "",
    algorithm: settings.get("otphashmode") ?? "",
    digits: settings.get("size") ?? "",
    period: settings.get("step") ?? "",
    counter: settings.get("counter") ?? "",
  })
}

/** The settings of the KeeTrayTOTP plugin are `period;digits`, with the digits `S` for Steam. */
function takeTrayTotp(fields: KeepassFields): string {
  const secret = fields.takeValue("TOTP Seed")
  const [period = "", digits = ""] = fields.takeValue("TOTP Settings").split(";")
  if (secret === "") return ""
  if (digits === "S") return formatUnnamedUri("steam", { secret, period })
  return formatUnnamedUri("totp", { secret, period, digits })
}

/** The fields of KeePass 2.47 and later. */
function takeTimeOtp(fields: KeepassFields, crypto: CryptoProvider): string {
  const secret =
    fields.takeValue("TimeOtp-Secret-Base32") ||
    takeEncodedSecret(fields, "TimeOtp-Secret-Hex", (text) =>
      hexToBytes(text.replace(/\s/g, ""))
    ) ||
    takeEncodedSecret(fields, "TimeOtp-Secret-Base64", decodeBase64) ||
    takeEncodedSecret(fields, "TimeOtp-Secret", crypto.encodeUtf8)
  if (secret === "") return ""
  return formatUnnamedUri("totp", {
    secret,
    algorithm: fields.takeValue("TimeOtp-Algorithm"),
    digits: fields.takeValue("TimeOtp-Length"),
    period: fields.takeValue("TimeOtp-Period"),
  })
}

/** Returns the secret in base32. A malformed one is not taken, so it remains a custom field. */
function takeEncodedSecret(
  fields: KeepassFields,
  name: string,
  decodeSecret: (text: string) => Uint8Array
): string {
  const text = fields.getValue(name)
  if (text === "") return ""
  try {
    const secret = base32nopad.encode(decodeSecret(text))
    fields.takeValue(name)
    return secret
  } catch {
    return ""
  }
}

function formatUnnamedUri(type: string, parameters: Record<string, string>): string {
  return formatOtpUri({ type: type.toLowerCase(), issuer: "", label: "", parameters })
}
