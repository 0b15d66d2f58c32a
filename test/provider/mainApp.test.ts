import { describe, expect, it, vi } from "vitest"

import { SessionStore } from "@app/stores/SessionStore"
import { deleteItems, putItems, updateSettings } from "@core/vault/operations"
import { yieldToEventLoop } from "@core/yieldToEventLoop"
import { buildNote, buildPasskey, buildSettings, buildTotp } from "@test/builders"
import { readStoredItems } from "@test/createPhone"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import { buildFillRequest, buildGetPasskeyRequest, buildShopLogin } from "@test/provider/requests"

const login = buildShopLogin({ totp: buildTotp(), notes: "recovery-codes" })
const passkey = buildPasskey({ prfSecret: "cHJmLXNlY3JldA" })
const note = buildNote()

async function unlockApp(settings = {}, deviceState = {}) {
  const phone = await createProviderPhone(
    {
      items: [login, passkey, note],
      settings: buildSettings(settings),
    },
    deviceState
  )
  const session = new SessionStore(phone.services)
  session.autoLock.start()
  await session.unlock("biometric")
  await vi.waitUntil(phone.services.autofill.readIndex, { interval: 1, timeout: 20_000 })
  phone.device.set({ promptCount: 0 })
  return { phone, session, readIndex: phone.services.autofill.readIndex }
}

describe("the suggestion index", () => {
  it("is published on unlock", async () => {
    const { readIndex } = await unlockApp()

    expect(readIndex()).toMatchObject({
      logins: [{ itemId: login.id }],
      passkeys: [{ itemId: passkey.id }],
    })
  })

  it.each([
    ["password", login.password],
    ["TOTP secret", login.totp.secret],
    ["login's notes", login.notes],
    ["private key", passkey.privateKey],
    ["PRF secret", passkey.prfSecret],
    ["note", note.title],
  ])("holds no %s", async (_name, secret) => {
    const { readIndex } = await unlockApp()

    expect(JSON.stringify(readIndex())).not.toContain(secret)
  })

  it("drops a deleted login", async () => {
    const { session, readIndex } = await unlockApp()

    session.vaultStore.update((vault, now) => deleteItems(vault, [login.id], now))

    expect(readIndex().logins).toEqual([])
  })

  it("has a generic label once account names are hidden", async () => {
    const { session, readIndex } = await unlockApp()

    session.vaultStore.update((vault) => updateSettings(vault, { hidesAccountNames: true }))

    const suggestions = [{ label: "Fernkey account", title: "" }]
    expect(readIndex()).toMatchObject({ logins: suggestions, passkeys: suggestions })
  })

  it("is emptied by a reset", async () => {
    const { session, readIndex } = await unlockApp()

    await session.reset()

    expect(readIndex()).toMatchObject({ logins: [], passkeys: [] })
  })

  it("does not fail a save when the system rejects it", async () => {
    const { phone, session } = await unlockApp()
    vi.spyOn(phone.services.autofill, "publishIndex").mockRejectedValue(new Error("Store disabled"))

    session.vaultStore.update((vault, now) => deleteItems(vault, [login.id], now))

    expect(await readStoredItems(phone)).toHaveLength(2)
  })
})

describe("a return to the foreground", () => {
  async function countPublications({ device, services }) {
    await yieldToEventLoop()
    const publishIndex = vi.spyOn(services.autofill, "publishIndex").mockClear()
    device.leaveApp(1)
    await yieldToEventLoop()
    return publishIndex.mock.calls.length
  }

  it("does not publish an unchanged index on Android", async () => {
    const { phone } = await unlockApp()

    expect(await countPublications(phone)).toBe(0)
  })

  it("publishes the index on iOS, which may have emptied its store", async () => {
    const { phone } = await unlockApp({}, { platform: "ios" })

    expect(await countPublications(phone)).toBe(1)
  })

  it("repeats a failed publication", async () => {
    const { phone, session } = await unlockApp()
    vi.spyOn(phone.services.autofill, "publishIndex").mockRejectedValueOnce(new Error("Disk full"))
    session.vaultStore.update((vault, now) => deleteItems(vault, [login.id], now))

    expect(await countPublications(phone)).toBe(1)
  })
})

describe("a request beside the main app", () => {
  const request = buildGetPasskeyRequest({}, { itemId: passkey.id })

  it("shows a fresh prompt while the app is unlocked", async () => {
    const { phone } = await unlockApp()

    await phone.openSheet(request)

    expect(phone.device.promptCount).toBe(1)
  })

  it("needs one prompt with an immediate auto-lock, and leaves the app locked", async () => {
    const { phone, session } = await unlockApp({ autoLockSeconds: 0 })
    phone.device.set({ appState: "background" })

    const { response } = await phone.openSheet(request)

    expect([response.kind, phone.device.promptCount, session.state.kind]).toEqual([
      "passkey",
      1,
      "locked",
    ])
  })

  it("fills the password that the app has just saved", async () => {
    const { phone, session } = await unlockApp()
    session.vaultStore.update((vault, now) =>
      putItems(vault, [{ ...login, password: "edited" }], now)
    )

    const { response } = await phone.openSheet(buildFillRequest())

    expect(response.values[1].value).toBe("edited")
  })

  it("never runs scrypt, which would exceed the iOS extension's memory", async () => {
    const { phone } = await unlockApp()
    const deriveScryptKey = vi.spyOn(phone.services.crypto, "deriveScryptKey")

    await phone.openSheet(request)

    expect(deriveScryptKey).not.toHaveBeenCalled()
  })
})

it("does not lock again when the app's own prompt sends it to the background", async () => {
  const { phone, session } = await unlockApp({ autoLockSeconds: 0 })
  session.lock()

  const pendingUnlock = session.unlock("biometric")
  phone.device.set({ appState: "background" })
  await pendingUnlock
  phone.device.set({ appState: "active" })

  expect(session.state.kind).toBe("unlocked")
})
