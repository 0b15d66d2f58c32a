import { areBytesEqual } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { parseJson } from "@core/parseJson"

import { ImportError } from "../ImportError"
import { type JsonObject, toObject } from "./json"

export interface SourceDocument {
  /** Without a byte order mark. */
  text: string
  /** Empty unless `text` is a JSON object. */
  json: JsonObject
}

const BYTE_ORDER_MARK = /^\uFEFF/
const JSON_OBJECT_START = /^\s*\{/

/** Refuses any encoding but UTF-8, because a guessed encoding could alter passwords. */
export function decodeDocument(crypto: CryptoProvider, bytes: Uint8Array): SourceDocument {
  const text = crypto.decodeUtf8(bytes)
  // ASCII text in UTF-16 is valid UTF-8, with a null character beside each letter.
  const isUtf16 = text.slice(0, 2).includes("\0")
  if (isUtf16 || !isExactDecoding(crypto, bytes, text)) throw new ImportError("notUtf8")

  const json = JSON_OBJECT_START.test(text) ? parseJson(text) : null
  if (json === undefined) throw new ImportError("invalidJson")
  return { text: text.replace(BYTE_ORDER_MARK, ""), json: toObject(json) }
}

/** An invalid sequence ends the text on Hermes, and becomes U+FFFD elsewhere. */
function isExactDecoding(crypto: CryptoProvider, bytes: Uint8Array, text: string): boolean {
  const encodedText = crypto.encodeUtf8(text)
  if (encodedText.length !== bytes.length) return false
  return !text.includes("\uFFFD") || areBytesEqual(encodedText, bytes)
}
