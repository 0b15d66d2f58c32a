// What the importer and the exporter of Bitwarden's JSON share.

import { decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import { formatUuid, parseUuid } from "@core/crypto/uuid"

export const ITEM_TYPE_LOGIN = 1
export const ITEM_TYPE_NOTE = 2
/** Fernkey's own member, which is true in a note that continues the notes of the previous item. */
export const CONTINUATION_MEMBER = "app.fernkey/isContinuation"

// A credential id of 16 bytes is written as a UUID, and any other in base64url after this prefix.
const BASE64_ID_PREFIX = "b64."
const UUID_BYTE_LENGTH = 16
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i

export function encodeCredentialId(credentialId: string): string {
  const bytes = decodeBase64(credentialId)
  return bytes.length === UUID_BYTE_LENGTH ? formatUuid(bytes) : BASE64_ID_PREFIX + credentialId
}

/** Returns the id in base64url, or "" when `text` has neither form. */
export function decodeCredentialId(text: string): string {
  if (text.startsWith(BASE64_ID_PREFIX)) return text.slice(BASE64_ID_PREFIX.length)
  return UUID.test(text) ? encodeBase64Url(parseUuid(text)) : ""
}
