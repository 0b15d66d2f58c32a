import { expect, it } from "vitest"

import { buildTotp } from "@test/builders"

import { parseTotpInput } from "./parseTotpInput"

const SECRET = "MZSXE3TLMV4S243FMNZGK5A"

it.each([
  ["lower case", SECRET.toLowerCase()],
  ["spaces", " mzsx e3tl mv4s 243f mnzg k5a\n"],
  ["hyphens", "MZSX-E3TL-MV4S-243F-MNZG-K5A"],
  ["padding", `${SECRET}=`],
  ["zero-width spaces", "MZSXE3TL\u200bMV4S243F\u200bMNZGK5A"],
  ["direction marks", `\u202a${SECRET}\u202c`],
  ["non-breaking hyphens", "MZSXE3TL\u2011MV4S243F\u2011MNZGK5A"],
])("reads a bare secret with %s", (_name, input) => {
  const expectedTotp = buildTotp({ secret: SECRET, issuer: "", label: "" })

  expect(parseTotpInput(input)).toEqual({ kind: "ok", totp: expectedTotp })
})

it.each([
  [`OTPAUTH://TOTP/Ex:ann?SECRET=${SECRET}`, {}],
  [`apple-otpauth://totp/Ex:ann?secret=${SECRET}`, {}],
  [`otpauth://totp/Ex:ann?secret=mzsx+e3tl%20mv4s243fmnzgk5a%3D`, {}],
  [`otpauth://totp/Ex:ann?secret=${SECRET}#setup`, {}],
  [`otpauth://totp/Ex:ann?&secret=${SECRET}&digits=&period=&algorithm=`, {}],
  [`otpauth://totp/Ex:ann?image=https://ex.example/a.png?v=2&secret=${SECRET}`, {}],
  [`otpauth://totp/Ex:ann?secret=${SECRET}&amp;digits=8`, { digits: 8 }],
  [`otpauth://totp/Ex:ann?secret=${SECRET}&amp;amp;digits=8`, { digits: 8 }],
  [`otpauth://totp/Ex:ann?secret=${SECRET}&\n  digits=8`, { digits: 8 }],
  [`otpauth://totp/Ex:ann?lock&secret=${SECRET}`, {}],
  [`otpauth://totp/Ex:ann?secret=${SECRET}&encoding=BASE32`, {}],
  [`otpauth://totp/Ex:ann?secret=${SECRET}&period=60`, { period: 60 }],
  [`otpauth://totp/Ex:ann?secret=${SECRET}&algorithm=SHA-256`, { algorithm: "SHA256" }],
  [`otpauth://totp/Ex:ann?secret=${SECRET}&algorithm=HmacSHA512`, { algorithm: "SHA512" }],
])("reads the parameters of %s", (input, expectedFields) => {
  expect(parseTotpInput(input).totp).toEqual(buildTotp({ secret: SECRET, ...expectedFields }))
})

it.each([
  ["", "", "", ""],
  ["/ann", "", "", "ann"],
  ["/Shop%3A%20ann", "", "Shop", "ann"],
  ["/Old:ann", "New", "New", "ann"],
  ["/Shop:8443:ann", "Shop:8443", "Shop:8443", "ann"],
  ["/https://shop.example:ann", "", "https://shop.example", "ann"],
  ["/Shop:ann+tag@mail.example", "My+Shop", "My Shop", "ann+tag@mail.example"],
  ["/Chat:ann#4821", "C# Chat", "C# Chat", "ann#4821"],
  ["/Why?:ann", "", "Why?", "ann"],
  ["/100%%20Juice:ann", "", "100% Juice", "ann"],
])("reads the path %j with the issuer parameter %j", (path, parameter, issuer, label) => {
  const result = parseTotpInput(`otpauth://totp${path}?secret=${SECRET}&issuer=${parameter}`)

  expect(result.totp).toMatchObject({ issuer, label })
})

it.each([
  "",
  "A",
  "not base32!",
  "324 556",
  "A".repeat(5000),
  "otpauth://totp/Ex:ann",
  `otpauth://totp/Ex:ann?secret=${SECRET}1`,
  `otpauth://totp/Ex:ann?secret=AB=CD`,
  `otpauth://totp/Ex:ann?secret=${SECRET}&digits=10`,
  `otpauth://totp/Ex:ann?secret=${SECRET}&period=1.5`,
  `otpauth://totp/Ex:ann?secret=${SECRET}&algorithm=SHA224`,
])("rejects invalid input %#", (input) => {
  expect(parseTotpInput(input)).toEqual({ kind: "invalid" })
})

it.each([
  `otpauth://hotp/Ex:ann?secret=${SECRET}&counter=4`,
  `otpauth://steam/ann?secret=${SECRET}`,
  `otpauth://totp/Steam:ann?secret=${SECRET}`,
  `otpauth://totp/Games:ann?secret=${SECRET}&digits=5&encoder=steam`,
  `otpauth://totp/Steam%20:%20ann?secret=${SECRET}`,
  `otpauth://totp/Mail:ann?secret=${SECRET}&digits=8&encoder=yandex`,
  "otpauth://totp/Ex:ann?secret=ABCDEF234567&encoding=HEX",
  `steam://${SECRET}`,
  "mailto:ann@mail.example",
])("refuses %s as unsupported", (input) => {
  expect(parseTotpInput(input)).toEqual({ kind: "unsupported" })
})
