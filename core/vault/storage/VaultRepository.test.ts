import fc from "fast-check"
import { expect, it } from "vitest"

import { encryptEnvelope } from "@core/crypto/envelope"
import { putItems } from "@core/vault/operations"
import { nodeCrypto } from "@dev/nodeCrypto"
import { createFakeVaultStorage } from "@dev/services/createFakeVaultStorage"
import { FakeDevice } from "@dev/services/FakeDevice"
import { buildLogin, buildNote, buildVault, NOW } from "@test/builders"
import { corruptReplica, interruptWrites } from "@test/faults/storageFaults"

import { hasStoredVault, VaultRepository } from "./VaultRepository"

const dataKey = nodeCrypto.getRandomBytes(32)

function openRepository(storage) {
  return new VaultRepository(storage, nodeCrypto, dataKey.slice())
}

function createStorage(items = []) {
  const storage = createFakeVaultStorage(new FakeDevice())
  openRepository(storage).create(buildVault({ items }))
  return storage
}

function addNote(repository, id) {
  return repository.update((vault) => putItems(vault, [buildNote({ id })], NOW))
}

function loadItemIds(storage) {
  return openRepository(storage)
    .load()
    .vault.items.map((item) => item.id)
}

it("stores no plaintext", () => {
  const storage = createStorage([buildLogin({ password: "correct-horse" })])

  const storedText = Buffer.concat([storage.readReplica(0), storage.readReplica(1)]).toString(
    "latin1"
  )

  expect(storedText).not.toMatch(/correct-horse|mail\.example|password/)
})

it("keeps the write of a second process", () => {
  const storage = createStorage()
  const appRepository = openRepository(storage)
  appRepository.load()
  addNote(openRepository(storage), "extension")

  addNote(appRepository, "app")

  expect(loadItemIds(storage)).toEqual(["extension", "app"])
})

it("returns the same object while the revision is unchanged", () => {
  const repository = openRepository(createStorage())

  expect(repository.load().vault).toBe(repository.load().vault)
})

it("repairs a damaged replica on load", () => {
  const storage = createStorage()
  corruptReplica(storage, 0, 30)

  openRepository(storage).load()

  expect(storage.readReplica(0)).toEqual(storage.readReplica(1))
})

it("reports a corrupted vault when both replicas are damaged", () => {
  const storage = createStorage()
  corruptReplica(storage, 0, 30)
  corruptReplica(storage, 1, 7)

  expect(openRepository(storage).load()).toEqual({ kind: "corrupted" })
})

it("does not take two emptied replicas for a first run", () => {
  expect(hasStoredVault({ ...createStorage(), readReplica: () => null })).toBe(true)
})

it("reports a vault that a newer release wrote", () => {
  const storage = createStorage()
  const header = Uint8Array.of(0, 0, 0, 2, 0, 0, 0, 9)
  storage.writeReplica(0, encryptEnvelope(nodeCrypto, dataKey, Uint8Array.of(1), header))

  expect(openRepository(storage).load()).toEqual({ kind: "newerFormat" })
})

it("refuses to save once it is closed", () => {
  const repository = openRepository(createStorage())

  repository.close()

  expect(() => addNote(repository, "late")).toThrow("closed")
})

it("reopens with every acknowledged change after interrupted saves and corrupted replicas", () => {
  const faultArbitrary = fc.oneof(
    fc.record({
      completedWriteCount: fc.nat(2),
      writtenFraction: fc.constantFrom(0, 0.01, 0.5, 0.99, 1),
    }),
    fc.record({ corruptedIndex: fc.nat(1), byteOffset: fc.nat() })
  )

  fc.assert(
    fc.property(fc.array(faultArbitrary, { minLength: 1, maxLength: 6 }), (faults) => {
      const storage = createStorage()
      const acknowledgedIds = []

      faults.forEach((fault, index) => {
        const isInterrupted = "completedWriteCount" in fault
        try {
          addNote(
            openRepository(isInterrupted ? interruptWrites(storage, fault) : storage),
            `${index}`
          )
          acknowledgedIds.push(`${index}`)
        } catch (error) {
          if (!isInterrupted) throw error
        }
        if (!isInterrupted) corruptReplica(storage, fault.corruptedIndex, fault.byteOffset)

        expect(loadItemIds(storage)).toEqual(expect.arrayContaining(acknowledgedIds))
      })
    }),
    { seed: 1, numRuns: 1000 }
  )
})
