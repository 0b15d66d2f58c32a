import { act, screen, waitFor } from "@testing-library/react-native"

import { MAX_IMPORT_BYTE_LENGTH } from "@core/importers/limits"
import { buildLogin, buildPasskey } from "@test/builders"
import { readStoredItems } from "@test/createPhone"
import { encryptBitwardenFile } from "@test/importers/encryptExport"
import { buildBitwardenFile, encodeFile, importFile } from "@test/importers/importFile"

import { fillField, openDrawerEntry, pressControl, renderUnlockedApp } from "./renderApp"

const CSV = "name,url,username,password\nBank,bank.example,ann,pw\nNAS,ssh://nas,root,pw"
const protectedFile = encryptBitwardenFile(buildBitwardenFile({ name: "Bank" }), "moss")

async function chooseFile(content, vaultFields = {}) {
  const phone = await renderUnlockedApp(vaultFields)
  phone.services.files.fileToPick = { name: "export.txt", bytes: encodeFile(content) }
  await openDrawerEntry("Backup")
  await pressControl(/Chrome, Apple/)
  await pressControl("Choose file")
  return phone
}

async function openExport(items = [buildLogin()]) {
  const phone = await renderUnlockedApp({ items })
  await openDrawerEntry("Backup")
  await pressControl(/Move to another app/)
  return phone
}

describe("import from another app", () => {
  it("previews the format and the warnings before it writes anything", async () => {
    const phone = await chooseFile(CSV)

    expect(await screen.findByText("Chrome CSV")).toBeVisible()
    expect(screen.getByText(/An address isn’t a website/)).toBeOnTheScreen()
    expect(await readStoredItems(phone)).toEqual([])
  })

  it("adds the items to the vault in one save", async () => {
    const login = buildLogin()
    const phone = await chooseFile(CSV, { items: [login] })
    const writeReplica = jest.spyOn(phone.services.vaultStorage, "writeReplica")

    await pressControl("Import 2 items")

    expect(writeReplica.mock.calls.map(([replicaIndex]) => replicaIndex).sort()).toEqual([0, 1])
    expect(await readStoredItems(phone)).toMatchObject([login, { title: "Bank" }, { title: "NAS" }])
  })

  it("reminds the user to delete an unencrypted file", async () => {
    await chooseFile(CSV)

    await pressControl("Import 2 items")

    expect(screen.getByText(/“export.txt” isn’t encrypted/)).toBeVisible()
  })

  it("keeps the preview when the save fails", async () => {
    const { device } = await chooseFile(CSV)
    device.set({ isDiskFull: true })

    await pressControl("Import 2 items")

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByText("2 new items")).toBeVisible()
  })

  it("says so when the vault already has every item", async () => {
    await chooseFile("name,url,username,password\nMail,mail.example,ann,pw", {
      items: [buildLogin({ password: "pw" })],
    })

    expect(await screen.findByText("Nothing new to import")).toBeVisible()
  })

  it("opens a protected file after a wrong passphrase", async () => {
    await chooseFile(protectedFile)
    await fillField("Passphrase", "fern")
    await pressControl("Open file")
    await screen.findByText("Wrong passphrase or damaged file")

    await fillField("Passphrase", "moss")
    await pressControl("Open file")

    expect(await screen.findByText("1 new item")).toBeVisible()
  })

  it("drops a file that the user leaves while it is being decrypted", async () => {
    const { services } = await chooseFile(protectedFile)
    const { derivePbkdf2Key } = services.crypto
    let finishDerivation
    jest.spyOn(services.crypto, "derivePbkdf2Key").mockImplementationOnce(async (...parameters) => {
      const key = await derivePbkdf2Key(...parameters)
      return new Promise((resolve) => (finishDerivation = () => resolve(key)))
    })
    await fillField("Passphrase", "moss")
    await pressControl("Open file")
    await waitFor(() => expect(finishDerivation).toBeDefined())

    await pressControl("Back")
    await act(async () => finishDerivation())

    expect(screen.getByRole("button", { name: "Choose file" })).toBeVisible()
  })

  it("leads from a Fernkey backup to the backup import", async () => {
    await chooseFile({ kdf: "scrypt", ciphertext: "", itemCount: 0 })
    await screen.findByText("That’s a Fernkey backup")

    await pressControl("Import a backup")

    expect(await screen.findByText("Choose your backup file")).toBeVisible()
  })

  it("refuses a file above the size limit", async () => {
    await chooseFile(new Uint8Array(MAX_IMPORT_BYTE_LENGTH + 1))

    expect(await screen.findByText(/The limit is 50 MB/)).toBeVisible()
  })
})

describe("move to another app", () => {
  it("saves the vault in the selected format", async () => {
    const { services } = await openExport()

    await pressControl(/Credential Exchange/, "radio")
    await pressControl("Export unencrypted file")

    expect(await screen.findByText("Export saved")).toBeVisible()
    expect(await importFile(services.files.savedFiles[0].bytes)).toMatchObject({
      format: "cxf",
      items: [{ title: "Mail" }],
    })
  })

  it("saves nothing without the biometric confirmation", async () => {
    const { device, services } = await openExport()
    device.set({ biometricResult: "cancelled" })

    await pressControl("Export unencrypted file")

    expect(services.files.savedFiles).toEqual([])
  })

  it("names a passkey that the format leaves out", async () => {
    await openExport([buildPasskey({ userName: "bob", signCount: 7 })])

    await pressControl(/Credential Exchange/, "radio")

    expect(screen.getByText(/bob · shop.example\s+This format doesn’t allow/)).toBeVisible()
  })

  it("reports a failed save", async () => {
    const { device } = await openExport()
    device.set({ isDiskFull: true })

    await pressControl("Export unencrypted file")

    expect(await screen.findByText(/Couldn’t save the file/)).toBeOnTheScreen()
  })
})
