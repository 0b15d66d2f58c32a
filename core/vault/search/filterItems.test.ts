import { expect, it } from "vitest"

import { buildLogin, buildNote, buildPasskey, buildTotp } from "@test/builders"

import { filterItems } from "./filterItems"
import { buildSearchIndex } from "./searchIndex"

const index = buildSearchIndex([
  buildNote({ title: "zoo pass", body: "secret" }),
  buildLogin({ id: "cafe", title: "Éclair Café", username: "Ann", websites: ["bakery.example"] }),
  buildLogin({ title: "Łódź Transit", username: "bob", password: "secret", totp: buildTotp() }),
  buildPasskey({ title: "Attached", userName: "cy", loginId: "cafe" }),
])

function getTitles(query, filter = "all") {
  return filterItems(index, query, filter).map((item) => item.title)
}

it("orders titles regardless of case and accents", () => {
  expect(getTitles("")).toEqual(["Éclair Café", "Łódź Transit", "zoo pass"])
})

it.each(["ECLAIR", "café", "ann", "bakery", "ann cafe"])("finds a login by %j", (query) => {
  expect(getTitles(query)).toEqual(["Éclair Café"])
})

it.each(["https://id.bakery.example/login?next=1", "www.bakery.example"])(
  "finds a login by the address %s",
  (query) => {
    expect(getTitles(query)).toEqual(["Éclair Café"])
  }
)

it("finds a letter that has no decomposition by its plain form", () => {
  expect(getTitles("lodz")).toEqual(["Łódź Transit"])
})

it("does not search passwords or note bodies", () => {
  expect(getTitles("secret")).toEqual([])
})

it("lists attached passkeys under the passkey filter", () => {
  expect(getTitles("", "passkeys")).toEqual(["Attached"])
})

it("lists logins that have a TOTP secret under the code filter", () => {
  expect(getTitles("", "codes")).toEqual(["Łódź Transit"])
})
