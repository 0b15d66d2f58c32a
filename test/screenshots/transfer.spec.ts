import { COSE_ED25519 } from "@core/vault/model"
import { createSampleLogins } from "@dev/sampleExports/createSampleLogins"
import { SAMPLE_WRITERS } from "@dev/sampleExports/sampleWriters"
import { buildLogin, buildPasskey } from "@test/builders"
import {
  fillField,
  openDrawerEntry,
  openVault,
  pickFile,
  pressButton,
} from "@test/e2e/support/phone"
import { encryptBitwardenFile } from "@test/importers/encryptExport"
import { buildBitwardenFile, buildBitwardenPasskey } from "@test/importers/importFile"

import { captureScreen, test } from "./captureScreen"

const LONG_TITLE =
  "Shared account of the allotment association’s tool shed and seed exchange 東京都 (do not change)"

function buildItem(name, uri, login = {}) {
  return {
    name,
    login: { username: "ann@mail.example", password: "pw", uris: [{ uri }], ...login },
  }
}

const exportFile = buildBitwardenFile(
  buildItem("GitHub", "https://github.com", { totp: "JBSWY3DPEHPK3PXP" }),
  buildItem("Spotify", "https://spotify.com"),
  buildItem("Mail", "https://mail.example", {
    fido2Credentials: [buildBitwardenPasskey({ counter: "7" })],
  }),
  buildItem(LONG_TITLE, "https://steampowered.com", { totp: "steam://JBSWY3DP" }),
  { type: 3, name: "Visa", card: { number: "4111111111111111" } },
  { name: "Old forum", deletedDate: "2026-01-01T00:00:00Z" },
  buildItem("Spotify", "https://www.spotify.com/login")
)

async function openImport(page) {
  await openVault(page, {})
  await openDrawerEntry(page, "Backup")
  await pressButton(page, /Chrome, Apple/)
}

async function scrollDown(page, distance) {
  await page.mouse.move(160, 300)
  await page.mouse.wheel(0, distance)
}

test("import from another app", async ({ page }) => {
  await openImport(page)
  await captureScreen(page, "import-choose")
  await pressButton(page, /Bitwarden$/)
  await captureScreen(page, "import-export-steps")
  await pressButton(page, "Done")
  await pressButton(page, /Apple Passwords$/)
  await captureScreen(page, "import-export-steps-no-passkeys")
  await pressButton(page, "Done")

  await pickFile(
    page,
    "Choose file",
    "bitwarden_export_20270108181500.json",
    JSON.stringify(exportFile)
  )
  await page.getByText("6 new items").waitFor()
  await captureScreen(page, "import-preview")
  await scrollDown(page, 520)
  await captureScreen(page, "import-preview-list")

  await pressButton(page, "Import 6 items")
  await captureScreen(page, "import-done")
  await scrollDown(page, 5000)
  await captureScreen(page, "import-done-list")

  await pressButton(page, "Back")
  await pickFile(page, "Choose file", "export.json", JSON.stringify(exportFile))
  await page.getByText("Nothing new to import").waitFor()
  await captureScreen(page, "import-nothing-new")
})

test("protected file and progress", async ({ page }) => {
  await openImport(page)
  const protectedFile = encryptBitwardenFile(buildBitwardenFile(), "moss")
  await pickFile(
    page,
    "Choose file",
    "bitwarden_encrypted_export.json",
    JSON.stringify(protectedFile)
  )
  await fillField(page, "Passphrase", "fern")
  await pressButton(page, "Open file")
  await page.getByText("Wrong passphrase or damaged file").waitFor()
  await captureScreen(page, "import-wrong-passphrase")

  await fillField(page, "Passphrase", "moss")
  await pressButton(page, "Open file")
  await page.getByText("This file has no items").waitFor()
  await captureScreen(page, "import-no-items")

  await pressButton(page, "Back")
  const session = await page.context().newCDPSession(page)
  await session.send("Emulation.setCPUThrottlingRate", { rate: 4 })
  await pickFile(
    page,
    "Choose file",
    "Passwords.xml",
    SAMPLE_WRITERS.keepassXml(createSampleLogins(10_000))
  )
  await page.locator("[aria-valuenow]:not([aria-valuenow='0'])").waitFor()
  await captureScreen(page, "import-progress")
})

test("refusals", async ({ page }) => {
  const files = {
    kdbx: Buffer.from("03d9a29a67fb4bb5", "hex"),
    argon2: JSON.stringify({ ...encryptBitwardenFile({}, ""), kdfType: 1 }),
    "not-utf8": Buffer.from("pässword", "latin1"),
    "stray-quote": 'name,password\nMail,"pw',
    "too-many": `name,password\n${"a,b\n".repeat(50_001)}`,
    unknown: "Milk, eggs, bread",
    backup: JSON.stringify({ kdf: "scrypt", ciphertext: "", itemCount: 0 }),
  }
  await openImport(page)
  for (const [name, content] of Object.entries(files)) {
    await pickFile(page, "Choose file", name, content)
    await page.getByRole("button", { name: /^(Choose another file|Import a backup)$/ }).waitFor()
    await captureScreen(page, `import-refused-${name}`)
    await pressButton(page, "Back")
  }
})

test("move to another app", async ({ page }) => {
  const rpId = "accounts.a-very-long-name-for-a-regional-savings-bank.example"
  await openVault(page, { items: [buildLogin(), buildPasskey({ rpId, algorithm: COSE_ED25519 })] })
  await openDrawerEntry(page, "Backup")
  await pressButton(page, /Move to another app/)
  await captureScreen(page, "move-incompatible-passkeys")
  await page.getByRole("radio", { name: /Credential Exchange/ }).click()
  await captureScreen(page, "move-format")

  await pressButton(page, "Export unencrypted file")
  await page.getByText("Export saved").waitFor()
  await captureScreen(page, "move-done")
})

test("move an empty vault", async ({ page }) => {
  await openVault(page, {})
  await openDrawerEntry(page, "Backup")
  await pressButton(page, /Move to another app/)
  await captureScreen(page, "move-empty")
})
