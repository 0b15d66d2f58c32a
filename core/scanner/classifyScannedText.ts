import { decodeBase64 } from "@core/crypto/bytes"
import type { Utf8Decoder } from "@core/crypto/CryptoProvider"
import { hasSetupCodeScheme, parseTotpInput } from "@core/totp/parseTotpInput"
import {
  hasTransferScheme,
  parseTransferCode,
  type TransferPart,
} from "@core/totp/parseTransferCode"
import type { TotpSecret } from "@core/vault/model"

export type ScannedCode =
  | { kind: "setup"; totp: TotpSecret }
  | { kind: "transfer"; part: TransferPart }
  /** `code` is not verified yet. */
  | { kind: "approval" | "extension"; code: string }
  /** A standard cross-device passkey code, which only the operating system can answer. */
  | { kind: "systemPasskey" }
  /** A malformed setup or transfer code. */
  | { kind: "invalid" }
  | { kind: "unsupported" }

/** The capacity of the largest QR code, in digits. */
const MAX_TEXT_LENGTH = 7089
const CROSS_DEVICE_CODE = /^fernkey:([\w-]+)\.[\w-]+\.[\w-]*(?:#.*)?$/
const SYSTEM_PASSKEY_CODE = /^FIDO:\//i

export function classifyScannedText(decoder: Utf8Decoder, scannedText: string): ScannedCode {
  if (scannedText.length > MAX_TEXT_LENGTH) return { kind: "unsupported" }
  const text = scannedText.trim()

  if (hasSetupCodeScheme(text)) {
    const result = parseTotpInput(text)
    return result.kind === "ok" ? { kind: "setup", totp: result.totp } : result
  }
  if (hasTransferScheme(text)) {
    const part = parseTransferCode(decoder, text)
    return part ? { kind: "transfer", part } : { kind: "invalid" }
  }
  if (SYSTEM_PASSKEY_CODE.test(text)) return { kind: "systemPasskey" }

  switch (readJwsType(decoder, text)) {
    case "approve+jwt":
      return { kind: "approval", code: text }
    case "send+jwt":
      return { kind: "extension", code: text }
    default:
      return { kind: "unsupported" }
  }
}

/** Returns the `typ` header parameter of a cross-device code, or undefined for other text. */
function readJwsType(decoder: Utf8Decoder, text: string): unknown {
  const [, encodedHeader] = CROSS_DEVICE_CODE.exec(text) ?? []
  if (encodedHeader === undefined) return undefined
  try {
    const headerJson = decoder.decodeUtf8(decodeBase64(encodedHeader))
    return (JSON.parse(headerJson) as { typ?: unknown } | null)?.typ
  } catch {
    return undefined
  }
}
