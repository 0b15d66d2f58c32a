import { expect } from "@playwright/test"

import { buildLogin } from "@test/builders"

import { BANK_URL, expectHeading, LOGIN_FORM, test, USERNAME_STEP } from "./support/extension"
import {
  captureQrCode,
  deliverLogin,
  denyRequest,
  scanRequest,
  SENT_LOGIN,
} from "./support/extensionCode"
import { openVault, pressButton } from "./support/phone"
import { openScanner, scanImage } from "./support/scanner"
import { openSite } from "./support/site"

const OTHER_URL = "https://other.example/"

/** Returns a handle to the list of plaintexts that the worker decrypts from now on. */
function recordPlaintexts(worker) {
  return worker.evaluateHandle(() => {
    const plaintexts = []
    const decrypt = crypto.subtle.decrypt.bind(crypto.subtle)
    crypto.subtle.decrypt = async (...parameters) => {
      const plaintext = await decrypt(...parameters)
      plaintexts.push(new TextDecoder().decode(plaintext))
      return plaintext
    }
    return plaintexts
  })
}

test("acceptance 8: the page receives only the one matching login", async ({
  page: phone,
  desktop,
}) => {
  await openVault(phone, {
    items: [
      buildLogin({ id: "a", title: "Mail", websites: ["mail.example"] }),
      buildLogin({
        id: "b",
        title: "Bank",
        websites: ["bank.example"],
        notes: "PIN 4921",
        ...SENT_LOGIN,
      }),
      buildLogin({ id: "c", title: "Lookalike", websites: ["mybank.example"] }),
    ],
  })
  await desktop.openPage(LOGIN_FORM)
  const plaintexts = await recordPlaintexts(desktop.browser.worker)
  const popup = await desktop.openPopup()

  await openScanner(phone)
  await scanImage(phone, await captureQrCode(popup))
  await expect(phone.getByRole("radio")).toHaveText([/Bank/])
  await pressButton(phone, "Send")

  await expect(phone.getByText("Sent", { exact: true })).toBeVisible()
  await expect(desktop.tab.getByLabel("Username")).toHaveValue(SENT_LOGIN.username)
  await expect(desktop.tab.getByLabel("Password")).toHaveValue(SENT_LOGIN.password)
  expect((await plaintexts.jsonValue()).map((text) => JSON.parse(text))).toEqual([SENT_LOGIN])
})

test("fills a two-step login after one scan, with the popup closed", async ({ desktop }) => {
  await openSite(desktop.tab, "/two-step")
  const popup = await desktop.openPopup()
  const request = await scanRequest(popup)
  await desktop.closePopup(popup)

  await deliverLogin(request)
  await expect(desktop.tab.getByLabel("Email")).toHaveValue(SENT_LOGIN.username)
  await pressButton(desktop.tab, "Continue")

  await expect(desktop.tab.getByLabel("Password")).toHaveValue(SENT_LOGIN.password)
})

test("discards the password of a two-step login on request", async ({ desktop }) => {
  await desktop.openPage(USERNAME_STEP)
  const popup = await desktop.openPopup()
  await deliverLogin(await scanRequest(popup))

  await pressButton(popup, "Discard password")

  await expectHeading(popup, "Password discarded")
})

// activeTab covers every port of a host, so there only the page script's own check applies.
for (const destinationUrl of [OTHER_URL, "https://bank.example:8443/"]) {
  test(`fills nothing after the tab moves to ${destinationUrl}`, async ({ desktop }) => {
    await desktop.openPage(LOGIN_FORM)
    const popup = await desktop.openPopup()
    const request = await scanRequest(popup)
    await desktop.openPage(LOGIN_FORM, destinationUrl)

    await deliverLogin(request)

    await expectHeading(popup, "The page changed")
    await expect(desktop.tab.getByLabel("Username")).toBeEmpty()
    await expect(desktop.tab.getByLabel("Password")).toBeEmpty()
  })
}

test("shows the same code when the popup is opened again", async ({ desktop }) => {
  await desktop.openPage(LOGIN_FORM)
  const popup = await desktop.openPopup()
  const firstRequest = await scanRequest(popup)
  await desktop.closePopup(popup)

  const secondRequest = await scanRequest(await desktop.openPopup())

  expect(secondRequest.jws).toBe(firstRequest.jws)
})

test("asks for the new origin after the tab moves", async ({ desktop }) => {
  await desktop.openPage(LOGIN_FORM, BANK_URL)
  const popup = await desktop.openPopup()
  await scanRequest(popup)
  await desktop.closePopup(popup)
  await desktop.openPage(LOGIN_FORM, OTHER_URL)

  const request = await scanRequest(await desktop.openPopup())

  expect(request.site.origin).toBe("https://other.example")
})

test("offers a new code from the same browser after a denial", async ({ desktop }) => {
  await desktop.openPage(LOGIN_FORM)
  const popup = await desktop.openPopup()
  const deniedRequest = await scanRequest(popup)
  await denyRequest(deniedRequest)
  await expectHeading(popup, "Request denied")

  await pressButton(popup, "New code")

  const newRequest = await scanRequest(popup)
  expect(newRequest.sessionId).not.toBe(deniedRequest.sessionId)
  expect(newRequest.browserId).toBe(deniedRequest.browserId)
})

test("stores nothing but the browser id, even while it holds a password", async ({ desktop }) => {
  await desktop.openPage(USERNAME_STEP)
  const popup = await desktop.openPopup()
  const request = await scanRequest(popup)

  await deliverLogin(request)
  await expectHeading(popup, "Username filled")

  const storage = await popup.evaluate(async () => ({
    ...(await chrome.storage.local.get()),
    ...(await chrome.storage.session.get()),
    ...(await chrome.storage.sync.get()),
    ...localStorage,
    ...sessionStorage,
    ...(await indexedDB.databases()),
  }))
  expect(storage).toEqual({ browserId: request.browserId })
})

test("contacts only the relay, which never sees the browser id", async ({ desktop }) => {
  await desktop.openPage(LOGIN_FORM)
  const calls = []
  desktop.browser.context.on("request", (call) => call.url().startsWith("http") && calls.push(call))
  const popup = await desktop.openPopup()
  const request = await scanRequest(popup)

  await deliverLogin(request)
  await expectHeading(popup, "Login filled")

  const origins = new Set(calls.map((call) => new URL(call.url()).origin))
  const traffic = calls.map((call) => [call.url(), call.headers(), call.postData()])
  expect([...origins]).toEqual([process.env.RELAY_URL])
  expect(JSON.stringify(traffic)).not.toContain(request.browserId)
})

// Chromium can leave a suggested key unassigned without reporting an error.
test("has a keyboard shortcut assigned", async ({ desktop }) => {
  const popup = await desktop.openPopup()

  const commands = await popup.evaluate(() => chrome.commands.getAll())

  expect(commands).toMatchObject([
    { name: "_execute_action", shortcut: expect.stringMatching(/F$/) },
  ])
})
