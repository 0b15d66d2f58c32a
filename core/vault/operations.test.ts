import { expect, it } from "vitest"

import { buildLogin, buildVault, CREATED_AT, NOW } from "@test/builders"

import { deleteItems, markItemUsed, putItems, setFavorite } from "./operations"

const login = buildLogin()
const vault = buildVault({ items: [login] })

it("replaces the item that has the same id", () => {
  const renamedLogin = { ...login, title: "Post" }

  expect(putItems(vault, [renamedLogin], NOW).items).toEqual([renamedLogin])
})

it("counts additions and deletions as changes to back up", () => {
  const changedVault = deleteItems(putItems(vault, [buildLogin()], CREATED_AT), [login.id], NOW)

  expect(changedVault.backupStatus).toMatchObject({ changeCount: 2, firstChangeAt: CREATED_AT })
})

it("keeps updatedAt when an item is used", () => {
  expect(markItemUsed(vault, login.id, NOW).items).toEqual([{ ...login, lastUsedAt: NOW }])
})

it("keeps updatedAt when an item is made a favorite", () => {
  expect(setFavorite(vault, login.id, true).items).toEqual([{ ...login, favorite: true }])
})
