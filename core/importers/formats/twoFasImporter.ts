// The backup of 2FAS Authenticator, schema versions 1 to 4.

import { decodeBase64 } from "@core/crypto/bytes"
import { AES_KEY_LENGTH } from "@core/crypto/CryptoProvider"
import { parseJson } from "@core/parseJson"

import { createOtpEntry } from "../entries/createOtpEntry"
import { FIELD_NAMES } from "../entries/customFields"
import type { ImportEntry } from "../entries/ImportEntry"
import type { ImportContext, Importer } from "../Importer"
import { ImportError, runDecoder } from "../ImportError"
import { indexNames, type JsonObject, toObject, toObjects, toText } from "../input/json"
import { parseTime } from "../input/parseTime"
import { mapRecords } from "../progress"

const MAX_SCHEMA_VERSION = 4
const PBKDF2_ITERATION_COUNT = 10_000

export const twoFasImporter: Importer = {
  canRead: ({ json }) =>
    "schemaVersion" in json && ("services" in json || "servicesEncrypted" in json),

  async readEntries({ json }, context) {
    if (Number(toText(json.schemaVersion)) > MAX_SCHEMA_VERSION) {
      throw new ImportError("newerVersion")
    }
    const encryptedText = toText(json.servicesEncrypted)
    const services = encryptedText ? await decryptServices(encryptedText, context) : json.services
    if (!Array.isArray(services)) throw new ImportError("damaged")

    const groupNames = indexNames(json.groups, "id")
    const entries = await mapRecords(toObjects(services), context.onProgress, (service) =>
      readService(service, groupNames)
    )
    return { format: "twoFas", entries }
  },
}

function readService(service: JsonObject, groupNames: Map<string, string>): ImportEntry {
  const otp = toObject(service.otp)
  return {
    ...createOtpEntry({
      type: toText(otp.tokenType) || "totp",
      issuer: toText(service.name) || toText(otp.issuer),
      label: toText(otp.account) || toText(otp.label),
      parameters: {
        secret: toText(service.secret),
        algorithm: toText(otp.algorithm),
        digits: toText(otp.digits),
        period: toText(otp.period),
        counter: toText(otp.counter),
      },
    }),
    updatedAt: parseTime(service.updatedAt),
    fields: [{ name: FIELD_NAMES.folder, value: groupNames.get(toText(service.groupId)) ?? "" }],
  }
}

/** `encryptedText` is `ciphertext:salt:nonce`, each part in base64. */
async function decryptServices(
  encryptedText: string,
  { crypto, getPassphrase }: ImportContext
): Promise<unknown> {
  const [ciphertext, salt, nonce] = runDecoder(() => encryptedText.split(":", 3).map(decodeBase64))
  if (!ciphertext || !salt || !nonce) throw new ImportError("damaged")

  const key = await crypto.derivePbkdf2Key(getPassphrase(), {
    salt,
    algorithm: "SHA256",
    iterationCount: PBKDF2_ITERATION_COUNT,
    keyLength: AES_KEY_LENGTH,
  })
  const plaintext = runDecoder(() => crypto.decryptAesGcm(ciphertext, { key, nonce }))
  if (!plaintext) throw new ImportError("wrongPassphrase")
  return parseJson(crypto.decodeUtf8(plaintext))
}
