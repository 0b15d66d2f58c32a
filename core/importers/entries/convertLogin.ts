import { isSameTotp } from "@core/totp/isSameTotp"
import { parseTotpInput } from "@core/totp/parseTotpInput"
import { sortHistory } from "@core/vault/history"
import { type HistoryEntry, type Login, MAX_FIELD_LENGTH, type TotpSecret } from "@core/vault/model"

import { convertTime } from "./convertMetadata"
import { convertUrls } from "./convertUrls"
import { FIELD_NAMES } from "./customFields"
import type { ImportEntry, ReplacedSecret } from "./ImportEntry"
import type { Remainder } from "./Remainder"

export type LoginFields = Pick<
  Login,
  "username" | "password" | "websites" | "appPackages" | "totp" | "history" | "lastUsedAt"
>

export function convertLogin(entry: ImportEntry, remainder: Remainder, now: string): LoginFields {
  const { websites, appPackages } = convertUrls(entry, remainder)
  return {
    username: limitField(FIELD_NAMES.username, entry.username ?? "", remainder),
    password: limitField(FIELD_NAMES.password, entry.password ?? "", remainder),
    websites,
    appPackages,
    totp: selectTotp(entry.otpInputs ?? [], remainder),
    history: convertHistory(entry.history ?? [], remainder, now),
    lastUsedAt: convertTime(entry.lastUsedAt, now),
  }
}

/** Moves the login fields of an entry that becomes a note into `remainder`. */
export function keepLoginFieldsInNotes(entry: ImportEntry, remainder: Remainder): void {
  remainder.keepInNotes(FIELD_NAMES.username, entry.username ?? "")
  remainder.keepInNotes(FIELD_NAMES.password, entry.password ?? "")
  entry.urls?.forEach((url) => remainder.keepInNotes(FIELD_NAMES.website, url))
  entry.appPackages?.forEach((app) => remainder.keepInNotes(FIELD_NAMES.app, app.packageName))
  entry.history?.forEach(({ value }) => remainder.keepInNotes(FIELD_NAMES.previousValue, value))
}

/** An overlong value is moved whole, because a truncated one would be filled as if it were right. */
function limitField(name: string, value: string, remainder: Remainder): string {
  if (value.length <= MAX_FIELD_LENGTH) return value
  remainder.keepInNotes(name, value, "longTextInNotes")
  return ""
}

/** A login has one secret: the first that is supported. */
function selectTotp(otpInputs: string[], remainder: Remainder): TotpSecret | null {
  let totp: TotpSecret | null = null
  for (const input of otpInputs) {
    if (input.trim() === "") continue
    const result = parseTotpInput(input)
    if (result.kind !== "ok") {
      remainder.keepInNotes(FIELD_NAMES.code, input, "unsupportedCodeInNotes")
    } else if (totp === null) {
      totp = result.totp
    } else if (!isSameTotp(result.totp, totp)) {
      remainder.keepInNotes(FIELD_NAMES.code, input, "extraCodeInNotes")
    }
  }
  return totp
}

function convertHistory(
  secrets: ReplacedSecret[],
  remainder: Remainder,
  now: string
): HistoryEntry[] {
  const history: HistoryEntry[] = []
  for (const { kind, value, replacedAt: time } of secrets) {
    if (value === "") continue
    const replacedAt = convertTime(time, now) ?? now
    if (kind === "password") {
      history.push({ kind, password: value, replacedAt })
      continue
    }
    const result = parseTotpInput(value)
    if (result.kind === "ok") history.push({ kind, totp: result.totp, replacedAt })
    else remainder.keepInNotes(FIELD_NAMES.previousValue, value)
  }
  return sortHistory(history)
}
