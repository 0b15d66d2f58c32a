import type { TotpSecret } from "@core/vault/model"

export interface OtpUriFields {
  type: string
  issuer: string
  label: string
  /** An empty value is left out. */
  parameters: Record<string, string | number>
}

// With the `u` flag, a range of surrogates matches only those that are unpaired.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu

/** Writes an `otpauth://` URI. The colon is always present, so `label` can contain another. */
export function formatOtpUri({ type, issuer, label, parameters }: OtpUriFields): string {
  const query = Object.entries({ ...parameters, issuer })
    .filter(([, value]) => value !== "")
    .map(([name, value]) => `${name}=${encodeComponent(String(value))}`)
    .join("&")
  const path = `${encodeComponent(issuer)}:${encodeComponent(label)}`
  return `otpauth://${encodeComponent(type)}/${path}?${query}`
}

export function formatTotpUri({ issuer, label, ...parameters }: TotpSecret): string {
  return formatOtpUri({ type: "totp", issuer, label, parameters })
}

/** `encodeURIComponent` throws on a lone surrogate. */
function encodeComponent(text: string): string {
  return encodeURIComponent(text.replace(LONE_SURROGATE, "\uFFFD"))
}
