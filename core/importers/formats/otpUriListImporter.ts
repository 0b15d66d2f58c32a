// One `otpauth://` or `otpauth-migration://` URI a line, as Ente Auth, Aegis and QR readers write.

import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { parseJson } from "@core/parseJson"
import { hasSetupCodeScheme } from "@core/totp/parseTotpInput"
import { parseTransferCode } from "@core/totp/parseTransferCode"
import { decodePercentEscapes, parseQueryString } from "@core/totp/queryString"
import { splitLabel } from "@core/totp/splitLabel"

import { createOtpEntry } from "../entries/createOtpEntry"
import { FIELD_NAMES } from "../entries/customFields"
import type { ImportEntry } from "../entries/ImportEntry"
import type { Importer } from "../Importer"
import { ImportError } from "../ImportError"
import { toObject, toText, toTexts } from "../input/json"
import { MAX_ROW_COUNT } from "../limits"
import { mapRecords } from "../progress"

interface Line {
  text: string
  lineNumber: number
}

const URI_AT_LINE_START = /^[ \t]*otpauth(-migration)?:\/\//im
const LINE_BREAK = /\r\n|[\r\n]/
const PATH_AND_QUERY = /^[^/]*\/\/[^/?]*\/?([^?]*)\??(.*)/

export const otpUriListImporter: Importer = {
  canRead: ({ text }) => URI_AT_LINE_START.test(text),

  async readEntries(document, { crypto, onProgress }) {
    const lineTexts = document.text.split(LINE_BREAK, MAX_ROW_COUNT)
    if (lineTexts.length === MAX_ROW_COUNT) throw new ImportError("tooManyItems")
    const lines = lineTexts
      .map((text, index) => ({ text: text.trim(), lineNumber: index + 1 }))
      .filter(({ text }) => text !== "" && !text.startsWith("#"))

    const entries = await mapRecords(lines, onProgress, (line) => readLine(crypto, line))
    return { format: "otpUriList", entries }
  },
}

function readLine(crypto: CryptoProvider, { text, lineNumber }: Line): ImportEntry[] {
  if (hasSetupCodeScheme(text)) return [readSetupUri(text)]
  const transferPart = parseTransferCode(crypto, text)
  // The line is named by its number, because its text can be a secret.
  if (!transferPart) return [{ title: `Line ${lineNumber}`, skipReason: "unreadableLine" }]

  return transferPart.entries.map(({ issuer, label, parameters: { type, ...parameters } }) =>
    createOtpEntry({ type, issuer, label, parameters })
  )
}

function readSetupUri(uri: string): ImportEntry {
  const [, path = "", query = ""] = PATH_AND_QUERY.exec(uri) ?? []
  const parameters = parseQueryString(query)
  const { issuer, label } = splitLabel(decodePercentEscapes(path), parameters.get("issuer") ?? "")
  // Ente Auth adds this parameter.
  const display = toObject(parseJson(parameters.get("codedisplay") ?? "{}"))
  return {
    title: issuer.trim() || label,
    username: label.trim(),
    otpInputs: [uri],
    notes: toText(display.note),
    fields: [{ name: FIELD_NAMES.tags, value: toTexts(display.tags).join(", ") }],
    favorite: display.pinned === true,
    skipReason: display.trashed === true ? "trashed" : undefined,
  }
}
