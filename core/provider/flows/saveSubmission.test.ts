import { describe, expect, it } from "vitest"

import { putItems } from "@core/vault/operations"
import { NOW } from "@test/builders"
import { openStoredVault, readStoredItems } from "@test/createPhone"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import { APP_CALLER, buildSaveRequest, buildShopLogin, SHOP_PACKAGE } from "@test/provider/requests"

const login = buildShopLogin()
const { username } = login

describe("saving what the user typed", () => {
  it("saves a new login for the site", async () => {
    const phone = await createProviderPhone({})

    await phone.openSheet(buildSaveRequest({ username: " bob ", password: " typed " }), "save")

    expect(await readStoredItems(phone)).toMatchObject([
      { title: "shop.example", username: "bob", password: " typed ", websites: ["shop.example"] },
    ])
  })

  it("links an app's login to its package and certificate", async () => {
    const phone = await createProviderPhone({})

    await phone.openSheet(
      { kind: "savePassword", caller: APP_CALLER, username, password: "typed" },
      "save"
    )

    expect(await readStoredItems(phone)).toMatchObject([
      { title: "Shop", websites: [], appPackages: [SHOP_PACKAGE] },
    ])
  })

  it("joins the two steps of a login", async () => {
    const phone = await createProviderPhone({})

    await phone.openSheet(buildSaveRequest({ username }, { password: "typed" }), "save")

    expect(await readStoredItems(phone)).toMatchObject([{ username, password: "typed" }])
  })

  it("takes no username from a step on another origin", async () => {
    const phone = await createProviderPhone({})
    const request = buildSaveRequest({ username }, { password: "typed" })
    request.steps[0][0].webOrigin = "https://other.example"

    await phone.openSheet(request, "save")

    expect(await readStoredItems(phone)).toMatchObject([{ username: "" }])
  })

  it("updates the same account and keeps its old password in the history", async () => {
    const phone = await createProviderPhone({ items: [login] })

    await phone.openSheet(
      buildSaveRequest({ username: username.toUpperCase(), password: "changed" }),
      "update"
    )

    expect(await readStoredItems(phone)).toMatchObject([
      { password: "changed", history: [{ password: login.password }] },
    ])
  })

  it("keeps an edit that the app made while the sheet was open", async () => {
    const phone = await createProviderPhone({ items: [login] })
    const { controller } = await phone.openSheet(
      buildSaveRequest({ username, password: "changed" })
    )
    const { repository } = await openStoredVault(phone)
    repository.update((vault) => putItems(vault, [{ ...login, notes: "edited" }], NOW))

    await controller.performAction("update")

    expect(await readStoredItems(phone)).toMatchObject([{ password: "changed", notes: "edited" }])
  })

  it("finds the account of a change-password form by its current password", async () => {
    const workLogin = buildShopLogin({ id: "work", title: "Work", password: "work-password" })
    const phone = await createProviderPhone({ items: [login, workLogin] })

    const { view } = await phone.openSheet(
      buildSaveRequest({ "current-password": "work-password", "new-password": "changed" })
    )

    expect(view.title).toBe("Update the password for “Work”?")
  })

  it("does not let an unlinked app update a site's login", async () => {
    const phone = await createProviderPhone({ items: [login] })

    const { view } = await phone.openSheet({
      kind: "savePassword",
      caller: APP_CALLER,
      username,
      password: "changed",
    })

    expect(view.key).toBe("newLogin")
  })

  it("asks nothing when the login is already saved", async () => {
    const phone = await createProviderPhone({ items: [login] })

    const { response } = await phone.openSheet(
      buildSaveRequest({ username, password: login.password })
    )

    expect(response).toEqual({ kind: "done" })
  })

  it("refuses a password that the browser has masked", async () => {
    const phone = await createProviderPhone({ items: [login] })

    const { response } = await phone.openSheet(buildSaveRequest({ username, password: "•••••••d" }))

    expect(response).toEqual({ kind: "error", name: "TypeError" })
  })

  it("shows a missing title beside its field", async () => {
    const phone = await createProviderPhone({})
    const sheet = await phone.openSheet(buildSaveRequest({ username, password: "typed" }))

    await sheet.controller.editField("title", " ")
    await sheet.controller.performAction("save")

    expect(sheet.view.fields[0].error).toBe("Enter a title.")
  })

  it.each([
    ["a new login", []],
    ["a changed password", [login]],
  ])("asks before the close button discards %s", async (_name, items) => {
    const phone = await createProviderPhone({ items })
    const sheet = await phone.openSheet(buildSaveRequest({ username, password: "typed" }))

    sheet.controller.close()

    expect(sheet.view.title).toBe("Leave without saving?")
  })

  it("saves the same draft after a failed attempt", async () => {
    const phone = await createProviderPhone({})
    phone.device.set({ isDiskFull: true })
    const sheet = await phone.openSheet(buildSaveRequest({ username, password: "typed" }), "save")
    phone.device.set({ isDiskFull: false })

    await sheet.controller.performAction("save")

    expect(await readStoredItems(phone)).toMatchObject([{ password: "typed" }])
  })
})
