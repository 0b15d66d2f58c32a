import { expect, it } from "vitest"

import { importFile } from "@test/importers/importFile"

function importItems(...items) {
  return importFile({ accounts: [{ vaults: [{ attrs: { name: "Private" }, items }] }] })
}

function buildItem(categoryUuid, fields, details = {}) {
  return { categoryUuid, overview: { title: "A" }, details: { sections: [{ fields }], ...details } }
}

it("writes the typed fields of a card as readable lines", async () => {
  const card = buildItem("002", [
    { title: "number", value: { creditCardNumber: "4111" } },
    { title: "expiry", value: { monthYear: 203012 } },
    { title: "issued", value: { date: 86_460 } },
    { title: "email", value: { email: { email_address: "ann@a.example", provider: null } } },
    { title: "address", value: { address: { city: "Oslo", zip: "" } } },
    { title: "unset", value: { date: null } },
  ])

  expect((await importItems(card)).items).toMatchObject([
    { body: "number: 4111\nexpiry: 2030-12\nissued: 1970-01-02\nemail: ann@a.example\nCity: Oslo" },
  ])
})

it("reads a password item and its history as a login", async () => {
  const details = { password: "new", passwordHistory: [{ value: "old", time: 1_700_000_000 }] }

  expect((await importItems(buildItem("005", [], details))).items).toMatchObject([
    { password: "new", history: [{ password: "old", replacedAt: "2023-11-14T22:13:20.000Z" }] },
  ])
})

it("uses the first of two secrets and keeps the second in the notes", async () => {
  const login = buildItem("001", [{ value: { totp: "AAAAAAAA" } }, { value: { totp: "BBBBBBBB" } }])

  expect(await importItems(login)).toMatchObject({
    items: [{ totp: { secret: "AAAAAAAA" }, notes: "2FA: BBBBBBBB" }],
    warnings: ["A: extraCodeInNotes"],
  })
})

it("does not offer a login on an address whose mode is never", async () => {
  const overview = { url: "https://a.example", urls: [{ url: "https://a.example", mode: "never" }] }

  const { items } = await importItems({ categoryUuid: "001", overview })

  expect(items).toMatchObject([{ websites: [], notes: "Website: https://a.example" }])
})

it("names the attachments that it leaves out", async () => {
  const { results } = await importItems(
    buildItem("001", [{ value: { file: { fileName: "key.pdf" } } }])
  )

  expect(results).toMatchObject([{ warnings: [{ reason: "attachmentSkipped", name: "key.pdf" }] }])
})

it("skips a trashed item of the early, wrapped form", async () => {
  const { skipped } = await importItems({ item: { ...buildItem("001", []), trashed: true } })

  expect(skipped).toEqual(["A: trashed"])
})
