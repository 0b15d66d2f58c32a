// Google Authenticator's "Transfer accounts" codes: otpauth-migration://offline?data=<protobuf>

import { base32nopad } from "@scure/base"

import { decodeBase64 } from "@core/crypto/bytes"
import type { Utf8Decoder } from "@core/crypto/CryptoProvider"

import { createTotpSecret, type TotpParseResult } from "./createTotpSecret"
import { ProtobufMessage } from "./ProtobufMessage"
import { parseQueryString } from "./queryString"
import { splitLabel } from "./splitLabel"

/** An account's settings as exported. An unknown enum value reads as `"unknown"` or 0. */
interface TransferParameters {
  type: string
  secret: string
  algorithm: string
  digits: number
  counter: number
}

/** One account. It has its names and parameters even when it cannot generate codes. */
export type TransferEntry = TotpParseResult & {
  issuer: string
  label: string
  parameters: TransferParameters
}

/** One QR code of a transfer. */
export interface TransferPart {
  /** The same in every part of one transfer. */
  batchId: number
  /** Starts at 0. */
  partIndex: number
  partCount: number
  entries: TransferEntry[]
}

const TRANSFER_SCHEME = /^otpauth-migration:\/\//i
const MAX_CODE_LENGTH = 65_536
const MAX_PART_COUNT = 1000

const PAYLOAD_FIELDS = { entries: 1, batchSize: 3, batchIndex: 4, batchId: 5 }
const ENTRY_FIELDS = { secret: 1, name: 2, issuer: 3, algorithm: 4, digits: 5, type: 6, counter: 7 }
// Indexed by enum value. The value 0 means "unspecified".
const ALGORITHMS = ["SHA1", "SHA1", "SHA256", "SHA512", "MD5"]
const DIGIT_COUNTS = [6, 6, 8]
const TYPES = ["totp", "hotp", "totp"]

export function hasTransferScheme(text: string): boolean {
  return TRANSFER_SCHEME.test(text)
}

/** Returns null when `uri` is not a well-formed transfer code with at least one account. */
export function parseTransferCode(decoder: Utf8Decoder, uri: string): TransferPart | null {
  if (uri.length > MAX_CODE_LENGTH || !hasTransferScheme(uri)) return null
  const messages = decodeMessages(uri.trim())
  if (!messages || messages.entries.length === 0) return null

  const { payload, entries } = messages
  const partIndex = payload.getInteger(PAYLOAD_FIELDS.batchIndex)
  const partCount = payload.getInteger(PAYLOAD_FIELDS.batchSize) || 1
  if (partIndex < 0 || partIndex >= partCount || partCount > MAX_PART_COUNT) return null

  return {
    batchId: payload.getInteger(PAYLOAD_FIELDS.batchId),
    partIndex,
    partCount,
    entries: entries.map((entry) => readEntry(decoder, entry)),
  }
}

/** Returns null for malformed base64 or protobuf. */
function decodeMessages(
  uri: string
): { payload: ProtobufMessage; entries: ProtobufMessage[] } | null {
  const data = parseQueryString(uri.slice(uri.indexOf("?") + 1)).get("data") ?? ""
  try {
    // An unescaped `+` of the base64 alphabet has been decoded as a space.
    const payload = new ProtobufMessage(decodeBase64(data.replace(/ /g, "+")))
    const entryBytes = payload.getRepeatedBytes(PAYLOAD_FIELDS.entries)
    return { payload, entries: entryBytes.map((bytes) => new ProtobufMessage(bytes)) }
  } catch {
    return null
  }
}

function readEntry(decoder: Utf8Decoder, entry: ProtobufMessage): TransferEntry {
  const names = splitLabel(
    decoder.decodeUtf8(entry.getBytes(ENTRY_FIELDS.name)),
    decoder.decodeUtf8(entry.getBytes(ENTRY_FIELDS.issuer))
  )
  const parameters = {
    type: TYPES[entry.getInteger(ENTRY_FIELDS.type)] ?? "unknown",
    secret: base32nopad.encode(entry.getBytes(ENTRY_FIELDS.secret)),
    algorithm: ALGORITHMS[entry.getInteger(ENTRY_FIELDS.algorithm)] ?? "unknown",
    digits: DIGIT_COUNTS[entry.getInteger(ENTRY_FIELDS.digits)] ?? 0,
    counter: entry.getInteger(ENTRY_FIELDS.counter),
  }
  const result = createTotpSecret({ ...parameters, ...names })
  if (parameters.type === "totp" && result.kind === "ok") return { ...result, ...names, parameters }
  return { kind: parameters.secret === "" ? "invalid" : "unsupported", ...names, parameters }
}
