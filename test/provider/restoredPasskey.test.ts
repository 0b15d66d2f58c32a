import { verifyAuthenticationResponse, verifyRegistrationResponse } from "@simplewebauthn/server"
import { expect, it } from "vitest"

import { SessionStore } from "@app/stores/SessionStore"
import { decryptBackup, encryptBackup } from "@core/backup/backupEncryption"
import { nodeCrypto } from "@dev/nodeCrypto"
import { readStoredVault } from "@test/createPhone"

import { createProviderPhone } from "./createProviderPhone"
import {
  buildCreatePasskeyRequest,
  buildGetPasskeyRequest,
  CHALLENGE,
  SHOP_ORIGIN,
} from "./requests"

const PASSPHRASE = "moss on the north side"
const expected = {
  expectedChallenge: CHALLENGE,
  expectedOrigin: SHOP_ORIGIN,
  expectedRPID: "shop.example",
}

it("signs in on a new phone with a passkey restored from a backup", async () => {
  const oldPhone = await createProviderPhone({})
  const creation = await oldPhone.openSheet(buildCreatePasskeyRequest(), "save")
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expected,
    response: JSON.parse(creation.response.responseJson),
  })
  const bytes = await encryptBackup(nodeCrypto, await readStoredVault(oldPhone), PASSPHRASE)
  const backup = await decryptBackup(
    nodeCrypto,
    JSON.parse(nodeCrypto.decodeUtf8(bytes)),
    PASSPHRASE
  )
  const newPhone = await createProviderPhone()
  await new SessionStore(newPhone.services).create(backup)

  const signIn = await newPhone.openSheet(
    buildGetPasskeyRequest({}, { itemId: backup.items[0].id })
  )

  const { verified } = await verifyAuthenticationResponse({
    ...expected,
    response: JSON.parse(signIn.response.responseJson),
    credential: registrationInfo.credential,
  })
  expect(verified).toBe(true)
})
