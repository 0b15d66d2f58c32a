import { readFileSync } from "node:fs"
import { describe, expect, it } from "vitest"

import { decryptBackup } from "@core/backup/backupEncryption"
import { parseBackupFile } from "@core/backup/parseBackupFile"
import { nodeCrypto } from "@dev/nodeCrypto"

import { createPhone, readStoredVault } from "./createPhone"

const DATA_KEY = new Uint8Array(32).fill(7)
const PASSPHRASE = "release fixture passphrase"

describe.each(["v1"])("format %s", (version) => {
  const readFixture = (name) => readFileSync(`test/fixtures/releases/${version}/${name}`)
  const expectedVault = JSON.parse(readFixture("expectedVault.json").toString())

  it("opens the stored vault whole", async () => {
    const phone = await createPhone()
    await phone.services.keyStore.wrapKey("deviceCredential", DATA_KEY)
    phone.services.vaultStorage.writeReplica(0, new Uint8Array(readFixture("replica.bin")))

    expect(await readStoredVault(phone)).toEqual(expectedVault)
  })

  it("opens the backup whole", async () => {
    const { backupFile } = parseBackupFile(nodeCrypto, readFixture("backup.json"))

    expect(await decryptBackup(nodeCrypto, backupFile, PASSPHRASE)).toEqual(expectedVault)
  })
})
