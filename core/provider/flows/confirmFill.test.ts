import { describe, expect, it } from "vitest"

import { CHROME } from "@dev/services/FakeCredentialRequests"
import { readStoredItems, readStoredVault } from "@test/createPhone"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import {
  buildFillRequest,
  buildShopLogin,
  buildSignInFields,
  OTHER_CERTIFICATE_HASH,
  SHOP_APP,
  SHOP_PACKAGE,
} from "@test/provider/requests"

const items = [buildShopLogin()]
const linkedItems = [buildShopLogin({ appPackages: [SHOP_PACKAGE] })]

function buildPageRequest(origin: string | null, app = CHROME) {
  return buildFillRequest({ app, fields: buildSignInFields(origin) })
}

function buildAppRequest(app = SHOP_APP) {
  return {
    kind: "getPassword",
    caller: { platform: "android", app },
    itemId: "shop-login",
  } as const
}

describe("a page", () => {
  it("gets the login of its parent domain without a question", async () => {
    const phone = await createProviderPhone({ items })

    const { response } = await phone.openSheet(buildPageRequest("https://login.shop.example"))

    expect(response.kind).toBe("form")
  })

  it("names both sides before a lookalike gets the login", async () => {
    const phone = await createProviderPhone({ items })

    const { view } = await phone.openSheet(buildPageRequest("https://notshop.example"))

    expect(view.details.map(({ value }) => value)).toEqual([
      "https://notshop.example",
      "shop.example",
    ])
  })

  it("is not added to a login that is used once", async () => {
    const phone = await createProviderPhone({ items })

    const { response } = await phone.openSheet(
      buildPageRequest("https://outlet.example"),
      "fillOnce"
    )

    expect(response.kind).toBe("form")
    expect(await readStoredItems(phone)).toMatchObject([{ websites: ["shop.example"] }])
  })

  it("is added to a login from the search when the user remembers it", async () => {
    const phone = await createProviderPhone({ items })
    const request = { ...buildPageRequest("https://www.outlet.example"), itemId: null }

    await phone.openSheet(request, "search", "shop-login", "fillAndRemember")

    expect(await readStoredItems(phone)).toMatchObject([
      { websites: ["shop.example", "outlet.example"] },
    ])
  })

  it("needs a confirmation that cannot be remembered over plain http", async () => {
    const phone = await createProviderPhone({ items })

    const { view } = await phone.openSheet(buildPageRequest("http://shop.example"))

    expect(view.notice.text).toContain("isn’t encrypted")
    expect(view.buttons.map(({ id }) => id)).toEqual(["fillOnce"])
  })

  it.each([
    ["a listed browser", CHROME],
    ["an unlisted browser", SHOP_APP],
  ])("without a domain never links the login to %s", async (_name, app) => {
    const phone = await createProviderPhone({ items })

    const { view } = await phone.openSheet(buildPageRequest(null, app))

    expect(view.buttons.map(({ id }) => id)).toEqual(["fillOnce"])
  })
})

describe("a WebView or an unlisted browser", () => {
  it("is flagged for having Chrome's package name and another certificate", async () => {
    const phone = await createProviderPhone({ items })
    const app = { ...CHROME, certificateHashes: [OTHER_CERTIFICATE_HASH] }

    const { view } = await phone.openSheet(buildFillRequest({ app }))

    expect(view.notice.text).toContain("may be a fake")
  })

  it("is named beside the site that it claims", async () => {
    const phone = await createProviderPhone({ items })

    const { view } = await phone.openSheet(buildFillRequest({ app: SHOP_APP }))

    expect(view.details[0].value).toBe("https://shop.example, inside Shop (example.shop.app)")
  })

  it("does not get its app's login while it shows another site", async () => {
    const phone = await createProviderPhone({ items: linkedItems })

    const { view } = await phone.openSheet(buildPageRequest("https://ads.example", SHOP_APP))

    expect(view.key).toBe("confirmFill")
  })

  it("is trusted by its certificate once the user says so", async () => {
    const phone = await createProviderPhone({ items })

    const { response } = await phone.openSheet(
      buildFillRequest({ app: SHOP_APP }),
      "trustBrowser",
      "trust"
    )

    expect(response.kind).toBe("form")
    expect((await readStoredVault(phone)).trustedBrowsers).toEqual([SHOP_PACKAGE])
  })
})

describe("an app", () => {
  it("is flagged when it has a linked package name and another certificate", async () => {
    const phone = await createProviderPhone({ items: linkedItems })

    const { view } = await phone.openSheet(
      buildAppRequest({ ...SHOP_APP, certificateHashes: [OTHER_CERTIFICATE_HASH] })
    )

    expect(view.notice.text).toContain("may be a fake")
  })

  it("stays linked after it rotates its signing key", async () => {
    const phone = await createProviderPhone({ items: linkedItems })
    const certificateHashes = [OTHER_CERTIFICATE_HASH, SHOP_PACKAGE.certificateHash]

    const { response } = await phone.openSheet(buildAppRequest({ ...SHOP_APP, certificateHashes }))

    expect(response.kind).toBe("password")
  })

  it("cannot be remembered when its certificate is unreadable", async () => {
    const phone = await createProviderPhone({ items: linkedItems })

    const { view } = await phone.openSheet(buildAppRequest({ ...SHOP_APP, certificateHashes: [] }))

    expect(view.buttons.map(({ id }) => id)).toEqual(["fillOnce"])
  })

  it("completes an imported link with its certificate when the user remembers it", async () => {
    const appPackages = [{ ...SHOP_PACKAGE, certificateHash: null }]
    const phone = await createProviderPhone({ items: [buildShopLogin({ appPackages })] })

    await phone.openSheet(buildAppRequest(), "fillAndRemember")

    expect(await readStoredItems(phone)).toMatchObject([{ appPackages: [SHOP_PACKAGE] }])
  })

  it("cannot hide its package name with its label", async () => {
    const phone = await createProviderPhone({ items })

    const { view } = await phone.openSheet(
      buildAppRequest({ ...SHOP_APP, label: "Bank\n\n\u202e" })
    )

    expect(view.details[0].value).toBe("Bank (example.shop.app)")
  })
})
