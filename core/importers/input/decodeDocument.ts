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
  const hasInvalidBytes = text.includes("\uFFFD") && !areBytesEqual(crypto.encodeUtf8(text), bytes)
  // ASCII text in UTF-16 is valid UTF-8, with a null character beside each letter.
  if (hasInvalidBytes || text.slice(0, 2).includes("\0")) throw new ImportError("notUtf8")

  const json = JSON_OBJECT_START.test(text) ? parseJson(text) : null
  if (json === undefined) throw new ImportError("invalidJson")
  return { text: text.replace(BYTE_ORDER_MARK, ""), json: toObject(json) }
}
