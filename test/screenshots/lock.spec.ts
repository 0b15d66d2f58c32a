import { openFreshInstall, openVault, pressButton, setDevice } from "@test/e2e/support/phone"

import { captureScreen, test } from "./captureScreen"

test("first run", async ({ page }) => {
  await openFreshInstall(page)
  await captureScreen(page, "lock-first-run")

  await setDevice(page, { isEnrolled: false })
  await page.evaluate(() => window.fernkey.device.leaveApp(1))
  await captureScreen(page, "lock-not-enrolled")
})

test("unlock and its failures", async ({ page }) => {
  await openVault(page, {})
  await setDevice(page, { appState: "inactive" })
  await captureScreen(page, "lock-privacy-overlay")
  await setDevice(page, { appState: "active" })

  await pressButton(page, "Lock vault")
  await captureScreen(page, "lock-unlock")

  await setDevice(page, { biometricResult: "lockedOut", screenLockResult: "cancelled" })
  await pressButton(page, "Unlock")
  await captureScreen(page, "lock-locked-out")

  await setDevice(page, { screenLockResult: "authenticationFailed" })
  await pressButton(page, "Use screen lock")
  await captureScreen(page, "lock-unlock-failed")
  await pressButton(page, "Try again")

  await page.evaluate(() => window.fernkey.device.changeEnrolledBiometrics())
  await pressButton(page, "Unlock")
  await captureScreen(page, "lock-key-invalidated")

  await page.evaluate(() => window.fernkey.device.resetScreenLock())
  await pressButton(page, "Recover with screen lock")
  await captureScreen(page, "lock-key-lost")

  await pressButton(page, "Erase vault")
  await captureScreen(page, "lock-erase")
})

test("corrupted vault and unexpected error", async ({ page }) => {
  await openVault(page, {}, "ios")
  await pressButton(page, "Lock vault")
  await captureScreen(page, "lock-unlock-face-id")

  await page.evaluate(() => {
    for (const index of [0, 1]) window.fernkey.device.disk.delete(`vault/replica-${index}`)
  })
  await pressButton(page, "Unlock")
  await captureScreen(page, "lock-corrupted")

  await setDevice(page, { uncaughtErrorCount: 1 })
  await captureScreen(page, "lock-unexpected-error")
})
