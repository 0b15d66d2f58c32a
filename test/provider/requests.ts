import type { Caller, CallingApp, RequestOf, ViewField } from "@core/provider/CredentialRequest"
import type { Login } from "@core/vault/model"
import { CHROME } from "@dev/services/FakeCredentialRequests"
import { buildLogin } from "@test/builders"

export const SHOP_ORIGIN = "https://shop.example"
export const ASSET_LINKS_URL = `${SHOP_ORIGIN}/.well-known/assetlinks.json`
export const CHALLENGE = Buffer.from("challenge-from-the-site").toString("base64url")
export const CLIENT_DATA_HASH = Buffer.alloc(32, 7).toString("base64url")
export const OTHER_CERTIFICATE_HASH = Buffer.alloc(32, 0x11).toString("base64url")

export const SHOP_PACKAGE = {
  packageName: "example.shop.app",
  certificateHash: Buffer.alloc(32, 0x5a).toString("base64url"),
}

export const SHOP_APP: CallingApp = {
  packageName: SHOP_PACKAGE.packageName,
  label: "Shop",
  certificateHashes: [SHOP_PACKAGE.certificateHash],
}

export const APP_CALLER: Caller = { platform: "android", app: SHOP_APP }
export const IOS_CALLER: Caller = { platform: "ios", serviceIdentifiers: ["shop.example"] }
export const IOS_CEREMONY = { caller: IOS_CALLER, clientDataHash: CLIENT_DATA_HASH }

export function buildWebCaller(origin = SHOP_ORIGIN, app = CHROME): Caller {
  return { platform: "android", app, origin }
}

export function buildShopLogin(fields: Partial<Login> = {}) {
  return buildLogin({
    id: "shop-login",
    title: "Shop",
    username: "ann@mail.example",
    password: "shop-password",
    websites: ["shop.example"],
    ...fields,
  })
}

export function buildWebField(autocomplete: string, fields: Partial<ViewField> = {}): ViewField {
  const type = autocomplete.endsWith("password") ? "password" : "text"
  const htmlAttributes = { type, autocomplete }
  return { isFocused: false, isVisible: true, webOrigin: SHOP_ORIGIN, htmlAttributes, ...fields }
}

export function buildNativeField(fields: Partial<ViewField>): ViewField {
  return { isFocused: false, isVisible: true, ...fields }
}

export function buildSignInFields(webOrigin: string | null = SHOP_ORIGIN) {
  return [
    buildWebField("username", { webOrigin, isFocused: true }),
    buildWebField("current-password", { webOrigin }),
  ]
}

/** By default, a tap on the suggestion for `buildShopLogin` on the shop's page in Chrome. */
export function buildFillRequest(
  fields: Partial<RequestOf<"fillForm">> = {}
): RequestOf<"fillForm"> {
  return {
    kind: "fillForm",
    app: CHROME,
    fields: buildSignInFields(),
    itemId: "shop-login",
    ...fields,
  }
}

export function buildNewPasswordRequest(
  ...autocompleteTokens: string[]
): RequestOf<"fillNewPassword"> {
  const fields = autocompleteTokens.map((token, index) =>
    buildWebField(token, { isFocused: index === 0 })
  )
  return { kind: "fillNewPassword", app: CHROME, fields }
}

/** Each step maps autocomplete tokens to the typed text. */
export function buildSaveRequest(...steps: Record<string, string>[]): RequestOf<"saveForm"> {
  return {
    kind: "saveForm",
    app: CHROME,
    steps: steps.map((step) =>
      Object.entries(step).map(([token, value]) => buildWebField(token, { value }))
    ),
  }
}

export function buildCreatePasskeyRequest(
  options = {},
  fields: Partial<RequestOf<"createPasskey">> = {}
): RequestOf<"createPasskey"> {
  const optionsJson = JSON.stringify({
    rp: { id: "shop.example", name: "Shop" },
    user: { id: "dXNlci0x", name: "ann@mail.example", displayName: "Ann" },
    challenge: CHALLENGE,
    pubKeyCredParams: [{ type: "public-key", alg: -7 }],
    ...options,
  })
  return { kind: "createPasskey", caller: buildWebCaller(), optionsJson, ...fields }
}

export function buildGetPasskeyRequest(
  options = {},
  fields: Partial<RequestOf<"getPasskey">> = {}
): RequestOf<"getPasskey"> {
  const optionsJson = JSON.stringify({ rpId: "shop.example", challenge: CHALLENGE, ...options })
  return { kind: "getPasskey", caller: buildWebCaller(), optionsJson, ...fields }
}

/** A site's statement list that grants `relation` to `SHOP_APP`. */
export function buildStatements(relation = "get_login_creds") {
  const target = {
    namespace: "android_app",
    package_name: SHOP_PACKAGE.packageName,
    sha256_cert_fingerprints: [Array(32).fill("5A").join(":")],
  }
  return [{ relation: [`delegate_permission/common.${relation}`], target }]
}
