// Runs the core's vectors on Hermes, which runs the app, and on JavaScriptCore, which runs the iOS
// extension.

import { isDeepStrictEqual } from "node:util"

import { type Engine, runOnEngine } from "@dev/engines/runOnEngine"

import { listVectors } from "./listVectors"
import type { Vector } from "./Vector"

function checkEngine(engine: Engine, vectors: Vector[]) {
  const calls = vectors.map(({ call }) => call)
  const results = runOnEngine<unknown[]>(
    engine,
    "test/engines/operations.ts",
    "runOperations",
    calls
  )

  let passCount = 0
  for (const [index, { name, expected }] of vectors.entries()) {
    const expectedJson = JSON.stringify(expected)
    if (isDeepStrictEqual(results[index], JSON.parse(expectedJson))) {
      passCount += 1
    } else {
      console.error(
        `${name}\n  expected ${expectedJson}\n  received ${JSON.stringify(results[index])}`
      )
      process.exitCode = 1
    }
  }
  console.log(`${engine}: ${passCount} of ${vectors.length} vectors pass`)
}

void listVectors().then((vectors) => {
  checkEngine("hermes", vectors)
  checkEngine("jsc", vectors)
})
