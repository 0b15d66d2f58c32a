import { buildLogin, buildNote, buildTotp } from "@test/builders"
import {
  fillField,
  openDrawerEntry,
  openVault,
  pressButton,
  setDevice,
} from "@test/e2e/support/phone"

import { captureScreen, test } from "./captureScreen"

test("vault list", async ({ page }) => {
  await openVault(page)
  await captureScreen(page, "vault-reminders")
  await pressButton(page, "Dismiss Back up your vault")
  await pressButton(page, "Dismiss Turn on autofill")
  await captureScreen(page, "vault-list")
  await page.getByRole("tab", { name: "Codes" }).click()
  await captureScreen(page, "vault-codes")
  await page.getByRole("searchbox").fill("zebra")
  await captureScreen(page, "vault-no-results")
  await pressButton(page, "Show all items")
  await pressButton(page, "Open menu")
  await captureScreen(page, "vault-drawer")
})

test("item detail", async ({ page }) => {
  await openVault(page)
  await pressButton(page, /^GitHub/)
  await page.getByText("Strong").waitFor()
  await captureScreen(page, "item-login")
  await pressButton(page, /^ann-dev/)
  await captureScreen(page, "item-passkey")
  await pressButton(page, "Back")
  await pressButton(page, /^Password history/)
  await captureScreen(page, "item-history")
  await pressButton(page, "Back")
  await pressButton(page, "Delete login")
  await captureScreen(page, "item-delete")
  await pressButton(page, "Cancel")
  await pressButton(page, "Show Password")
  await pressButton(page, "Copy Password")
  await captureScreen(page, "item-login-revealed")
})

test("editors", async ({ page }) => {
  await openVault(page, {})
  await captureScreen(page, "vault-empty")
  await pressButton(page, "Add")
  await captureScreen(page, "vault-add")
  await pressButton(page, /^Add login/)
  await fillField(page, "Website 1", "not a site")
  await pressButton(page, "Save")
  await captureScreen(page, "editor-errors")
  await fillField(page, "Title", "Mail")
  await fillField(page, "Username", "ann@mail.example")
  await fillField(page, "Website 1", "mail.example")
  await pressButton(page, "Generate password")
  await page.getByText("Strong").waitFor()
  await captureScreen(page, "editor-generator")
  await pressButton(page, "Use this password")
  await pressButton(page, "Show Password")
  await captureScreen(page, "editor-login")
  await pressButton(page, "Close")
  await captureScreen(page, "editor-discard")
  await pressButton(page, "Discard")

  await pressButton(page, "Add")
  await pressButton(page, /^Add note/)
  await fillField(page, "Title", "Home Wi-Fi")
  await fillField(page, "Note", "Network: Fernhouse\nPassword: moss-on-the-north-side")
  await setDevice(page, { isDiskFull: true })
  await pressButton(page, "Save")
  await captureScreen(page, "editor-note-save-failed")
})

test("long text and other scripts", async ({ page }) => {
  const items = [
    buildLogin({
      title: "A municipal water and sewage customer portal with a very long name",
      username: "annabelle.rivera-featherstonehaugh@accounts.department.example",
      password: "x7#Kq".repeat(12),
      websites: ["customer-self-service.water-and-sewage.municipality.example"],
      totp: buildTotp({ digits: 8 }),
      notes: "Meter 00418. Read it on the first of each month. ".repeat(4),
    }),
    buildLogin({ title: "東京銀行", username: "山田太郎" }),
    buildLogin({ title: "بنك المدينة", username: "ليلى" }),
    buildNote({ title: "Заметка", body: "Код от подъезда 4816. ".repeat(30) }),
  ]
  await openVault(page, { items })
  await captureScreen(page, "vault-long-text")
  await pressButton(page, /^A municipal/)
  await pressButton(page, "Show Password")
  await captureScreen(page, "item-long-text")
  await pressButton(page, "Back")
  await pressButton(page, /^Заметка/)
  await captureScreen(page, "item-note")
  await pressButton(page, "Back")
  await page.getByRole("tab", { name: "Passkeys" }).click()
  await captureScreen(page, "vault-no-passkeys")
})

test("settings", async ({ page }) => {
  await openVault(page, {})
  await openDrawerEntry(page, "Settings")
  await captureScreen(page, "settings")
  await pressButton(page, /^Auto-lock/)
  await captureScreen(page, "settings-auto-lock")
  await pressButton(page, "Close")
  await pressButton(page, "About")
  await captureScreen(page, "settings-about")
  await pressButton(page, "Open-source licenses")
  await captureScreen(page, "settings-licenses")
  await page.getByRole("button", { name: /MIT$/ }).first().click()
  await captureScreen(page, "settings-license-text")
})
