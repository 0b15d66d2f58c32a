import { encryptBackup } from "@core/backup/backupEncryption"
import { nodeCrypto } from "@dev/nodeCrypto"
import { createSampleItems } from "@dev/sampleVault/createSampleItems"
import { buildVault } from "@test/builders"
import {
  fillField,
  openDrawerEntry,
  openVault,
  pickFile,
  pressButton,
} from "@test/e2e/support/phone"

import { captureScreen, test } from "./captureScreen"

const PASSPHRASE = "moss on the north side"
const FILE_NAME = "fernkey-backup-2027-01-08.json"
const items = createSampleItems(nodeCrypto)

async function chooseBackup(page) {
  const bytes = await encryptBackup(nodeCrypto, buildVault({ items }), PASSPHRASE)
  await pickFile(page, /^Choose/, FILE_NAME, bytes)
}

async function enterPassphrase(page, passphrase, expectedText) {
  await fillField(page, "Passphrase", passphrase)
  await pressButton(page, "Open backup")
  await page.getByText(expectedText).waitFor()
}

test("backup export", async ({ page }) => {
  await openVault(page)
  await openDrawerEntry(page, "Backup")
  await captureScreen(page, "backup")
  await pressButton(page, "Export backup")
  await fillField(page, "Passphrase", PASSPHRASE)
  await fillField(page, "Repeat passphrase", PASSPHRASE)
  await page.getByText("Strong").waitFor()
  await captureScreen(page, "backup-export")
  await pressButton(page, "Choose where to save")
  await page.getByText("Backup saved").waitFor()
  await captureScreen(page, "backup-export-done")
  await pressButton(page, "Done")
  await captureScreen(page, "backup-up-to-date")
})

test("backup import", async ({ page }) => {
  await openVault(page, { items: items.slice(12) })
  await openDrawerEntry(page, "Backup")
  await pressButton(page, /^Import a backup/)
  await captureScreen(page, "backup-choose")
  await pickFile(page, /^Choose/, FILE_NAME, '{"version":2,"kdf":"scrypt"}')
  await captureScreen(page, "backup-newer-version")
  await chooseBackup(page)
  await enterPassphrase(page, "not the passphrase", "Wrong passphrase")
  await captureScreen(page, "backup-wrong-passphrase")
  await enterPassphrase(page, PASSPHRASE, "in this backup")
  await captureScreen(page, "backup-import-preview")
  await pressButton(page, "Import")
  await captureScreen(page, "backup-import-done")
})

test("restore after a lost key", async ({ page }) => {
  await openVault(page, {})
  await pressButton(page, "Lock vault")
  await page.evaluate(() => window.fernkey.device.resetScreenLock())
  await pressButton(page, "Unlock")
  await pressButton(page, "Import")
  await chooseBackup(page)
  await enterPassphrase(page, PASSPHRASE, "in this backup")
  await captureScreen(page, "backup-restore-preview")
})
