import fc from "fast-check"
import { expect, it } from "vitest"

import { buildNote } from "@test/builders"

import { buildSearchIndex, updateSearchIndex } from "./searchIndex"

it("updates an index to what a rebuild gives", () => {
  const titles = ["a", "B", "c", "Ça", "d", "é", "f", "Z", "銀行", "1"]
  const items = fc.shuffledSubarray(titles.map((title) => buildNote({ title })))

  fc.assert(
    fc.property(items, items, (previousItems, nextItems) => {
      const index = updateSearchIndex(buildSearchIndex(previousItems), nextItems)

      expect(index).toEqual(buildSearchIndex(nextItems))
    }),
    { seed: 1, numRuns: 300 }
  )
})

it("reuses the entry of an unchanged item", () => {
  const note = buildNote({ title: "a" })
  const previousIndex = buildSearchIndex([note])

  const [entry] = updateSearchIndex(previousIndex, [buildNote({ title: "b" }), note])

  expect(entry).toBe(previousIndex[0])
})
