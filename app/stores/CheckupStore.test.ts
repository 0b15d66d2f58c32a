import { inspect } from "node:util"
import { when } from "mobx"
import { expect, it } from "vitest"

import { buildLogin } from "@test/builders"
import { createPhone } from "@test/createPhone"

import { CheckupStore } from "./CheckupStore"
import { SessionStore } from "./SessionStore"

async function runCheckup() {
  const { services } = await createPhone({ items: [buildLogin({ password: "espresso1" })] })
  const session = new SessionStore(services)
  await session.unlock("biometric")
  const checkup = new CheckupStore(session)
  checkup.start()
  await when(() => checkup.report !== null)
  return { session, checkup }
}

it("holds no password after a lock", async () => {
  const { session, checkup } = await runCheckup()
  const dumpState = () => inspect(checkup, { depth: 8, getters: true })
  expect(dumpState()).toContain("espresso1")

  session.lock()

  expect(dumpState()).not.toContain("espresso1")
})

it("starts again after the next unlock", async () => {
  const { session, checkup } = await runCheckup()
  session.lock()
  await session.unlock("biometric")

  checkup.start()

  await expect.poll(() => checkup.report?.problemCount, { timeout: 20_000 }).toBe(1)
})
