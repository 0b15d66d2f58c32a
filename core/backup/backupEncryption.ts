import {
  AES_KEY_LENGTH,
  type AesGcmParameters,
  type CryptoProvider,
  GCM_NONCE_LENGTH,
} from "@core/crypto/CryptoProvider"
import { parseJson } from "@core/parseJson"
import type { Vault } from "@core/vault/model"

import {
  BACKUP_FORMAT_VERSION,
  type BackupFile,
  MAX_BACKUP_BYTE_LENGTH,
  parseBackupFile,
} from "./parseBackupFile"
import { vaultSchema } from "./vaultSchema"

export const MIN_PASSPHRASE_LENGTH = 12

const SCRYPT_PARAMETERS = { N: 2 ** 17, r: 8, p: 1 } as const
const SALT_LENGTH = 32

type BackupHeader = Omit<BackupFile, "ciphertext">

/** Returns the bytes of a backup file, after checking that an import can read them. */
export async function encryptBackup(
  crypto: CryptoProvider,
  vault: Vault,
  passphrase: string
): Promise<Uint8Array> {
  const header: BackupHeader = {
    version: BACKUP_FORMAT_VERSION,
    kdf: "scrypt",
    kdfParams: SCRYPT_PARAMETERS,
    salt: crypto.encodeBulkBase64(crypto.getRandomBytes(SALT_LENGTH)),
    nonce: crypto.encodeBulkBase64(crypto.getRandomBytes(GCM_NONCE_LENGTH)),
    itemCount: vault.items.length,
  }
  const key = await deriveKey(crypto, header, passphrase)
  const plaintext = crypto.encodeUtf8(JSON.stringify(vault))
  const ciphertext = crypto.encryptAesGcm(plaintext, getCipherParameters(crypto, header, key))
  const backupFile: BackupFile = { ...header, ciphertext: crypto.encodeBulkBase64(ciphertext) }
  const bytes = crypto.encodeUtf8(JSON.stringify(backupFile))

  assertReadable(crypto, bytes, key)
  return bytes
}

/** Returns null when `passphrase` is wrong or the file is damaged. */
export async function decryptBackup(
  crypto: CryptoProvider,
  backupFile: BackupFile,
  passphrase: string
): Promise<Vault | null> {
  return decryptWithKey(crypto, backupFile, await deriveKey(crypto, backupFile, passphrase))
}

function deriveKey(
  crypto: CryptoProvider,
  { kdfParams, salt }: BackupHeader,
  passphrase: string
): Promise<Uint8Array> {
  // Keyboards differ in whether they compose accented letters.
  return crypto.deriveScryptKey(crypto.encodeUtf8(passphrase.normalize("NFC")), {
    ...kdfParams,
    salt: crypto.decodeBulkBase64(salt),
    keyLength: AES_KEY_LENGTH,
  })
}

function getCipherParameters(
  crypto: CryptoProvider,
  header: BackupHeader,
  key: Uint8Array
): AesGcmParameters {
  const { version, kdf, kdfParams, salt, nonce, itemCount } = header
  const { N, r, p } = kdfParams
  const headerText = ["fernkey-backup", version, kdf, N, r, p, salt, itemCount].join(":")
  return {
    key,
    nonce: crypto.decodeBulkBase64(nonce),
    associatedData: crypto.encodeUtf8(headerText),
  }
}

function decryptWithKey(
  crypto: CryptoProvider,
  backupFile: BackupFile,
  key: Uint8Array
): Vault | null {
  const ciphertext = decodeCiphertext(crypto, backupFile)
  const plaintext =
    ciphertext && crypto.decryptAesGcm(ciphertext, getCipherParameters(crypto, backupFile, key))
  if (!plaintext) return null
  return vaultSchema.safeParse(parseJson(crypto.decodeUtf8(plaintext))).data ?? null
}

function decodeCiphertext(crypto: CryptoProvider, { ciphertext }: BackupFile): Uint8Array | null {
  try {
    return crypto.decodeBulkBase64(ciphertext)
  } catch {
    return null
  }
}

function assertReadable(crypto: CryptoProvider, bytes: Uint8Array, key: Uint8Array): void {
  if (bytes.length > MAX_BACKUP_BYTE_LENGTH) {
    throw new RangeError(
      `A backup holds at most ${MAX_BACKUP_BYTE_LENGTH} bytes, received ${bytes.length}`
    )
  }
  const result = parseBackupFile(crypto, bytes)
  if (result.kind !== "ok" || !decryptWithKey(crypto, result.backupFile, key)) {
    throw new Error("The new backup does not decrypt to a valid vault")
  }
}
