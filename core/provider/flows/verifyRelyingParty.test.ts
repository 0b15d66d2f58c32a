import { expect, it } from "vitest"

import { buildPasskey } from "@test/builders"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import {
  APP_CALLER,
  ASSET_LINKS_URL,
  buildGetPasskeyRequest,
  buildStatements,
  buildWebCaller,
  CLIENT_DATA_HASH,
  SHOP_APP,
  SHOP_ORIGIN,
  SHOP_PACKAGE,
} from "@test/provider/requests"

const SECURITY_ERROR = { kind: "error", name: "SecurityError" }

const items = [buildPasskey({ id: "shop-passkey" })]

function buildRequest(caller) {
  return buildGetPasskeyRequest(
    {},
    { caller, itemId: "shop-passkey", clientDataHash: CLIENT_DATA_HASH }
  )
}

it.each([
  ["a host that ends with the rpId without a dot", buildWebCaller("https://notshop.example")],
  ["a plain http page", buildWebCaller("http://shop.example")],
  ["a browser that names no origin", buildWebCaller(null)],
  ["an app that the site does not list", APP_CALLER],
  ["an app that claims the site's origin", buildWebCaller(SHOP_ORIGIN, SHOP_APP)],
])("refuses %s", async (_name, caller) => {
  const phone = await createProviderPhone({ items })
  const sheet = await phone.openSheet(buildRequest(caller))

  sheet.controller.cancel()

  expect(sheet.responses).toEqual([SECURITY_ERROR])
})

it("refuses a related origin after the first five labels", async () => {
  const phone = await createProviderPhone({ items })
  const origins = [..."abcdef"].map((label) => `https://${label}.example`)
  phone.serveFile(`${SHOP_ORIGIN}/.well-known/webauthn`, { origins })

  const { response } = await phone.openSheet(
    buildRequest(buildWebCaller("https://f.example")),
    "close"
  )

  expect(response).toEqual(SECURITY_ERROR)
})

it("accepts an app that has only the URL relation", async () => {
  const phone = await createProviderPhone({ items })
  phone.serveFile(ASSET_LINKS_URL, buildStatements("handle_all_urls"))

  const { response } = await phone.openSheet(buildRequest(APP_CALLER))

  expect(response.kind).toBe("passkey")
})

it("signs its own client data instead of the hash that an app supplies", async () => {
  const phone = await createProviderPhone({ items })
  phone.serveFile(ASSET_LINKS_URL, buildStatements())

  const { response } = await phone.openSheet(buildRequest(APP_CALLER))

  const { clientDataJSON } = JSON.parse(response.responseJson).response
  expect(JSON.parse(Buffer.from(clientDataJSON, "base64url").toString())).toMatchObject({
    origin: `android:apk-key-hash:${SHOP_PACKAGE.certificateHash}`,
    androidPackageName: SHOP_PACKAGE.packageName,
  })
})

it("verifies an app on a retry once the phone is online, without a second prompt", async () => {
  const phone = await createProviderPhone({ items }, { isOffline: true })
  phone.serveFile(ASSET_LINKS_URL, buildStatements())
  const sheet = await phone.openSheet(buildRequest(APP_CALLER))
  expect(sheet.view.title).toBe("Couldn’t reach shop.example")

  phone.device.set({ isOffline: false })
  await sheet.controller.performAction("retry")

  expect(sheet.response.kind).toBe("passkey")
  expect(phone.device.promptCount).toBe(1)
})

it("serves an unlisted browser once the user trusts it", async () => {
  const phone = await createProviderPhone({ items })

  const { response } = await phone.openSheet(
    buildRequest(buildWebCaller(SHOP_ORIGIN, SHOP_APP)),
    "trust"
  )

  expect(response.kind).toBe("passkey")
})
