import fc from "fast-check"
import { expect, it } from "vitest"

import { SessionStore } from "@app/stores/SessionStore"
import { applyImport, planImport } from "@core/importers/planImport"
import { editLogin } from "@core/vault/editLogin"
import { deleteItems, putItems } from "@core/vault/operations"
import { VaultRepository } from "@core/vault/storage/VaultRepository"
import { FakeDevice, getKeyPath } from "@dev/services/FakeDevice"
import { buildLogin, NOW } from "@test/builders"
import { createPhone, readStoredVault } from "@test/createPhone"
import { importFile } from "@test/importers/importFile"

import { interruptWrites } from "./storageFaults"

/** The password of each login, by its unique title. */
type Model = Record<string, string>

const writeStep = fc.record({
  kind: fc.constantFrom("add", "edit", "delete", "import"),
  targetIndex: fc.nat(),
  writer: fc.constantFrom("app", "app", "secondProcess"),
  fault: fc.oneof(
    { weight: 2, arbitrary: fc.constant({ kind: "none" }) },
    fc.constant({ kind: "fullDisk" }),
    fc.record({
      kind: fc.constant("interruptedWrite"),
      completedWriteCount: fc.nat(1),
      writtenFraction: fc.constantFrom(0, 0.01, 0.5, 0.99, 1),
    })
  ),
})
const lifecycleStep = fc.record({ kind: fc.constantFrom("lock", "restart", "foreground") })
const stepSequence = fc.array(fc.oneof({ weight: 4, arbitrary: writeStep }, lifecycleStep), {
  maxLength: 40,
  size: "max",
})

function convertToModel(items): Model {
  const model = Object.fromEntries(items.map(({ title, password }) => [title, password]))
  expect(Object.keys(model)).toHaveLength(items.length)
  return model
}

/** Returns the change to the vault, and the model after it. `text` is unique to the step. */
async function planWrite(model: Model, { kind, targetIndex }, text: string) {
  const titles = Object.keys(model)
  const title = titles[targetIndex % titles.length]
  const findTarget = (vault) => vault.items.find((item) => item.title === title)

  if (kind === "import") {
    const { results } = await importFile(`name,username,password\n${text}a,ann,1\n${text}b,ann,2`)
    return {
      change: (vault) => applyImport(vault, planImport(vault.items, results), NOW),
      nextModel: { ...model, [`${text}a`]: "1", [`${text}b`]: "2" },
    }
  }
  if (kind === "add" || title === undefined) {
    return {
      change: (vault) => putItems(vault, [buildLogin({ title: text, password: "0" })], NOW),
      nextModel: { ...model, [text]: "0" },
    }
  }
  if (kind === "edit") {
    return {
      change: (vault) =>
        putItems(vault, [editLogin(findTarget(vault), { password: text }, NOW)], NOW),
      nextModel: { ...model, [title]: text },
    }
  }
  const { [title]: deletedPassword, ...nextModel } = model
  return { change: (vault) => deleteItems(vault, [findTarget(vault).id], NOW), nextModel }
}

/** Returns true when `write` returns normally, which acknowledges the change to the user. */
function writeWithFault({ device, services }, fault, write: () => void) {
  const healthyStorage = { ...services.vaultStorage }
  device.set({ isDiskFull: fault.kind === "fullDisk" })
  if (fault.kind === "interruptedWrite") {
    Object.assign(services.vaultStorage, interruptWrites(healthyStorage, fault))
  }
  try {
    write()
    return true
  } catch (error) {
    expect(error.message).toMatch(/No space left|interrupted/)
    return false
  } finally {
    device.set({ isDiskFull: false })
    Object.assign(services.vaultStorage, healthyStorage)
  }
}

/** Reads a copy of the disk, because a load would repair the damage before the next step. */
async function readStoredModel({ device }) {
  const vault = await readStoredVault({ device: new FakeDevice(new Map(device.disk)) })
  return convertToModel(vault.items)
}

function readListedModel({ vaultStore }: SessionStore) {
  return convertToModel(vaultStore.searchIndex.map(({ item }) => item))
}

async function runSteps(steps) {
  const phone = await createPhone({})
  const { vaultStorage, crypto } = phone.services
  const dataKey = phone.device.disk.get(getKeyPath("biometric"))
  const secondProcess = new VaultRepository(vaultStorage, crypto, dataKey)
  let session = new SessionStore(phone.services)
  await session.unlock("biometric")
  let model: Model = {}

  for (const [index, step] of steps.entries()) {
    if ("writer" in step) {
      const { change, nextModel } = await planWrite(model, step, `step${index}`)
      const writer = step.writer === "app" ? session.vaultStore : secondProcess
      const isAcknowledged = writeWithFault(phone, step.fault, () => writer.update(change))

      // A write that reported a failure may have been stored, but never in part.
      const storedModel = await readStoredModel(phone)
      expect(isAcknowledged ? [nextModel] : [model, nextModel]).toContainEqual(storedModel)
      model = storedModel
      if (!isAcknowledged || writer === secondProcess) continue
    } else if (step.kind === "foreground") {
      session.vaultStore.reload()
    } else {
      session.lock()
      if (step.kind === "restart") session = new SessionStore(phone.services)
      await session.unlock("biometric")
    }
    expect(readListedModel(session)).toEqual(model)
  }
  session.lock()
}

it("loses no acknowledged change and restores no deleted item", async () => {
  await fc.assert(fc.asyncProperty(stepSequence, runSteps), { seed: 1, numRuns: 200 })
})
