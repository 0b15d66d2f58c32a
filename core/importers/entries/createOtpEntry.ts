import { formatOtpUri, type OtpUriFields } from "@core/totp/formatOtpUri"

import type { ImportEntry } from "./ImportEntry"

/** Returns the entry for an account of an authenticator app. */
export function createOtpEntry(fields: OtpUriFields): ImportEntry {
  const type = fields.type.trim().toLowerCase()
  const issuer = fields.issuer.trim()
  const label = fields.label.trim()
  return {
    title: issuer,
    username: label,
    otpInputs: [formatOtpUri({ ...fields, type, issuer, label })],
  }
}
