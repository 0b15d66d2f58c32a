import { expect, it } from "vitest"

import { addTransferPart, isTransferComplete } from "./transfer"

function buildPart(partIndex, batchId = 1) {
  return { batchId, partIndex, partCount: 2, entries: [] }
}

it("completes with parts in any order", () => {
  const transfer = [buildPart(1), buildPart(0)].reduce(addTransferPart, null)

  expect(isTransferComplete(transfer)).toBe(true)
})

it("counts a repeated part once", () => {
  const transfer = [buildPart(0), buildPart(0)].reduce(addTransferPart, null)

  expect(isTransferComplete(transfer)).toBe(false)
})

it("starts again at a part of another export", () => {
  const transfer = [buildPart(0), buildPart(1, 2)].reduce(addTransferPart, null)

  expect(transfer.parts).toEqual([buildPart(1, 2)])
})
