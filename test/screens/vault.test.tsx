import { screen } from "@testing-library/react-native"

import { buildLogin, buildNote, buildPasskey, buildTotp } from "@test/builders"
import { readStoredItems } from "@test/createPhone"

import { fillField, openDrawerEntry, pressControl, renderUnlockedApp } from "./renderApp"

describe("vault list", () => {
  it("acceptance 2: lists a new login and finds it by search", async () => {
    await renderUnlockedApp()
    await pressControl("Add")
    await pressControl("Add login")
    await fillField("Title", "Mail")
    await fillField("Website 1", "mail.example")
    await pressControl("Save")
    expect(await screen.findByText("mail.example")).toBeOnTheScreen()

    await fillField("Search", "mai")

    expect(screen.getByRole("button", { name: "Mail" })).toBeOnTheScreen()
  })

  it("names the query that has no results", async () => {
    await renderUnlockedApp({ items: [buildLogin()] })

    await fillField("Search", "zebra")

    expect(screen.getByText(/Nothing here matches “zebra”/)).toBeOnTheScreen()
  })

  it("shows only notes under the Notes chip", async () => {
    await renderUnlockedApp({ items: [buildLogin({ title: "Mail" }), buildNote({ title: "PIN" })] })

    await pressControl("Notes", "tab")

    expect(screen.getByText("PIN")).toBeOnTheScreen()
    expect(screen.queryByText("Mail")).not.toBeOnTheScreen()
  })

  it("copies a row's code as a secret", async () => {
    const { device } = await renderUnlockedApp({ items: [buildLogin({ totp: buildTotp() })] })

    await pressControl(/^Copy code/)

    expect(device.clipboard).toEqual({
      text: expect.stringMatching(/^\d{6}$/),
      clearAfterSeconds: 30,
    })
  })
})

describe("item detail", () => {
  it("masks the password until it is revealed", async () => {
    await renderUnlockedApp({ items: [buildLogin({ password: "hunter" })] })
    await pressControl("Mail")
    expect(screen.queryByText("hunter")).not.toBeOnTheScreen()

    await pressControl("Show Password")

    expect(screen.getByText("hunter")).toBeOnTheScreen()
  })

  it("copies the password with the clear time chosen in Settings", async () => {
    const { device } = await renderUnlockedApp({ items: [buildLogin({ password: "hunter" })] })
    await openDrawerEntry("Settings")
    await pressControl("Clear clipboard")
    await pressControl("10 s", "radio")
    await pressControl("Back")

    await pressControl("Mail")
    await pressControl("Copy Password")

    expect(device.clipboard).toEqual({ text: "hunter", clearAfterSeconds: 10 })
  })

  it("moves a favorite to its own section", async () => {
    await renderUnlockedApp({ items: [buildLogin()] })
    await pressControl("Mail")

    await pressControl("Add to favorites")
    await pressControl("Back")

    expect(screen.getByText("Favorites")).toBeOnTheScreen()
  })

  it("warns that deleting a login deletes its 2FA code", async () => {
    await renderUnlockedApp({ items: [buildLogin({ totp: buildTotp() })] })
    await pressControl("Mail")

    await pressControl("Delete login")

    expect(screen.getByText(/Its 2FA code is deleted too/)).toBeOnTheScreen()
  })

  it("keeps the passkey of a deleted login", async () => {
    const passkey = buildPasskey({ loginId: "login" })
    const phone = await renderUnlockedApp({ items: [buildLogin({ id: "login" }), passkey] })
    await pressControl("Mail")

    await pressControl("Delete login")
    await pressControl("Delete")

    expect(await readStoredItems(phone)).toEqual([{ ...passkey, loginId: null }])
  })

  it("deletes the passkey too when the user chooses so", async () => {
    const items = [buildLogin({ id: "login" }), buildPasskey({ loginId: "login" })]
    const phone = await renderUnlockedApp({ items })
    await pressControl("Mail")

    await pressControl("Delete login")
    await pressControl("Also delete its passkey", "switch")
    await pressControl("Delete")

    expect(await readStoredItems(phone)).toEqual([])
  })
})
