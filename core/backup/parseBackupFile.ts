import * as z from "zod"

import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { parseJson } from "@core/parseJson"

export const BACKUP_FORMAT_VERSION = 1
export const MAX_BACKUP_MEGABYTES = 200
export const MAX_BACKUP_BYTE_LENGTH = MAX_BACKUP_MEGABYTES * 1024 * 1024

// `z.base64()` calls `atob`, which not every engine has.
const base64Schema = z
  .string()
  .regex(/^[A-Za-z0-9+/]*={0,2}$/)
  .refine((text) => text.length % 4 === 0)

const versionSchema = z.object({ version: z.int(), kdf: z.string() })

const backupFileSchema = z.object({
  version: z.literal(BACKUP_FORMAT_VERSION),
  kdf: z.literal("scrypt"),
  // The bounds keep a hostile file from demanding more than 256 MiB of memory.
  kdfParams: z.object({
    N: z.literal([2 ** 14, 2 ** 15, 2 ** 16, 2 ** 17, 2 ** 18]),
    r: z.literal(8),
    p: z.int().min(1).max(4),
  }),
  salt: base64Schema.max(88),
  nonce: base64Schema.length(16),
  itemCount: z.int().nonnegative(),
  ciphertext: z.string(),
})

export type BackupFile = z.infer<typeof backupFileSchema>

export type BackupFileResult =
  | { kind: "ok"; backupFile: BackupFile }
  | { kind: "newerVersion" }
  | { kind: "damaged" }
  | { kind: "notBackup" }

/** Reads the unencrypted structure of a backup. Nothing in the result is authenticated yet. */
export function parseBackupFile(crypto: CryptoProvider, bytes: Uint8Array): BackupFileResult {
  const text = crypto.decodeUtf8(bytes)
  const json = parseJson(text)
  const version = versionSchema.safeParse(json).data?.version ?? BACKUP_FORMAT_VERSION
  if (version > BACKUP_FORMAT_VERSION) return { kind: "newerVersion" }

  const backupFile = backupFileSchema.safeParse(json).data
  if (backupFile) return { kind: "ok", backupFile }
  // A truncated backup is no longer JSON, but it still has its header.
  return /"kdf":\s*"scrypt"/.test(text) ? { kind: "damaged" } : { kind: "notBackup" }
}
