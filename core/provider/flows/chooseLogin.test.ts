import { describe, expect, it } from "vitest"

import { buildSettings, buildTotp } from "@test/builders"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import { buildFillRequest, buildShopLogin, IOS_CALLER } from "@test/provider/requests"

const login = buildShopLogin({ totp: buildTotp() })

describe("listing accounts", () => {
  const workLogin = buildShopLogin({ id: "work", username: "orders@work.example" })

  it("lists the account that was filled last first", async () => {
    const phone = await createProviderPhone({ items: [login, workLogin] })
    await phone.openSheet(buildFillRequest({ itemId: "work" }))

    const { view } = await phone.openSheet(buildFillRequest({ itemId: null }))

    expect(view.rows.map(({ id }) => id)).toEqual(["work", "shop-login"])
  })

  it("does not offer a login without a password to a password request", async () => {
    const phone = await createProviderPhone({ items: [buildShopLogin({ password: "" })] })

    const { view } = await phone.openSheet({
      kind: "getPassword",
      caller: IOS_CALLER,
      itemId: "shop-login",
    })

    expect(view.rows).toEqual([])
  })

  it("lists the site's accounts when the suggested one has been deleted", async () => {
    const phone = await createProviderPhone({ items: [workLogin] })

    const { view } = await phone.openSheet(buildFillRequest())

    expect(view.rows.map(({ id }) => id)).toEqual(["work"])
  })

  it("asks which account to use when hidden names made the suggestions identical", async () => {
    const settings = buildSettings({ hidesAccountNames: true })
    const phone = await createProviderPhone({ items: [login, workLogin], settings })

    const { view } = await phone.openSheet(buildFillRequest())

    expect(view.rows).toHaveLength(2)
  })

  it("narrows a search as the user types", async () => {
    const phone = await createProviderPhone({ items: [login, workLogin] })
    const sheet = await phone.openSheet(buildFillRequest({ itemId: null }), "search")

    await sheet.controller.editField("query", "ORDERS")

    expect(sheet.view.rows.map(({ id }) => id)).toEqual(["work"])
  })

  it("puts no secret into the view", async () => {
    const phone = await createProviderPhone({ items: [login] })

    const { view } = await phone.openSheet(buildFillRequest({ itemId: null }))

    expect(JSON.stringify(view)).not.toMatch(new RegExp(`${login.password}|${login.totp.secret}`))
  })
})
