import { BackHandler } from "react-native"
import { act, screen } from "@testing-library/react-native"

import { encryptBackup } from "@core/backup/backupEncryption"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildLogin, buildNote, buildPasskey, buildTotp, buildVault } from "@test/builders"
import { createPhone, readStoredItems } from "@test/createPhone"

import { fillField, openDrawerEntry, pressControl, renderApp, renderUnlockedApp } from "./renderApp"

const PASSPHRASE = "moss on the north side"
const items = [
  buildLogin({ totp: buildTotp() }),
  buildLogin({ title: "Bank" }),
  buildLogin({ title: "Forum" }),
  buildPasskey(),
  buildNote(),
]
let backupFile

beforeAll(async () => {
  const bytes = await encryptBackup(nodeCrypto, buildVault({ items }), PASSPHRASE)
  backupFile = { name: "fernkey-backup.json", bytes }
})

async function exportBackup(passphrase = PASSPHRASE, repetition = passphrase) {
  await openDrawerEntry("Backup")
  await pressControl("Export backup")
  await fillField("Passphrase", passphrase)
  await fillField("Repeat passphrase", repetition)
  await pressControl("Choose where to save")
}

async function openBackup({ services }, file, passphrase = PASSPHRASE) {
  services.files.fileToPick = file
  await pressControl("Choose file")
  await fillField("Passphrase", passphrase)
  await pressControl("Open backup")
}

it("acceptance 9: restores all five items on a wiped phone", async () => {
  const { services } = await renderUnlockedApp({ items })
  await exportBackup()
  await screen.findByText("Backup saved")
  screen.unmount()
  const wipedPhone = await renderApp(await createPhone())

  await pressControl("Restore from a backup")
  await openBackup(wipedPhone, services.files.savedFiles[0])
  await pressControl("Restore")

  expect(await screen.findByPlaceholderText("Search 5 items")).toBeOnTheScreen()
  expect(await readStoredItems(wipedPhone)).toEqual(items)
})

it("acceptance 9: changes nothing after a wrong passphrase", async () => {
  const phone = await renderUnlockedApp({ items })
  const storedBytes = phone.services.vaultStorage.readReplica(0)
  await openDrawerEntry("Backup")
  await pressControl("Import a backup")

  await openBackup(phone, backupFile, "moss on the south side")

  expect(await screen.findByText("Wrong passphrase or damaged file")).toBeOnTheScreen()
  expect(phone.services.vaultStorage.readReplica(0)).toEqual(storedBytes)
})

it("merges a backup into the open vault", async () => {
  const phone = await renderUnlockedApp({ items: [items[0], buildNote()] })
  await openDrawerEntry("Backup")
  await pressControl("Import a backup")

  await openBackup(phone, backupFile)
  await pressControl("Import")

  expect(screen.getByText("4 added, 0 updated.")).toBeOnTheScreen()
  expect(await readStoredItems(phone)).toHaveLength(6)
})

it("replaces a vault whose key is lost", async () => {
  const phone = await createPhone({ items: [buildNote()] })
  phone.device.resetScreenLock()
  await renderApp(phone)

  await pressControl("Import")
  await openBackup(phone, backupFile)
  await pressControl("Replace and restore")

  expect(await screen.findByPlaceholderText("Search 5 items")).toBeOnTheScreen()
})

it("returns from the passphrase to the choice of file on Android back", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener")
  const { services } = await renderApp(await createPhone())
  services.files.fileToPick = backupFile
  await pressControl("Restore from a backup")
  await pressControl("Choose file")
  const [, pressBack] = addListener.mock.lastCall

  await act(async () => pressBack(undefined))

  expect(screen.getByRole("button", { name: "Choose file" })).toBeOnTheScreen()
})

it("exports an empty vault", async () => {
  await renderUnlockedApp()

  await exportBackup()

  expect(await screen.findByText("0 items")).toBeOnTheScreen()
})

it("shows the backup's time once it is saved", async () => {
  await renderUnlockedApp({ items })

  await exportBackup()
  await pressControl("Done")

  expect(screen.getByText("Last backup just now")).toBeOnTheScreen()
})

it.each([
  ["eleven char", "eleven char", "Use at least 12 characters."],
  [PASSPHRASE, "something else", "The two passphrases don’t match."],
])("refuses passphrase %j repeated as %j", async (passphrase, repetition, expectedMessage) => {
  await renderUnlockedApp()

  await exportBackup(passphrase, repetition)

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})

it("reports a file that could not be written", async () => {
  const { device } = await renderUnlockedApp({ items })
  device.set({ isDiskFull: true })

  await exportBackup()

  expect(await screen.findByText(/Couldn’t save the backup/)).toBeOnTheScreen()
})

it("reports a file saved to another drive while the phone is full", async () => {
  const { device, services } = await renderUnlockedApp({ items })
  device.set({ isDiskFull: true })
  services.files.saveFile = async () => ({ kind: "ok" })

  await exportBackup()

  expect(await screen.findByText("Backup saved")).toBeOnTheScreen()
})

it("hides the reminder once it is dismissed", async () => {
  await renderUnlockedApp({ items })

  await pressControl("Dismiss Back up your vault")

  expect(screen.queryByText("Back up your vault")).not.toBeOnTheScreen()
})
