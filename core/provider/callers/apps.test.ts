import { readFileSync } from "node:fs"
import { expect, it } from "vitest"

it("bundles the browser list as strict JSON with a SHA-256 hash for each certificate", () => {
  const browsers = JSON.parse(readFileSync("core/provider/callers/privilegedBrowsers.json", "utf8"))

  const hashLengths = Object.values<string[]>(browsers)
    .flat()
    .map((hash) => Buffer.from(hash, "base64url").length)

  expect(new Set(hashLengths)).toEqual(new Set([32]))
})
