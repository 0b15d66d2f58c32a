import { expect, it } from "vitest"

import { buildSearchIndex } from "@core/vault/search/searchIndex"
import { buildLogin, buildTotp } from "@test/builders"

import { suggestLogins } from "./suggestLogins"

it.each([
  ["GitHub", { title: "Work", websites: ["github.com"] }, true],
  ["github.com", { title: "GitHub" }, true],
  ["City Bank", { title: "Savings", websites: ["citybank.example"] }, true],
  ["Amazon Web Services", { title: "Amazon" }, true],
  ["Cafe Ole", { title: "Café Olé (loyalty)" }, true],
  ["東京銀行", { title: "東京銀行" }, true],
  ["City Bank", { title: "City Library" }, false],
  ["Ex", { title: "Expedia" }, false],
  ["Proton", { title: "Shop", username: "ann@proton.me" }, false],
  ["", { title: "Shop" }, false],
])("for the issuer %j and the login %j, suggests it: %s", (issuer, fields, isSuggested) => {
  const login = buildLogin(fields)

  const logins = suggestLogins(buildSearchIndex([login]), buildTotp({ issuer }))

  expect(logins.includes(login)).toBe(isSuggested)
})

it("lists the login of the same account first", () => {
  const index = buildSearchIndex(["ann", "Zoe"].map((username) => buildLogin({ username })))

  const logins = suggestLogins(index, buildTotp({ issuer: "Mail", label: "zoe" }))

  expect(logins.map(({ username }) => username)).toEqual(["Zoe", "ann"])
})
