import { createDecipheriv, scryptSync } from "node:crypto"
import fc from "fast-check"
import { beforeAll, expect, it } from "vitest"

import { nodeCrypto } from "@dev/nodeCrypto"
import { buildLogin, buildNote, buildPasskey, buildTotp, buildVault } from "@test/builders"
import { decodeJson } from "@test/encoding"

import { decryptBackup, encryptBackup } from "./backupEncryption"
import { parseBackupFile } from "./parseBackupFile"

const PASSPHRASE = "caf\u00e9 on the corner"
const vault = buildVault({
  items: [buildLogin({ totp: buildTotp() }), buildPasskey(), buildNote()],
})
let backupFile

beforeAll(async () => {
  backupFile = decodeJson(await encryptBackup(nodeCrypto, vault, PASSPHRASE))
})

function parseText(text) {
  return parseBackupFile(nodeCrypto, nodeCrypto.encodeUtf8(text))
}

it("can be decrypted with node:crypto alone, as the documentation describes", () => {
  const { version, kdf, kdfParams, salt, nonce, itemCount, ciphertext } = backupFile
  const { N, r, p } = kdfParams
  const key = scryptSync(PASSPHRASE, Buffer.from(salt, "base64"), 32, { N, r, p, maxmem: 2 ** 29 })
  const data = Buffer.from(ciphertext, "base64")
  const decipher = createDecipheriv("aes-256-gcm", key, Buffer.from(nonce, "base64"))
  decipher.setAAD(Buffer.from(["fernkey-backup", version, kdf, N, r, p, salt, itemCount].join(":")))
  decipher.setAuthTag(data.subarray(-16))

  const plaintext = Buffer.concat([decipher.update(data.subarray(0, -16)), decipher.final()])

  expect(JSON.parse(plaintext.toString())).toEqual(vault)
})

it("stores its scrypt parameters", () => {
  expect(backupFile.kdfParams).toEqual({ N: 131072, r: 8, p: 1 })
})

it("accepts the passphrase in decomposed form", async () => {
  expect(await decryptBackup(nodeCrypto, backupFile, PASSPHRASE.normalize("NFD"))).toEqual(vault)
})

it("rejects a changed header", async () => {
  expect(await decryptBackup(nodeCrypto, { ...backupFile, itemCount: 9 }, PASSPHRASE)).toBeNull()
})

it("does not write a backup that an import would refuse", async () => {
  const invalidVault = buildVault({ items: [buildLogin({ updatedAt: "never" })] })

  await expect(encryptBackup(nodeCrypto, invalidVault, PASSPHRASE)).rejects.toThrow("valid vault")
})

it("refuses a scrypt cost above the limit", () => {
  const kdfParams = { N: 2 ** 24, r: 8, p: 1 }

  expect(parseText(JSON.stringify({ ...backupFile, kdfParams }))).toEqual({ kind: "damaged" })
})

it("reports a newer version", () => {
  expect(parseText('{"version":2,"kdf":"argon2id"}')).toEqual({ kind: "newerVersion" })
})

it("reports a truncated file as damaged", () => {
  expect(parseText(JSON.stringify(backupFile).slice(0, 300))).toEqual({ kind: "damaged" })
})

it("reports another app's export as not a backup", () => {
  expect(parseText("name,url,username,password")).toEqual({ kind: "notBackup" })
})

it("reads a file that an editor saved with indentation, CRLF and a byte order mark", () => {
  const text = `\ufeff${JSON.stringify(backupFile, null, 2).replaceAll("\n", "\r\n")}`

  expect(parseText(text)).toEqual({ kind: "ok", backupFile })
})

it("gives a typed failure or the original vault for any mutated file", async () => {
  const crypto = {
    ...nodeCrypto,
    deriveScryptKey: async (password) => nodeCrypto.computeSha256(password),
  }
  const text = crypto.decodeUtf8(await encryptBackup(crypto, vault, PASSPHRASE))
  const offset = fc.oneof(fc.nat(200), fc.nat(text.length))
  const insertion = fc.oneof(fc.string(), fc.constant("9".repeat(1_000_000)))

  await fc.assert(
    fc.asyncProperty(offset, fc.nat(8), insertion, async (start, deleteCount, insertedText) => {
      const result = parseText(
        text.slice(0, start) + insertedText + text.slice(start + deleteCount)
      )
      const content =
        result.kind === "ok" ? await decryptBackup(crypto, result.backupFile, PASSPHRASE) : null

      expect([null, vault]).toContainEqual(content)
    }),
    { seed: 1, numRuns: 300 }
  )
})
