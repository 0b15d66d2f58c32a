import { expect, type Page, test as baseTest } from "@playwright/test"

import { COSE_ED25519 } from "@core/vault/model"
import { SHOP_ACCOUNT } from "@dev/sampleVault/sampleData"
import { getReplicaPath } from "@dev/services/createFakeVaultStorage"
import { FakeDevice, getKeyPath } from "@dev/services/FakeDevice"
import { buildLogin, buildPasskey } from "@test/builders"
import { readStoredVault } from "@test/createPhone"
import { generateHandle } from "@test/relay/phoneSteps"

import { fillField, getPromptCount, openDrawerEntry, openVault, pressButton } from "./support/phone"
import { openScanner, scanImage } from "./support/scanner"
import {
  addVirtualAuthenticator,
  expectSignedIn,
  openSite,
  submitCredentials,
} from "./support/site"

/** `phone` is the app, and `laptop` is a browser that shares nothing with it. */
const test = baseTest.extend<{ phone: Page; laptop: Page }>({
  phone: async ({ page }, use) => {
    await openVault(page, {
      items: [buildLogin({ websites: ["shop.localhost"], ...SHOP_ACCOUNT })],
    })
    await use(page)
  },
  laptop: async ({ browser }, use) => {
    const page = await browser.newPage({ viewport: { width: 1280, height: 800 } })
    await use(page)
    await page.close()
  },
})

async function showQrCode(laptop: Page, path: string) {
  await openSite(laptop, path)
  return laptop.getByRole("img", { name: "Sign-in QR code" }).screenshot()
}

async function scanQrCode(phone: Page, png: Buffer) {
  await openScanner(phone)
  await scanImage(phone, png)
}

async function linkAccount(phone: Page) {
  const handle = generateHandle()
  await openDrawerEntry(phone, "Linked account")
  await fillField(phone, "Handle", handle)
  await pressButton(phone, "Link account")
  await phone.getByText("No approvals yet").waitFor()
  await pressButton(phone, "Back")
  return handle
}

async function readVault(phone: Page) {
  const paths = [getKeyPath("deviceCredential"), getReplicaPath(0), getReplicaPath(1)]
  const files = await phone.evaluate(
    (filePaths) => filePaths.map((path) => [path, window.fernkey.device.disk.get(path)] as const),
    paths
  )
  return readStoredVault({ device: new FakeDevice(new Map(files)) })
}

test("acceptance 6: an approval signs the other screen in, and its code works once", async ({
  phone,
  laptop,
}) => {
  const qrCode = await showQrCode(laptop, "/fernkey")
  await scanQrCode(phone, qrCode)
  const promptCount = await getPromptCount(phone)

  await pressButton(phone, "Approve")

  await expectSignedIn(laptop, SHOP_ACCOUNT.username, "Password, approved on your phone")
  expect(await getPromptCount(phone)).toBe(promptCount + 1)

  await pressButton(phone, "Back to vault")
  await scanQrCode(phone, qrCode)

  await expect(phone.getByText("Already used")).toBeVisible()
})

test("an account mismatch ends as a denial on the other screen", async ({ phone, laptop }) => {
  await scanQrCode(phone, await showQrCode(laptop, "/fernkey?account=bob@mail.example"))

  await expect(phone.getByText("Account or site does not match — refused")).toBeVisible()
  await expect(laptop.getByRole("heading", { name: "Sign-in denied" })).toBeVisible()
})

test("an approval signs in with the site's passkey", async ({ page, laptop }) => {
  const username = `${generateHandle()}@mail.example`
  const authenticator = await addVirtualAuthenticator(laptop)
  await openSite(laptop, "/sign-up")
  await submitCredentials(laptop, "Create account", { username, password: "a long password" })
  await pressButton(laptop, "Add a passkey")
  await laptop.getByText("Passkey added").waitFor()
  const [credential] = await authenticator.listPasskeys()
  // The site prefers Ed25519 and Chromium keeps a counter, so this resembles an imported passkey.
  const passkey = buildPasskey({ ...credential, algorithm: COSE_ED25519, userName: username })
  await openVault(page, { items: [passkey] })
  await pressButton(laptop, "Sign out")
  await laptop.getByRole("heading", { name: "Welcome back" }).waitFor()

  await scanQrCode(page, await showQrCode(laptop, "/fernkey"))
  await pressButton(page, "Approve")

  await expectSignedIn(laptop, username, "Passkey, approved on your phone")
})

test("the linked account signs in by QR code and lists the approval", async ({ phone, laptop }) => {
  const handle = await linkAccount(phone)
  await scanQrCode(phone, await showQrCode(laptop, "/fernkey?method=linkedAccount"))

  await pressButton(phone, "Approve")

  await expectSignedIn(laptop, handle, "Fernkey account")
  await pressButton(phone, "Back to vault")
  await openDrawerEntry(phone, "Linked account")
  await expect(phone.getByText(/Approved .* on Pixel 9/)).toBeVisible()
})

test("the linked account signs in with its passkey on the relay's page", async ({
  phone,
  laptop,
}) => {
  const handle = await linkAccount(phone)
  const authenticator = await addVirtualAuthenticator(laptop)
  await authenticator.addPasskey((await readVault(phone)).linkedAccount.passkey)
  await openSite(laptop, "/fernkey?method=linkedAccount")

  await pressButton(laptop, "Use my Fernkey passkey")
  await pressButton(laptop, "Continue with passkey")

  await expectSignedIn(laptop, handle, "Fernkey account")
})
