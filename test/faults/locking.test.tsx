import { QueryClient } from "@tanstack/react-query"
import { act, screen, waitFor } from "@testing-library/react-native"

import { SessionStore } from "@app/stores/SessionStore"
import { encryptBackup } from "@core/backup/backupEncryption"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildLogin, buildNote, buildPasskey, buildTotp, buildVault } from "@test/builders"
import { readStoredItems } from "@test/createPhone"
import { encryptBitwardenFile } from "@test/importers/encryptExport"
import { buildBitwardenFile, encodeFile } from "@test/importers/importFile"
import {
  fillField,
  openDrawerEntry,
  pressControl,
  renderUnlockedApp,
} from "@test/screens/renderApp"
import { openScanner, scanText } from "@test/screens/scanner"

import { findSecrets } from "./findSecrets"

const PASSPHRASE = "moss on the north side"
const NEW_PASSWORD = "tulip-gravel-9"
const login = buildLogin({ totp: buildTotp() })
const passkey = buildPasskey()
const note = buildNote({ body: "recovery-code-4" })
const items = [login, passkey, note]
const STORED_SECRETS = [login.password, login.totp.secret, passkey.privateKey, note.body]

afterEach(() => jest.restoreAllMocks())

/** Keeps a reference to each store, so that a store is checked even after the app has dropped it. */
async function startApp() {
  const unlock = jest.spyOn(SessionStore.prototype, "unlock")
  const mountQueryClient = jest.spyOn(QueryClient.prototype, "mount")
  const phone = await renderUnlockedApp({ items })
  const [session] = unlock.mock.contexts
  const { vaultStore } = session
  const stores = { session, vaultStore, queryClients: mountQueryClient.mock.contexts }
  return { ...phone, stores, dataKey: vaultStore.getDataKey() }
}

/** Locks the app while the next call of `service[methodName]` is pending. */
async function lockDuringCall({ stores }, service, methodName: string, startCall: () => unknown) {
  const method = service[methodName]
  let resumeCall
  const call = jest.spyOn(service, methodName).mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => (resumeCall = resolve))
    return method(...parameters)
  })
  await startCall()
  await waitFor(() => expect(call).toHaveBeenCalled())

  act(() => stores.session.lock())
  await act(async () => {
    resumeCall()
    await call.mock.results[0].value
  })
}

async function expectNoSecretInStores({ stores, dataKey }) {
  await screen.findByRole("button", { name: "Unlock" })
  const relayCaches = stores.queryClients.map((client) => [
    client.getMutationCache().getAll(),
    client.getQueryCache().getAll(),
  ])
  expect(findSecrets([stores, relayCaches], [...STORED_SECRETS, NEW_PASSWORD])).toEqual([])
  expect(dataKey).toEqual(new Uint8Array(dataKey.length))
}

it("finds the secrets of an unlocked vault", async () => {
  const { stores } = await startApp()

  expect(findSecrets(stores, STORED_SECRETS)).toEqual(STORED_SECRETS)
})

it.each([1, 2])("locks during replica write %i of a save", async (writeNumber) => {
  const app = await startApp()
  await pressControl(note.title)
  await pressControl("Edit")
  await fillField("Note", NEW_PASSWORD)
  const { writeReplica } = app.services.vaultStorage
  let writeCount = 0
  app.services.vaultStorage.writeReplica = (index, bytes) => {
    writeCount += 1
    if (writeCount === writeNumber) app.stores.session.lock()
    writeReplica(index, bytes)
  }

  await pressControl("Save")

  await expectNoSecretInStores(app)
  expect(await readStoredItems(app)).toMatchObject([login, passkey, { body: NEW_PASSWORD }])
})

it("locks during the import of another app's file", async () => {
  const app = await startApp()
  const file = buildBitwardenFile({ login: { password: NEW_PASSWORD } })
  const bytes = encodeFile(encryptBitwardenFile(file, PASSPHRASE))
  app.services.files.fileToPick = { name: "export.json", bytes }
  await openDrawerEntry("Backup")
  await pressControl(/Chrome, Apple/)
  await pressControl("Choose file")
  await fillField("Passphrase", PASSPHRASE)

  await lockDuringCall(app, app.services.crypto, "derivePbkdf2Key", () => pressControl("Open file"))

  await expectNoSecretInStores(app)
  expect(await readStoredItems(app)).toEqual(items)
})

it("locks during the import of a backup", async () => {
  const app = await startApp()
  const backup = buildVault({ items: [buildLogin({ password: NEW_PASSWORD })] })
  const bytes = await encryptBackup(nodeCrypto, backup, PASSPHRASE)
  app.services.files.fileToPick = { name: "backup.json", bytes }
  await openDrawerEntry("Backup")
  await pressControl("Import a backup")
  await pressControl("Choose file")
  await fillField("Passphrase", PASSPHRASE)

  await lockDuringCall(app, app.services.crypto, "deriveScryptKey", () =>
    pressControl("Open backup")
  )

  await expectNoSecretInStores(app)
  expect(await readStoredItems(app)).toEqual(items)
})

describe("an approval", () => {
  async function openApproval() {
    const app = await startApp()
    const relay = app.services.relay.loadRelay()
    app.services.relay.loadRelay = () => relay
    await openScanner()
    await scanText(app, app.relay.createSession().code)
    return { ...app, relayClient: relay.client }
  }

  it("locks during the biometric prompt", async () => {
    const app = await openApproval()

    await lockDuringCall(app, app.services.keyStore, "unwrapKey", () => pressControl("Approve"))

    await expectNoSecretInStores(app)
    expect(await readStoredItems(app)).toEqual(items)
  })

  it("locks during the request to the relay", async () => {
    const app = await openApproval()

    await lockDuringCall(app, app.relayClient, "approveSession", () => pressControl("Approve"))

    await expectNoSecretInStores(app)
    expect(await readStoredItems(app)).toEqual([
      login,
      { ...passkey, lastUsedAt: expect.any(String) },
      note,
    ])
  })
})
