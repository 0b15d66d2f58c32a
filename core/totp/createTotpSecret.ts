import type { TotpSecret } from "@core/vault/model"

import { normalizeBase32 } from "./base32"

export type TotpParseResult =
  | { kind: "ok"; totp: TotpSecret }
  | { kind: "invalid" }
  /** HOTP, Steam and other schemes, for which a TOTP code would be wrong. */
  | { kind: "unsupported" }

export interface TotpFields {
  secret: string
  algorithm?: string
  digits?: string | number
  period?: string | number
  issuer?: string
  label?: string
}

const ALGORITHMS = ["SHA1", "SHA256", "SHA512"] as const
const MAX_PERIOD_SECONDS = 86_400

/** Validates fields from a setup code or an export. A missing or empty field gets its default. */
export function createTotpSecret(fields: TotpFields): TotpParseResult {
  const secret = normalizeBase32(fields.secret)
  const algorithmName = (fields.algorithm || "SHA1").toUpperCase().replace(/^HMAC|[\s_-]/g, "")
  const algorithm = ALGORITHMS.find((name) => name === algorithmName)
  const digits = parseNumber(fields.digits, 6)
  const period = parseNumber(fields.period, 30)

  if (secret === null || algorithm === undefined) return { kind: "invalid" }
  if (digits !== 6 && digits !== 8) return { kind: "invalid" }
  if (!Number.isInteger(period) || period < 1 || period > MAX_PERIOD_SECONDS) {
    return { kind: "invalid" }
  }

  const issuer = fields.issuer?.trim() ?? ""
  const label = fields.label?.trim() ?? ""
  return { kind: "ok", totp: { secret, algorithm, digits, period, issuer, label } }
}

function parseNumber(value: string | number | undefined, defaultValue: number): number {
  return value === undefined || value === "" ? defaultValue : Number(value)
}
