import { describe, expect, it } from "vitest"

import { COSE_ED25519 } from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildLogin, buildNote, buildPasskey, buildTotp, NOW } from "@test/builders"
import { decodeJson } from "@test/encoding"

import { exportItems, findIncompatiblePasskeys } from "./exportItems"

const login = buildLogin({ totp: buildTotp() })
const passkey = buildPasskey({
  loginId: login.id,
  credentialId: "AAECAwQFBgcICQoLDA0ODw",
  prfSecret: "AQID",
})

function exportJson(items, format) {
  const { bytes } = exportItems(items, { format, crypto: nodeCrypto, now: NOW })
  return decodeJson(bytes)
}

describe("Bitwarden JSON", () => {
  it("holds a login's secret and passkey in Bitwarden's own members", () => {
    expect(exportJson([login, passkey], "bitwarden").items).toMatchObject([
      {
        type: 1,
        name: "Mail",
        login: {
          username: "ann",
          password: login.password,
          uris: [{ uri: "https://mail.example" }],
          totp: "otpauth://totp/Ex:ann?secret=JBSWY3DPEHPK3PXP&algorithm=SHA1&digits=6&period=30&issuer=Ex",
          fido2Credentials: [
            {
              credentialId: "00010203-0405-0607-0809-0a0b0c0d0e0f",
              keyValue: passkey.privateKey,
              counter: "0",
            },
          ],
        },
      },
    ])
  })

  it("makes every passkey the first of some item", () => {
    const secondPasskey = buildPasskey({ loginId: login.id })

    const { items } = exportJson([login, passkey, secondPasskey], "bitwarden")

    const firstKeys = items.map((item) => item.login.fido2Credentials[0].keyValue)
    expect(firstKeys).toEqual([passkey.privateKey, secondPasskey.privateKey])
  })

  it("continues long notes in numbered notes", () => {
    const { items } = exportJson([buildLogin({ notes: "x".repeat(7440) })], "bitwarden")

    expect(items).toMatchObject([
      { type: 1, name: "Mail", notes: "x".repeat(7439) },
      { type: 2, name: "Mail (2)", notes: "x" },
    ])
  })

  it("measures notes in UTF-8 bytes", () => {
    const note = buildNote({ body: "東".repeat(5000) + "x".repeat(5000) })

    const { items } = exportJson([note], "bitwarden")

    expect(items.filter(({ notes }) => Buffer.byteLength(notes) > 7439)).toEqual([])
  })

  it("reports an Ed25519 passkey as incompatible", () => {
    const ed25519Passkey = buildPasskey({ algorithm: COSE_ED25519 })

    expect(findIncompatiblePasskeys([passkey, ed25519Passkey], "bitwarden")).toEqual([
      ed25519Passkey,
    ])
  })
})

describe("CXF", () => {
  const countingPasskey = buildPasskey({ signCount: 7 })

  it("holds a login's secret and passkey in the standard's own members", () => {
    expect(exportJson([login, passkey], "cxf").accounts[0].items).toMatchObject([
      {
        title: "Mail",
        creationAt: 1_767_225_600,
        scope: { urls: ["https://mail.example"], androidApps: [] },
        credentials: [
          { type: "basic-auth", username: { value: "ann" }, password: { value: login.password } },
          { type: "totp", secret: "JBSWY3DPEHPK3PXP", algorithm: "sha1", digits: 6, period: 30 },
          {
            type: "passkey",
            key: passkey.privateKey,
            fido2Extensions: { hmacCredentials: { credWithUV: "AQID" } },
          },
        ],
      },
    ])
  })

  it("makes every passkey the first of some item", () => {
    const secondPasskey = buildPasskey({ loginId: login.id })

    const { items } = exportJson([login, passkey, secondPasskey], "cxf").accounts[0]

    const firstKeys = items.map((item) => item.credentials.find(({ key }) => key).key)
    expect(firstKeys).toEqual([passkey.privateKey, secondPasskey.privateKey])
  })

  it.each([
    ["JBSWY3DPEH", "JBSWY3DPEE"],
    ["JBSWY3DPE", "JBSWY3DP"],
  ])("writes the secret %s without its unused bits", (secret, expectedSecret) => {
    const { items } = exportJson([buildLogin({ totp: buildTotp({ secret }) })], "cxf").accounts[0]

    expect(items[0].credentials[1].secret).toBe(expectedSecret)
  })

  it("leaves out a passkey with a counter, as the standard requires", () => {
    expect(exportJson([countingPasskey], "cxf").accounts[0].items).toEqual([])
  })

  it("reports a passkey with a counter as incompatible", () => {
    expect(findIncompatiblePasskeys([passkey, countingPasskey], "cxf")).toEqual([countingPasskey])
  })
})
