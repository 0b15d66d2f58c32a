// https://github.com/beemdevelopment/Aegis/blob/master/docs/vault.md

import { hexToBytes } from "@noble/ciphers/utils.js"

import { concatBytes, decodeBase64 } from "@core/crypto/bytes"
import { AES_KEY_LENGTH, type CryptoProvider } from "@core/crypto/CryptoProvider"

import { createOtpEntry } from "../entries/createOtpEntry"
import { FIELD_NAMES } from "../entries/customFields"
import type { ImportEntry } from "../entries/ImportEntry"
import type { ImportContext, Importer } from "../Importer"
import { ImportError, runDecoder } from "../ImportError"
import { decodeDocument } from "../input/decodeDocument"
import { indexNames, type JsonObject, toObject, toObjects, toText, toTexts } from "../input/json"
import { mapRecords } from "../progress"

const FILE_VERSION = 1
const PASSWORD_SLOT_TYPE = 1
/** Aegis writes one slot for the vault's password and one for a separate backup password. */
const MAX_PASSWORD_SLOT_COUNT = 4
// Aegis uses 2^15. The bound keeps a file from demanding more than 256 MiB of memory.
const SCRYPT_COSTS = [2 ** 14, 2 ** 15, 2 ** 16, 2 ** 17, 2 ** 18]

export const aegisImporter: Importer = {
  canRead: ({ json }) => "header" in json && "db" in json,

  async readEntries({ json }, context) {
    if (Number(toText(json.version)) > FILE_VERSION) throw new ImportError("newerVersion")
    const database =
      typeof json.db === "string"
        ? await decryptDatabase(json.db, toObject(json.header), context)
        : toObject(json.db)
    if (!Array.isArray(database.entries)) throw new ImportError("damaged")

    const groupNames = indexNames(database.groups, "uuid")
    const entries = await mapRecords(toObjects(database.entries), context.onProgress, (record) =>
      readEntry(record, groupNames)
    )
    return { format: "aegis", entries }
  },
}

function readEntry(record: JsonObject, groupNames: Map<string, string>): ImportEntry {
  const info = toObject(record.info)
  // Database version 3 replaced the group's name with a list of ids.
  const groups = toTexts(record.groups).flatMap((id) => groupNames.get(id) ?? [])
  return {
    ...createOtpEntry({
      type: toText(record.type),
      issuer: toText(record.issuer),
      label: toText(record.name),
      parameters: {
        secret: toText(info.secret),
        algorithm: toText(info.algo),
        digits: toText(info.digits),
        period: toText(info.period),
        counter: toText(info.counter),
        pin: toText(info.pin),
      },
    }),
    notes: toText(record.note),
    favorite: record.favorite === true,
    fields: [{ name: FIELD_NAMES.folder, value: groups.join(", ") || toText(record.group) }],
  }
}

async function decryptDatabase(
  ciphertext: string,
  header: JsonObject,
  context: ImportContext
): Promise<JsonObject> {
  const masterKey = await unwrapMasterKey(header, context)
  const plaintext = runDecoder(() =>
    decryptValue(context.crypto, decodeBase64(ciphertext), masterKey, toObject(header.params))
  )
  if (!plaintext) throw new ImportError("damaged")
  return decodeDocument(context.crypto, plaintext).json
}

async function unwrapMasterKey(
  header: JsonObject,
  { crypto, getPassphrase }: ImportContext
): Promise<Uint8Array> {
  const slots = toObjects(header.slots).filter(({ type }) => type === PASSWORD_SLOT_TYPE)
  if (slots.length === 0 || slots.length > MAX_PASSWORD_SLOT_COUNT) throw new ImportError("damaged")

  for (const slot of slots) {
    const N = SCRYPT_COSTS.find((cost) => cost === slot.n)
    if (N === undefined || slot.r !== 8 || slot.p !== 1) throw new ImportError("damaged")
    const salt = runDecoder(() => hexToBytes(toText(slot.salt)))
    const parameters = { salt, N, r: slot.r, p: slot.p, keyLength: AES_KEY_LENGTH }
    const slotKey = await crypto.deriveScryptKey(getPassphrase(), parameters)
    const masterKey = runDecoder(() =>
      decryptValue(crypto, hexToBytes(toText(slot.key)), slotKey, toObject(slot.key_params))
    )
    if (masterKey) return masterKey
  }
  throw new ImportError("wrongPassphrase")
}

function decryptValue(
  crypto: CryptoProvider,
  ciphertext: Uint8Array,
  key: Uint8Array,
  { nonce, tag }: JsonObject
): Uint8Array | null {
  const taggedCiphertext = concatBytes(ciphertext, hexToBytes(toText(tag)))
  return crypto.decryptAesGcm(taggedCiphertext, { key, nonce: hexToBytes(toText(nonce)) })
}
