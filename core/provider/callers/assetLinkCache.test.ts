import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { buildLogin } from "@test/builders"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import {
  APP_CALLER,
  ASSET_LINKS_URL,
  buildFillRequest,
  buildShopLogin,
  buildStatements,
  OTHER_CERTIFICATE_HASH,
  SHOP_APP,
  SHOP_PACKAGE,
} from "@test/provider/requests"

const FIFTEEN_DAYS_MS = 15 * 24 * 3_600_000

const items = [buildShopLogin(), buildLogin()]
const request = { kind: "getPassword", caller: APP_CALLER, itemId: "shop-login" } as const

function buildListRequest(appFields) {
  return {
    kind: "getPassword",
    caller: { platform: "android", app: { ...SHOP_APP, ...appFields } },
  } as const
}

async function createPhoneWithCachedLink() {
  const phone = await createProviderPhone({ items })
  phone.serveFile(ASSET_LINKS_URL, buildStatements())
  await phone.openSheet(request)
  return phone
}

describe("a site's statements", () => {
  it.each([
    ["native fields", request],
    ["WebView", buildFillRequest({ app: SHOP_APP })],
  ])("let a listed app's %s have the login without a question", async (_name, appRequest) => {
    const phone = await createProviderPhone({ items })
    phone.serveFile(ASSET_LINKS_URL, buildStatements())

    const { response } = await phone.openSheet(appRequest)

    expect(JSON.stringify(response)).toContain("shop-password")
  })

  it("are followed into an included file", async () => {
    const phone = await createProviderPhone({ items })
    phone.serveFile(ASSET_LINKS_URL, [{ include: "https://cdn.example/links.json" }])
    phone.serveFile("https://cdn.example/links.json", buildStatements())

    const { response } = await phone.openSheet(request)

    expect(response.kind).toBe("password")
  })

  it.each([
    "http://cdn.example/links.json",
    "https://192.0.2.1/links.json",
    "https://localhost/links.json",
  ])("are not followed to %s", async (include) => {
    const phone = await createProviderPhone({ items })
    phone.serveFile(ASSET_LINKS_URL, [{ include }])

    await phone.openSheet(request)

    expect(phone.requests.fetchedUrls).toEqual([ASSET_LINKS_URL])
  })

  it.each([
    ["only the URL relation", buildStatements("handle_all_urls"), 200],
    ["a redirect", buildStatements(), 301],
  ])("share no password through %s", async (_name, statements, status) => {
    const phone = await createProviderPhone({ items })
    phone.serveFile(ASSET_LINKS_URL, statements, status)

    const { view } = await phone.openSheet(request)

    expect(view.key).toBe("confirmFill")
  })

  it("do not cover the same package name with another certificate", async () => {
    const phone = await createPhoneWithCachedLink()
    const otherRequest = buildListRequest({ certificateHashes: [OTHER_CERTIFICATE_HASH] })

    const { view } = await phone.openSheet({ ...otherRequest, itemId: "shop-login" })

    expect(view.key).toBe("confirmFill")
  })

  it("are fetched for the site that the app's manifest names, and no other", async () => {
    const phone = await createProviderPhone({ items })
    phone.serveFile(ASSET_LINKS_URL, buildStatements())

    const { view } = await phone.openSheet(
      buildListRequest({ assetStatements: JSON.stringify([{ include: ASSET_LINKS_URL }]) })
    )

    expect(view.rows.map(({ id }) => id)).toEqual(["shop-login"])
    expect(phone.requests.fetchedUrls).toEqual([ASSET_LINKS_URL])
  })

  it("grant nothing when they are malformed", async () => {
    const phone = await createProviderPhone({ items })
    const [{ relation, target }] = buildStatements()
    const files = fc
      .jsonValue()
      .chain((value) =>
        fc.constantFrom(
          value,
          [value],
          [{ relation: value, target }],
          [{ relation, target: { ...target, sha256_cert_fingerprints: [value] } }]
        )
      )

    await fc.assert(
      fc.asyncProperty(files, async (file) => {
        phone.serveFile(ASSET_LINKS_URL, file)

        expect((await phone.openSheet(request)).view.key).toBe("confirmFill")
      }),
      { seed: 3, numRuns: 300 }
    )
  })
})

describe("a cached link", () => {
  it("needs no second request", async () => {
    const phone = await createPhoneWithCachedLink()

    const { response } = await phone.openSheet(request)

    expect(response.kind).toBe("password")
    expect(phone.requests.fetchedUrls).toHaveLength(1)
  })

  it("is published for suggestions", async () => {
    const phone = await createPhoneWithCachedLink()

    expect(phone.services.autofill.readIndex().appLinks).toEqual([
      { domain: "shop.example", ...SHOP_PACKAGE },
    ])
  })

  it("stays in use after it expires while the phone is offline", async () => {
    const phone = await createPhoneWithCachedLink()
    phone.device.set({ wallClockOffsetMs: FIFTEEN_DAYS_MS, isOffline: true })

    expect((await phone.openSheet(request)).response.kind).toBe("password")
  })

  it("stays in use after it expires while the site has an outage", async () => {
    const phone = await createPhoneWithCachedLink()
    phone.device.set({ wallClockOffsetMs: FIFTEEN_DAYS_MS })
    phone.serveFile(ASSET_LINKS_URL, "", 503)

    expect((await phone.openSheet(request)).response.kind).toBe("password")
  })

  it("is dropped once the site no longer lists the app", async () => {
    const phone = await createPhoneWithCachedLink()
    phone.device.set({ wallClockOffsetMs: FIFTEEN_DAYS_MS })
    phone.serveFile(ASSET_LINKS_URL, [])

    expect((await phone.openSheet(request)).view.key).toBe("confirmFill")
  })
})
