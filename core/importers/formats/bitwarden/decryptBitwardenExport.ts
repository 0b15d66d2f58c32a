import { areBytesEqual, concatBytes, decodeBase64 } from "@core/crypto/bytes"
import { AES_KEY_LENGTH, type CryptoProvider } from "@core/crypto/CryptoProvider"
import type { ImportContext } from "@core/importers/Importer"
import { ImportError, runDecoder } from "@core/importers/ImportError"
import { decodeDocument } from "@core/importers/input/decodeDocument"
import { type JsonObject, toText } from "@core/importers/input/json"

const KDF_TYPE_PBKDF2 = 0
const KDF_TYPE_ARGON2 = 1
/** The highest value that Bitwarden's settings accept. */
const MAX_ITERATION_COUNT = 2_000_000
/** AES-256-CBC with HMAC-SHA-256. The prefix is followed by `iv|ciphertext|mac` in base64. */
const CIPHER_TYPE_PREFIX = "2."

/** Returns the plain export inside a password-protected one. */
export async function decryptBitwardenExport(
  json: JsonObject,
  { crypto, getPassphrase }: ImportContext
): Promise<JsonObject> {
  if (json.passwordProtected !== true) throw new ImportError("bitwardenAccountRestricted")
  if (json.kdfType === KDF_TYPE_ARGON2) throw new ImportError("bitwardenArgon2")
  if (json.kdfType !== KDF_TYPE_PBKDF2 || !toText(json.data).startsWith(CIPHER_TYPE_PREFIX)) {
    throw new ImportError("newerVersion")
  }
  const iterationCount = Math.trunc(Number(toText(json.kdfIterations))) || 0
  if (iterationCount < 1 || iterationCount > MAX_ITERATION_COUNT) throw new ImportError("damaged")

  const key = await crypto.derivePbkdf2Key(getPassphrase(), {
    // The salt looks like base64, but Bitwarden uses it as text.
    salt: crypto.encodeUtf8(toText(json.salt)),
    algorithm: "SHA256",
    iterationCount,
    keyLength: AES_KEY_LENGTH,
  })
  if (!decryptValue(crypto, key, toText(json.encKeyValidation_DO_NOT_EDIT))) {
    throw new ImportError("wrongPassphrase")
  }
  const plaintext = decryptValue(crypto, key, toText(json.data))
  if (!plaintext) throw new ImportError("damaged")
  return decodeDocument(crypto, plaintext).json
}

/** Returns null when the MAC does not match. */
function decryptValue(crypto: CryptoProvider, key: Uint8Array, text: string): Uint8Array | null {
  const parts = text.slice(CIPHER_TYPE_PREFIX.length).split("|", 3)
  const [iv, ciphertext, mac] = runDecoder(() => parts.map(decodeBase64))
  if (!iv || !ciphertext || !mac) throw new ImportError("damaged")

  const macKey = expandKey(crypto, key, "mac")
  const expectedMac = crypto.computeHmac("SHA256", macKey, concatBytes(iv, ciphertext))
  if (!areBytesEqual(mac, expectedMac)) return null
  return runDecoder(() => crypto.decryptAesCbc(ciphertext, expandKey(crypto, key, "enc"), iv))
}

/** The first block of HKDF-Expand (RFC 5869). */
function expandKey(crypto: CryptoProvider, key: Uint8Array, info: string): Uint8Array {
  return crypto.computeHmac("SHA256", key, concatBytes(crypto.encodeUtf8(info), Uint8Array.of(1)))
}
