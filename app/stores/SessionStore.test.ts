import { describe, expect, it } from "vitest"

import { buildLogin, buildSettings, buildVault } from "@test/builders"
import { createPhone, readStoredItems } from "@test/createPhone"

import { SessionStore } from "./SessionStore"

async function startSession(autoLockSeconds = 60) {
  const settings = buildSettings({ autoLockSeconds })
  const { device, services } = await createPhone({ items: [buildLogin()], settings })
  const session = new SessionStore(services)
  session.autoLock.start()
  return { device, session }
}

async function startUnlockedSession(autoLockSeconds?: number) {
  const { device, session } = await startSession(autoLockSeconds)
  await session.unlock("biometric")
  return { device, session }
}

describe("unlock", () => {
  it("falls back to the screen lock after five biometric failures", async () => {
    const { device, session } = await startSession()
    device.set({ biometricResult: "lockedOut" })

    await session.unlock("biometric")

    expect(session.state.kind).toBe("unlocked")
  })

  it("stays locked when the prompt is cancelled", async () => {
    const { device, session } = await startSession()
    device.set({ biometricResult: "cancelled" })

    await session.unlock("biometric")

    expect(session.state.kind).toBe("locked")
  })

  it("accepts biometrics again after a recovery with the screen lock", async () => {
    const { device, session } = await startSession()
    device.changeEnrolledBiometrics()
    await session.unlock("deviceCredential")
    session.lock()

    await session.unlock("biometric")

    expect(session.state.kind).toBe("unlocked")
  })
})

describe("lock", () => {
  it("zeroes the data key and drops the items", async () => {
    const { session } = await startUnlockedSession()
    const { vaultStore } = session
    const dataKey = vaultStore.getDataKey()

    session.lock()

    expect(dataKey).toEqual(new Uint8Array(32))
    expect(vaultStore.items).toEqual([])
  })

  it("fails a confirmation that was still open", async () => {
    const { session } = await startUnlockedSession()
    const confirmation = session.confirmUser("Approve")

    session.lock()

    expect(await confirmation).toBe("authenticationFailed")
  })
})

describe("create", () => {
  it("keeps the stored vault when the prompt of its replacement is cancelled", async () => {
    const { device, session } = await startSession()
    device.set({ biometricResult: "cancelled" })

    await session.create(buildVault())

    expect(await readStoredItems({ device })).toHaveLength(1)
  })

  it("opens the vault when only the marker cannot be written", async () => {
    const { services } = await createPhone()
    services.vaultStorage.writeMarker = () => {
      throw new Error("No space left on device")
    }
    const session = new SessionStore(services)

    await session.create()

    expect(session.state.kind).toBe("unlocked")
  })
})

describe("reset", () => {
  it("returns to first run when only a key cannot be deleted", async () => {
    const { services } = await createPhone({})
    services.keyStore.deleteKey = () => Promise.reject(new Error("Keystore is unavailable"))
    const session = new SessionStore(services)

    await session.reset()

    expect(session.state.kind).toBe("noVault")
  })
})

describe("auto-lock", () => {
  it.each([
    [60, 50, "unlocked"],
    [60, 61, "locked"],
    [300, 290, "unlocked"],
    [300, 301, "locked"],
    [0, 0, "locked"],
  ])(
    "with a timeout of %i s and %i s in the background, ends %s",
    async (timeout, elapsedSeconds, expectedKind) => {
      const { device, session } = await startUnlockedSession(timeout)

      device.leaveApp(elapsedSeconds)

      expect(session.state.kind).toBe(expectedKind)
    }
  )

  it("ignores a wall clock that was set back", async () => {
    const { device, session } = await startUnlockedSession()
    device.set({ appState: "background" })

    device.set({ elapsedOffsetMs: 61_000, wallClockOffsetMs: -3_600_000 })
    device.set({ appState: "active" })

    expect(session.state.kind).toBe("locked")
  })

  it.each([
    [20, "unlocked"],
    [61, "locked"],
  ])(
    "with a timeout of 0 s and %i s in a system picker, ends %s",
    async (elapsedSeconds, expectedKind) => {
      const { device, session } = await startUnlockedSession(0)

      await session.autoLock.runWithSystemUi(async () => device.leaveApp(elapsedSeconds))

      expect(session.state.kind).toBe(expectedKind)
    }
  )
})
