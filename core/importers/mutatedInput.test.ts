import fc from "fast-check"
import { unzipSync } from "fflate"
import { expect, it } from "vitest"

import { vaultSchema } from "@core/backup/vaultSchema"
import { MAX_FIELD_LENGTH, MAX_NOTE_LENGTH } from "@core/vault/model"
import { createSampleLogins } from "@dev/sampleExports/createSampleLogins"
import { SAMPLE_WRITERS } from "@dev/sampleExports/sampleWriters"
import { buildNote, buildPasskey, buildVault } from "@test/builders"
import { decodeJson } from "@test/encoding"
import {
  encryptAegisDatabase,
  encryptBitwardenFile,
  encryptTwoFasServices,
} from "@test/importers/encryptExport"
import { buildBitwardenFile, readFile } from "@test/importers/importFile"

const SEED = 5
const PASSPHRASE = "moss"
const logins = createSampleLogins(2)
const items = [...logins, buildPasskey({ loginId: logins[0].id }), buildPasskey(), buildNote()]
const parseArchive = (bytes) => decodeJson(Object.values(unzipSync(bytes))[0])

const JSON_DOCUMENTS = {
  aegis: decodeJson(SAMPLE_WRITERS.aegis(logins)),
  bitwarden: decodeJson(SAMPLE_WRITERS.bitwardenJson(items)),
  cxf: decodeJson(SAMPLE_WRITERS.cxf(items)),
  encryptedAegis: encryptAegisDatabase({ entries: [] }, PASSPHRASE),
  encryptedBitwarden: encryptBitwardenFile(buildBitwardenFile({}), PASSPHRASE),
  encryptedTwoFas: encryptTwoFasServices([], PASSPHRASE),
  onePassword: parseArchive(SAMPLE_WRITERS.onePassword1pux(logins)),
  protonPass: parseArchive(SAMPLE_WRITERS.protonPassJson(logins)),
  twoFas: decodeJson(SAMPLE_WRITERS.twoFas(logins)),
}

const oversizedText = fc
  .constantFrom("x", " ", "\n", "\r", ",", '"', "<", "&", "%", "/", "é")
  .map((unit) => unit.repeat(50_000))

async function assertRefusedOrValid(content) {
  const contents = await readFile(content, { passphrase: PASSPHRASE })
  if (contents.kind === "refused") return
  const importedItems = contents.results.flatMap((result) => result.item ?? [])
  vaultSchema.parse(buildVault({ items: importedItems }))
  for (const { title, username = "", password = "", notes = "", body = "" } of importedItems) {
    expect(title.trim()).not.toBe("")
    expect(Math.max(title.length, username.length, password.length)).toBeLessThanOrEqual(
      MAX_FIELD_LENGTH
    )
    expect(notes.length + body.length).toBeLessThanOrEqual(MAX_NOTE_LENGTH)
  }
}

/** Returns a `[parent, key]` pair for each value in `json`. */
function listMembers(json) {
  if (typeof json !== "object" || json === null) return []
  return Object.keys(json).flatMap((key) => [[json, key], ...listMembers(json[key])])
}

it.each(Object.entries(SAMPLE_WRITERS))(
  "refuses or validly reads %s with spliced bytes",
  (_format, writeFile) => {
    const bytes = writeFile(logins)
    const insertion = fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc.string({ maxLength: 4 }),
      oversizedText
    )
    const property = fc.asyncProperty(
      fc.nat(bytes.length),
      fc.nat(4),
      insertion,
      (offset, deleteCount, insertedContent) =>
        assertRefusedOrValid(
          Buffer.concat([
            bytes.subarray(0, offset),
            Buffer.from(insertedContent),
            bytes.subarray(offset + deleteCount),
          ])
        )
    )
    return fc.assert(property, { seed: SEED, numRuns: 100 })
  }
)

it.each(Object.entries(JSON_DOCUMENTS))(
  "refuses or validly reads %s with a replaced value",
  (_name, json) => {
    const memberCount = listMembers(json).length
    const replacement = fc.oneof(
      fc.jsonValue(),
      oversizedText,
      fc.constantFrom("\uD800", { toString: 1 }, 1e300, -1)
    )
    const property = fc.asyncProperty(
      fc.nat(memberCount - 1),
      replacement,
      (memberIndex, value) => {
        const mutatedJson = structuredClone(json)
        const [parent, key] = listMembers(mutatedJson)[memberIndex]
        parent[key] = value
        return assertRefusedOrValid(mutatedJson)
      }
    )
    return fc.assert(property, { seed: SEED, numRuns: 3 * memberCount })
  }
)
