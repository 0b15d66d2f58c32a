import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { buildTotp } from "@test/builders"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import {
  buildFillRequest,
  buildNativeField,
  buildShopLogin,
  buildSignInFields,
  buildWebField,
  SHOP_APP,
  SHOP_PACKAGE,
} from "@test/provider/requests"

// RFC 6238, appendix B, cut to six digits.
const RFC_TOTP = buildTotp({ secret: "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ" })
const RFC_TIME_MS = 59_000
const RFC_CODE = "287082"

const TEXT_PASSWORD = 0x81
const TEXT_WEB_EMAIL = 0xd1

const login = buildShopLogin({ totp: RFC_TOTP, appPackages: [SHOP_PACKAGE] })
const { username, password } = login

/** Returns the filled value of each of the request's fields, or null for one that is left alone. */
async function fillFields(requestFields, item = login) {
  const request = buildFillRequest(requestFields)
  const { response } = await (await createProviderPhone({ items: [item] })).openSheet(request)
  return request.fields.map(
    (_field, index) => response.values.find(({ fieldIndex }) => fieldIndex === index)?.value ?? null
  )
}

afterEach(() => vi.useRealTimers())

describe("filling a form", () => {
  it("acceptance 11: fills another app offline, with one prompt and no network request", async () => {
    const phone = await createProviderPhone({ items: [login] }, { isOffline: true })
    const fields = [
      buildNativeField({ autofillHints: ["username"], isFocused: true }),
      buildNativeField({ inputType: TEXT_PASSWORD }),
    ]

    const { response } = await phone.openSheet(buildFillRequest({ app: SHOP_APP, fields }))

    expect(response.values.map(({ value }) => value)).toEqual([username, password])
    expect(phone.device.promptCount).toBe(1)
    expect(phone.requests.fetchedUrls).toEqual([])
  })

  it("leaves the fields of another origin's iframe empty", async () => {
    const iframeField = buildWebField("current-password", { webOrigin: "https://ads.example" })

    expect(await fillFields({ fields: [...buildSignInFields(), iframeField] })).toEqual([
      username,
      password,
      null,
    ])
  })

  it("leaves the native fields beside a WebView empty", async () => {
    const fields = [...buildSignInFields(), buildNativeField({ inputType: TEXT_PASSWORD })]

    expect(await fillFields({ app: SHOP_APP, fields })).toEqual([username, password, null])
  })

  it("does not take the web email input type for a password", async () => {
    const fields = [buildNativeField({ inputType: TEXT_WEB_EMAIL, isFocused: true })]

    expect(await fillFields({ app: SHOP_APP, fields })).toEqual([username])
  })

  it("does not erase a typed username with an empty one", async () => {
    expect(await fillFields({}, buildShopLogin({ username: "" }))).toEqual([null, password])
  })

  it("fills only the focused one of a sign-in and a sign-up form", async () => {
    const fields = [
      ...buildSignInFields(),
      buildWebField("username"),
      buildWebField("new-password"),
    ]

    expect(await fillFields({ fields })).toEqual([username, password, null, null])
  })

  it("fills both fields when the browser lists the password first", async () => {
    expect(await fillFields({ fields: buildSignInFields().reverse() })).toEqual([
      password,
      username,
    ])
  })

  it("leaves the new password of a change-password form empty", async () => {
    const fields = [
      buildWebField("current-password", { isFocused: true }),
      buildWebField("new-password"),
    ]

    expect(await fillFields({ fields })).toEqual([password, null])
  })

  it("puts the username into a focused field that nothing describes", async () => {
    const fields = [buildNativeField({ isFocused: true }), buildNativeField({})]

    expect(await fillFields({ app: SHOP_APP, fields })).toEqual([username, null])
  })

  it("fills when storage is full", async () => {
    const phone = await createProviderPhone({ items: [login] })
    phone.device.set({ isDiskFull: true })

    const { response } = await phone.openSheet(buildFillRequest())

    expect(response.kind).toBe("form")
  })
})

describe("one-time codes", () => {
  beforeEach(() => void vi.setSystemTime(RFC_TIME_MS))

  it("fills a code field", async () => {
    expect(
      await fillFields({ fields: [buildWebField("one-time-code", { isFocused: true })] })
    ).toEqual([RFC_CODE])
  })

  it("spreads the code over one field a digit", async () => {
    const fields = [...RFC_CODE].map((_digit, index) =>
      buildWebField("one-time-code", { isFocused: index === 0, maxLength: 1 })
    )

    expect(await fillFields({ fields })).toEqual([...RFC_CODE])
  })

  it("copies the code after a password fill", async () => {
    const phone = await createProviderPhone({ items: [login] })

    await phone.openSheet(buildFillRequest())

    expect(phone.device.clipboard).toEqual({ text: RFC_CODE, clearAfterSeconds: 30 })
  })

  it("inserts the code as text on iOS", async () => {
    const phone = await createProviderPhone({ items: [login] })

    const { response } = await phone.openSheet({ kind: "insertText" }, "shop-login", "code")

    expect(response).toEqual({ kind: "text", text: RFC_CODE })
  })
})
