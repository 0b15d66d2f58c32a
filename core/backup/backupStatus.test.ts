import { expect, it } from "vitest"

import { putItems } from "@core/vault/operations"
import { buildLogin, buildPasskey, buildVault } from "@test/builders"

import { getReminderReason, recordBackup, updateBackupStatus } from "./backupStatus"

const getDay = (day) => new Date(Date.UTC(2027, 0, day)).toISOString()
const newVault = putItems(buildVault(), [buildLogin()], getDay(1))
const backedUpVault = recordBackup(newVault, newVault, getDay(2))

it("does not remind about an empty vault", () => {
  expect(getReminderReason(buildVault(), getDay(1))).toBeNull()
})

it("reminds when there are items and no backup", () => {
  expect(getReminderReason(newVault, getDay(1))).toBe("noBackup")
})

it("does not remind while nothing has changed since the backup", () => {
  expect(getReminderReason(backedUpVault, getDay(90))).toBeNull()
})

it("reminds at once after a new passkey", () => {
  const vault = putItems(backedUpVault, [buildPasskey({ createdAt: getDay(3) })], getDay(3))

  expect(getReminderReason(vault, getDay(3))).toBe("newPasskey")
})

it("reminds at once after an import", () => {
  const vault = updateBackupStatus(backedUpVault, { lastImportAt: getDay(3) })

  expect(getReminderReason(vault, getDay(3))).toBe("imported")
})

it("reminds once a change is 14 days old", () => {
  const vault = putItems(backedUpVault, [buildLogin()], getDay(3))

  expect([16, 17].map((day) => getReminderReason(vault, getDay(day)))).toEqual([null, "oldChanges"])
})

it("stays dismissed for 14 days", () => {
  const vault = updateBackupStatus(newVault, { reminderDismissedAt: getDay(5) })

  expect([18, 19].map((day) => getReminderReason(vault, getDay(day)))).toEqual([null, "oldChanges"])
})

it("still counts a change that was made during the export", () => {
  const changedVault = putItems(newVault, [buildLogin()], getDay(2))

  expect(recordBackup(changedVault, newVault, getDay(2)).backupStatus.changeCount).toBe(1)
})
