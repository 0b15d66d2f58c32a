import { createLogin, createNote, createPasskey } from "@core/vault/items"
import {
  type Login,
  MAX_FIELD_LENGTH,
  MAX_NOTE_LENGTH,
  type Note,
  type VaultItem,
} from "@core/vault/model"

import { convertLogin, keepLoginFieldsInNotes, type LoginFields } from "./convertLogin"
import { type ConversionContext, convertMetadata, convertTime } from "./convertMetadata"
import { convertPasskey, getPasskeyWarnings } from "./convertPasskey"
import { appendFields, FIELD_NAMES } from "./customFields"
import type { ImportEntry, ImportWarning, PasskeyEntry, SkipReason } from "./ImportEntry"
import { Remainder } from "./Remainder"
import { formatContinuationTitle, shortenText, splitText } from "./splitText"

export interface ImportedItem {
  kind: "item"
  item: VaultItem
  warnings: ImportWarning[]
}

export interface SkippedEntry {
  kind: "skipped"
  title: string
  reason: SkipReason
}

export type ImportResult = ImportedItem | SkippedEntry

const DEFAULT_TITLE = "Untitled"

/** Validates `entry` and returns its items: a login or a note, further notes, and passkeys. */
export function convertEntry(entry: ImportEntry, context: ConversionContext): ImportResult[] {
  if (entry.skipReason) return [createSkippedEntry(entry.title, entry.skipReason)]

  const remainder = new Remainder()
  const loginFields = isLoginEntry(entry) ? convertLogin(entry, remainder, context.now) : null
  if (!loginFields) keepLoginFieldsInNotes(entry, remainder)
  if (!loginFields && entry.type === "other") remainder.addWarning("savedAsNote")
  entry.excludedUrls?.forEach((url) => remainder.keepInNotes(FIELD_NAMES.website, url))

  const title = convertTitle(entry, loginFields, remainder)
  const text = appendFields(entry.notes ?? "", remainder.fields.concat(entry.fields ?? []))
  const [notes = "", ...continuations] = splitText(text, MAX_NOTE_LENGTH)
  if (continuations.length > 0) remainder.addWarning("notesContinued")

  const metadata = convertMetadata(title, entry, context)
  const item = loginFields
    ? Object.assign(createLogin(metadata), loginFields, { notes })
    : createNote({ ...metadata, body: notes })
  const warnings = remainder.warnings.concat(entry.warnings ?? [], getAttachmentWarnings(entry))
  const passkeys = (entry.passkeys ?? []).map((passkey) =>
    createPasskeyItem(passkey, item, context)
  )

  if (isEmptyItem(item) && warnings.length === 0) {
    if (passkeys.length > 0 && item.type === "note") return passkeys
    if (passkeys.length === 0 && entry.title.trim() === "") return [createSkippedEntry("", "empty")]
  }
  return [
    { kind: "item", item, warnings },
    ...continuations.map((body, index) => createContinuation(title, body, index, context)),
    ...passkeys,
  ]
}

function isLoginEntry(entry: ImportEntry): boolean {
  // Only a login can generate codes.
  if (entry.otpInputs?.some(Boolean)) return true
  // A password is masked and filled only in a login, and a spreadsheet's types can be anything.
  if (entry.type === "other" && entry.password) return true
  if (entry.type) return entry.type === "login"
  if (entry.username || entry.password || entry.urls?.some(Boolean)) return true
  if (!entry.passkeys?.length) return !entry.notes
  // A passkey has no notes, so any text beside it needs a login.
  return appendFields(entry.notes ?? "", entry.fields ?? []) !== ""
}

function isEmptyItem(item: Login | Note): boolean {
  if (item.type === "note") return item.body === ""
  const { username, password, notes, totp, websites, appPackages, history } = item
  const listLength = websites.length + appPackages.length + history.length
  return !username && !password && !notes && !totp && listLength === 0
}

function convertTitle(entry: ImportEntry, login: LoginFields | null, remainder: Remainder): string {
  const title =
    entry.title.trim() ||
    login?.websites[0] ||
    login?.appPackages[0]?.packageName ||
    login?.totp?.issuer ||
    login?.username.trim() ||
    entry.passkeys?.[0]?.rpId.trim() ||
    DEFAULT_TITLE
  // Browsers name a login after its host, which would sort most of a vault under W.
  if (title === `www.${login?.websites[0]}`) return title.slice("www.".length)
  if (title.length <= MAX_FIELD_LENGTH) return title
  remainder.keepInNotes(FIELD_NAMES.title, title, "longTextInNotes")
  return shortenText(title)
}

function getAttachmentWarnings({ attachmentNames = [] }: ImportEntry): ImportWarning[] {
  if (attachmentNames.length === 0) return []
  return [{ reason: "attachmentSkipped", name: attachmentNames.join(", ") }]
}

function createSkippedEntry(title: string, reason: SkipReason): SkippedEntry {
  return { kind: "skipped", title: shortenText(title.trim()) || DEFAULT_TITLE, reason }
}

function createContinuation(
  title: string,
  body: string,
  index: number,
  context: ConversionContext
): ImportedItem {
  const metadata = convertMetadata(formatContinuationTitle(title, index), {}, context)
  return { kind: "item", item: createNote({ ...metadata, body }), warnings: [] }
}

function createPasskeyItem(
  passkey: PasskeyEntry,
  parent: Login | Note,
  context: ConversionContext
): ImportResult {
  const credential = convertPasskey(context.crypto, passkey)
  if (!credential) return createSkippedEntry(parent.title, "invalidPasskey")

  const isStandalone = parent.type === "note"
  const title = passkey.title?.trim().slice(0, MAX_FIELD_LENGTH) || parent.title
  const metadata = {
    favorite: passkey.favorite ?? (isStandalone && parent.favorite),
    createdAt: passkey.createdAt || Date.parse(parent.createdAt),
    updatedAt: passkey.updatedAt,
  }
  const item = createPasskey({
    ...convertMetadata(title, metadata, context),
    ...credential,
    loginId: isStandalone ? null : parent.id,
    lastUsedAt: convertTime(passkey.lastUsedAt, context.now),
  })
  return { kind: "item", item, warnings: getPasskeyWarnings(passkey, context.platform) }
}
