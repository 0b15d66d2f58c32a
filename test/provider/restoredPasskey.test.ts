import { expect, it } from "vitest"

import { SessionStore } from "@app/stores/SessionStore"
import { decryptBackup, encryptBackup } from "@core/backup/backupEncryption"
import { nodeCrypto } from "@dev/nodeCrypto"
import { readStoredVault } from "@test/createPhone"
import { decodeJson } from "@test/encoding"
import { verifyCeremonies } from "@test/relyingParty"

import { createProviderPhone } from "./createProviderPhone"
import { buildCreatePasskeyRequest, buildGetPasskeyRequest } from "./requests"

const PASSPHRASE = "moss on the north side"

it("signs in on a new phone with a passkey restored from a backup", async () => {
  const oldPhone = await createProviderPhone({})
  const creation = await oldPhone.openSheet(buildCreatePasskeyRequest(), "save")
  const bytes = await encryptBackup(nodeCrypto, await readStoredVault(oldPhone), PASSPHRASE)
  const backup = await decryptBackup(nodeCrypto, decodeJson(bytes), PASSPHRASE)
  const newPhone = await createProviderPhone()
  await new SessionStore(newPhone.services).create(backup)

  const signIn = await newPhone.openSheet(
    buildGetPasskeyRequest({}, { itemId: backup.items[0].id })
  )

  const { verified } = await verifyCeremonies(creation.response, signIn.response)
  expect(verified).toBe(true)
})
