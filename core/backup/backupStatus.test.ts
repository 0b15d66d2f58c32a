import { expect, it } from "vitest"

import { putItems } from "@core/vault/operations"
import { buildLogin, buildPasskey, buildVault } from "@test/builders"

import { getReminderReason, recordBackup, updateBackupStatus } from "./backupStatus"

const getTimestamp = (day) => new Date(Date.UTC(2027, 0, day)).toISOString()
const newVault = putItems(buildVault(), [buildLogin()], getTimestamp(1))
const backedUpVault = recordBackup(newVault, newVault, getTimestamp(2))

it("does not remind about an empty vault", () => {
  expect(getReminderReason(buildVault(), getTimestamp(1))).toBeNull()
})

it("reminds when there are items and no backup", () => {
  expect(getReminderReason(newVault, getTimestamp(1))).toBe("noBackup")
})

it("does not remind while nothing has changed since the backup", () => {
  expect(getReminderReason(backedUpVault, getTimestamp(90))).toBeNull()
})

it("reminds at once after a new passkey", () => {
  const vault = putItems(
    backedUpVault,
    [buildPasskey({ createdAt: getTimestamp(3) })],
    getTimestamp(3)
  )

  expect(getReminderReason(vault, getTimestamp(3))).toBe("newPasskey")
})

it("reminds at once after an import", () => {
  const vault = updateBackupStatus(backedUpVault, { lastImportAt: getTimestamp(3) })

  expect(getReminderReason(vault, getTimestamp(3))).toBe("imported")
})

it("reminds once a change is 14 days old", () => {
  const vault = putItems(backedUpVault, [buildLogin()], getTimestamp(3))

  expect([16, 17].map((day) => getReminderReason(vault, getTimestamp(day)))).toEqual([
    null,
    "oldChanges",
  ])
})

it("stays dismissed for 14 days", () => {
  const vault = updateBackupStatus(newVault, { reminderDismissedAt: getTimestamp(5) })

  expect([18, 19].map((day) => getReminderReason(vault, getTimestamp(day)))).toEqual([
    null,
    "oldChanges",
  ])
})

it("still counts a change that was made during the export", () => {
  const changedVault = putItems(newVault, [buildLogin()], getTimestamp(2))

  expect(recordBackup(changedVault, newVault, getTimestamp(2)).backupStatus.changeCount).toBe(1)
})
