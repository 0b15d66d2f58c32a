import { act, fireEvent, screen } from "@testing-library/react-native"

import { putItems } from "@core/vault/operations"
import { buildLogin, NOW } from "@test/builders"
import { openStoredVault, readStoredItems } from "@test/createPhone"

import { fillField, pressControl, renderUnlockedApp } from "./renderApp"
import { scanText, SETUP_CODE } from "./scanner"

async function openLoginEditor() {
  await pressControl("Add")
  await pressControl("Add login")
}

describe("login editor", () => {
  it("names a website that cannot be parsed, and saves nothing", async () => {
    const phone = await renderUnlockedApp()
    await openLoginEditor()
    await fillField("Title", "Mail")
    await fillField("Website 1", "not a site")

    await pressControl("Save")

    expect(await screen.findByText(/“not a site” isn’t a web address/)).toBeOnTheScreen()
    expect(await readStoredItems(phone)).toEqual([])
  })

  it("shows the first code of a new login that has 2FA", async () => {
    const phone = await renderUnlockedApp()
    await openLoginEditor()
    await fillField("Title", "Mail")
    await pressControl("Add 2FA")
    await scanText(phone, SETUP_CODE)

    await pressControl("Save")

    expect(await screen.findByRole("button", { name: "Copy One-time code" })).toBeOnTheScreen()
  })

  it("requires a title", async () => {
    await renderUnlockedApp()
    await openLoginEditor()

    await pressControl("Save")

    expect(await screen.findByText("Enter a title.")).toBeOnTheScreen()
  })

  it("reports a failed save and keeps the form", async () => {
    const { device } = await renderUnlockedApp()
    device.set({ isDiskFull: true })
    await openLoginEditor()
    await fillField("Title", "Mail")

    await pressControl("Save")

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Mail")
  })

  it("moves the old password to the history when a generated one is saved", async () => {
    const phone = await renderUnlockedApp({ items: [buildLogin({ password: "old" })] })
    await pressControl("Mail")
    await pressControl("Edit")

    await pressControl("Generate password")
    await pressControl("Use this password")
    await pressControl("Save")

    const [login] = await readStoredItems(phone)
    expect(login).toMatchObject({
      password: expect.stringMatching(/^.{20}$/),
      history: [{ password: "old" }],
    })
  })

  it("removes a website", async () => {
    const phone = await renderUnlockedApp({
      items: [buildLogin({ websites: ["a.example", "b.example"] })],
    })
    await pressControl("Mail")
    await pressControl("Edit")

    await pressControl("Remove website 2")
    await pressControl("Save")

    expect(await readStoredItems(phone)).toMatchObject([{ websites: ["a.example"] }])
  })

  it("keeps a password that autofill changed while the form was open", async () => {
    const login = buildLogin()
    const phone = await renderUnlockedApp({ items: [login] })
    await pressControl("Mail")
    await pressControl("Edit")
    await fillField("Title", "Work mail")
    const { repository } = await openStoredVault(phone)
    repository.update((vault) => putItems(vault, [{ ...login, password: "from autofill" }], NOW))
    await act(async () => phone.device.leaveApp(5))

    await pressControl("Save")

    expect(await readStoredItems(phone)).toMatchObject([
      { title: "Work mail", password: "from autofill" },
    ])
  })

  it("reveals an existing password on focus", async () => {
    await renderUnlockedApp({ items: [buildLogin()] })
    await pressControl("Mail")
    await pressControl("Edit")

    fireEvent(screen.getByLabelText("Password"), "focus")

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false)
  })

  it("keeps a draft across a lock after a second editor has closed", async () => {
    const { device, services } = await renderUnlockedApp()
    await openLoginEditor()
    await fillField("Title", "Draft")
    await act(async () => services.links.openLink("otpauth://totp/Ex:ann?secret=JBSWY3DPEHPK3PXP"))
    await pressControl("Save as a new login")
    await pressControl("Edit")
    await pressControl("Close")

    await act(async () => device.leaveApp(61))

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Draft")
  })

  it("asks before it discards an edited form", async () => {
    await renderUnlockedApp()
    await openLoginEditor()
    await fillField("Title", "Mail")

    await pressControl("Close")

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
  })

  it("saves a draft that an auto-lock interrupted twice", async () => {
    const phone = await renderUnlockedApp({ items: [buildLogin()] })
    await pressControl("Mail")
    await pressControl("Edit")
    await fillField("Password", "draft")
    await fillField("Website 1", "post.example")

    await act(async () => phone.device.leaveApp(61))
    await act(async () => phone.device.leaveApp(61))
    await pressControl("Save")

    expect(phone.device.promptCount).toBe(3)
    expect(await readStoredItems(phone)).toMatchObject([
      { password: "draft", websites: ["post.example"] },
    ])
  })
})

describe("note editor", () => {
  async function saveNote(body) {
    await pressControl("Add")
    await pressControl("Add note")
    await fillField("Title", "Diary")
    await fillField("Note", body)
    await pressControl("Save")
  }

  it("saves a body of 20,000 characters", async () => {
    const phone = await renderUnlockedApp()

    await saveNote("x".repeat(20_000))

    expect(await readStoredItems(phone)).toMatchObject([{ body: "x".repeat(20_000) }])
  })

  it("refuses a longer body", async () => {
    await renderUnlockedApp()

    await saveNote("x".repeat(20_001))

    expect(
      await screen.findByText("Too long: 20,001 characters. The limit is 20,000.")
    ).toBeOnTheScreen()
  })
})
