import { expect, it } from "vitest"

import { editLogin } from "@core/vault/editLogin"
import { createSampleLogins } from "@dev/sampleExports/createSampleLogins"
import { SAMPLE_WRITERS } from "@dev/sampleExports/sampleWriters"
import { buildLogin, buildNote, buildPasskey, buildTotp, buildVault, NOW } from "@test/builders"
import { importFile } from "@test/importers/importFile"

import { applyImport, planImport } from "./planImport"

function planItems(vaultItems, importedItems) {
  return planImport(
    vaultItems,
    importedItems.map((item) => ({ kind: "item", item, warnings: [] }))
  )
}

async function importIntoVault(vault, bytes) {
  const { results } = await importFile(bytes)
  return applyImport(vault, planImport(vault.items, results), NOW)
}

it.each(Object.entries(SAMPLE_WRITERS))(
  "adds nothing on a second %s import",
  async (_format, writeFile) => {
    const bytes = writeFile(createSampleLogins(3))
    const vault = await importIntoVault(buildVault(), bytes)

    expect(vault.items).toHaveLength(3)
    expect(await importIntoVault(vault, bytes)).toBe(vault)
  }
)

it.each([
  { password: "other" },
  { notes: "More" },
  { totp: buildTotp() },
  { websites: ["mail.example", "other.example"] },
])("adds a login that differs in %o, and leaves the stored one unchanged", (changes) => {
  const [storedLogin, importedLogin] = [buildLogin(), buildLogin(changes)]
  const vault = buildVault({ items: [storedLogin] })

  const { items } = applyImport(vault, planItems(vault.items, [importedLogin]), NOW)

  expect(items).toEqual([storedLogin, importedLogin])
})

it("recognises a login that was given a new password and a secret after its import", () => {
  const editedLogin = editLogin(buildLogin(), { password: "new", totp: buildTotp() }, NOW)

  expect(planItems([editedLogin], [buildLogin()]).duplicates).toMatchObject([
    { reason: "alreadyInVault" },
  ])
})

it("imports an item that the file repeats once", () => {
  const plan = planItems([], [buildNote({ id: "first" }), buildNote()])

  expect(plan).toMatchObject({
    newItems: [{ item: { id: "first" } }],
    duplicates: [{ reason: "repeatedInFile" }],
  })
})

it("recognises a passkey by its site and credential id", () => {
  const passkey = buildPasskey()

  expect(planItems([passkey], [{ ...passkey, id: "other", title: "Other" }]).newItems).toEqual([])
})

it("attaches a new passkey to the stored copy of its login", () => {
  const importedItems = [buildLogin({ id: "imported" }), buildPasskey({ loginId: "imported" })]

  const { newItems } = planItems([buildLogin({ id: "stored" })], importedItems)

  expect(newItems).toMatchObject([{ item: { type: "passkey", loginId: "stored" } }])
})

it("records the import in the backup status", () => {
  const { backupStatus } = applyImport(buildVault(), planItems([], [buildLogin()]), NOW)

  expect(backupStatus).toMatchObject({ lastImportAt: NOW, changeCount: 1 })
})
