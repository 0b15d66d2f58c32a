import { act, screen, waitFor } from "@testing-library/react-native"

import { buildLogin, buildPasskey, buildTotp } from "@test/builders"
import { createPhone, readStoredItems } from "@test/createPhone"
import { decryptJwe } from "@test/relay/decryptJwe"
import { encodeJsonSegment } from "@test/relay/signRequestCode"

import { expectText, pressControl, renderApp, renderUnlockedApp } from "./renderApp"
import { openScanner, scanText } from "./scanner"

const EXPIRED_TITLE = "This code has expired"
const OFFLINE_TITLE = "No connection — try again"
const shopLogin = buildLogin({ title: "Shop", websites: ["shop.example"] })

function getUnixTime() {
  return Math.floor(Date.now() / 1000)
}

async function scanCode(phone, code: string) {
  await openScanner()
  await scanText(phone, code)
}

async function scanNewSession(fields = {}, items = [shopLogin]) {
  const phone = await renderUnlockedApp({ items })
  const session = phone.relay.createSession(fields)
  await scanCode(phone, session.code)
  return { phone, session }
}

/** Runs `action` while the next biometric prompt is open. */
function runDuringNextPrompt({ services: { keyStore } }, action: () => void) {
  const { unwrapKey } = keyStore
  jest.spyOn(keyStore, "unwrapKey").mockImplementationOnce(async (...parameters) => {
    const result = await unwrapKey(...parameters)
    action()
    return result
  })
}

function lockByTimeout({ device }) {
  device.set({ biometricResult: "cancelled" })
  device.leaveApp(61)
}

describe("Approve sign-in", () => {
  it("shows the origin, the account, both devices and the countdown", async () => {
    await scanNewSession()

    await expectText("https://shop.example")
    await expectText("ann")
    await expectText("Chrome on Windows")
    await expectText("Pixel 9")
    expect(screen.getByRole("timer")).toBeOnTheScreen()
  })

  it("sends the chosen one of several accounts", async () => {
    const otherLogin = { ...shopLogin, id: "b", username: "bob", password: "other-password" }
    const { session } = await scanNewSession({}, [shopLogin, otherLogin])

    await pressControl("bob", "radio")
    await pressControl("Approve")

    await expectText("Sign-in approved")
    const { content } = await decryptJwe(session, session.body.jwe)
    expect(content).toEqual({ type: "password", username: "bob", password: "other-password" })
  })

  it("distinguishes logins with the same username by their titles", async () => {
    await scanNewSession({}, [shopLogin, { ...shopLogin, id: "b", title: "Old shop" }])

    await expectText("Shop\nSends your password")
    await expectText("Old shop\nSends your password")
  })

  it("stores the advanced counter of an imported passkey", async () => {
    const { phone } = await scanNewSession({}, [buildPasskey({ signCount: 4 })])

    await pressControl("Approve")

    await expectText("Sign-in approved")
    expect(await readStoredItems(phone)).toMatchObject([{ signCount: 5 }])
  })

  it("reports a passkey whose private key is damaged", async () => {
    await scanNewSession({}, [buildPasskey({ privateKey: "AAAA" })])

    await pressControl("Approve")

    await expectText(/^This passkey is damaged/)
  })

  it("sends nothing when the biometric prompt is cancelled", async () => {
    const { phone, session } = await scanNewSession()
    phone.device.set({ biometricResult: "cancelled" })

    await pressControl("Approve")

    expect(session.state).toBe("pending")
    expect(screen.getByRole("button", { name: "Approve" })).toBeEnabled()
  })

  it("denies the session", async () => {
    const { session } = await scanNewSession()

    await pressControl("Deny")

    await expectText("Request denied")
    expect(session.state).toBe("denied")
  })

  it("offers only Deny when the site has no account", async () => {
    await scanNewSession({ origin: "https://notshop.example" })

    await expectText("No matching account for this site")
    expect(screen.getByRole("button", { name: "Deny" })).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Approve" })).toBeNull()
  })

  it("asks before a password goes to a plain http site", async () => {
    const { session } = await scanNewSession({ origin: "http://shop.example" })

    await pressControl("Approve")
    expect(session.state).toBe("pending")
    await pressControl("Continue anyway")

    await expectText("Sign-in approved")
  })

  it("acceptance 5: refuses an account mismatch and denies the session", async () => {
    const { phone, session } = await scanNewSession({ acct: "bob" })

    await expectText("Account or site does not match — refused")
    await waitFor(() => expect(session.state).toBe("denied"))
    expect(phone.relay.calls).toEqual(["getSession", "denySession"])
  })

  it("acceptance 7: refuses an expired code without a request to the relay", async () => {
    const { phone } = await scanNewSession({ exp: getUnixTime() - 1 })

    await expectText(EXPIRED_TITLE)
    expect(phone.relay.calls).toEqual([])
  })

  it("refuses a changed origin without a request to the relay", async () => {
    const phone = await renderUnlockedApp({ items: [shopLogin] })
    const { code, payload } = phone.relay.createSession({ origin: "https://other.example" })
    const changedPayload = encodeJsonSegment({ ...payload, origin: "https://shop.example" })

    await scanCode(phone, code.replace(encodeJsonSegment(payload), changedPayload))

    await expectText("Invalid signature — refused")
    expect(phone.relay.calls).toEqual([])
  })

  it.each([
    ["expired", EXPIRED_TITLE],
    ["denied", "Already used"],
  ])("reports a session that became %s before the approval arrived", async (state, title) => {
    const { phone, session } = await scanNewSession()
    runDuringNextPrompt(phone, () => (session.state = state))

    await pressControl("Approve")

    await expectText(title)
  })

  it("notices that another phone has answered", async () => {
    const { session } = await scanNewSession()
    await screen.findByRole("timer")

    session.state = "approved"

    await expectText("Already used")
  })

  it("returns to the camera for a new code", async () => {
    const { phone } = await scanNewSession({ exp: 0 })

    await pressControl("Scan a new code")
    await scanText(phone, phone.relay.createSession().code)

    await expectText("Approve sign-in")
  })
})

describe("the countdown", () => {
  it.each([
    [120, 60],
    [45, 45],
  ])("of a code that is valid for %i s ends after %i s", async (validSeconds, elapsedSeconds) => {
    const { phone } = await scanNewSession({ exp: getUnixTime() + validSeconds })
    await screen.findByRole("timer")

    act(() => phone.device.set({ wallClockOffsetMs: elapsedSeconds * 1000 }))

    await expectText(EXPIRED_TITLE)
  })

  it("cancels an approval when it ends during the biometric prompt", async () => {
    const { phone, session } = await scanNewSession()
    runDuringNextPrompt(phone, () => phone.device.set({ wallClockOffsetMs: 60_000 }))

    await pressControl("Approve")

    await expectText(EXPIRED_TITLE)
    expect(session.state).toBe("pending")
  })
})

describe("network failures", () => {
  it("acceptance 11: shows no connection for an approval code, which stays pending", async () => {
    const phone = await renderApp(await createPhone({ items: [shopLogin] }, { isOffline: true }))
    const session = phone.relay.createSession()

    await scanCode(phone, session.code)

    await expectText(OFFLINE_TITLE)
    expect(session.state).toBe("pending")
  })

  it("continues once the connection is back", async () => {
    const phone = await renderApp(await createPhone({ items: [shopLogin] }, { isOffline: true }))
    await scanCode(phone, phone.relay.createSession().code)
    await expectText(OFFLINE_TITLE)

    phone.device.set({ isOffline: false })
    await pressControl("Try again")

    await expectText("Approve sign-in")
  })

  it.each(["requestLost", "responseLost"])("retries an approval after %s", async (fault) => {
    const { phone, session } = await scanNewSession()
    runDuringNextPrompt(phone, () => (phone.relay.fault = fault))
    await pressControl("Approve")
    await expectText("The request timed out")

    phone.relay.fault = null
    await pressControl("Try again")

    await expectText("Sign-in approved")
    expect(session.state).toBe("approved")
  })

  it("explains a build without a relay", async () => {
    const phone = await renderUnlockedApp()
    phone.services.relay.loadRelay = () => null

    await scanCode(phone, phone.relay.createSession().code)

    await expectText("Not available in this build")
  })
})

describe("locking", () => {
  it("during the biometric prompt sends nothing and leaves the vault unchanged", async () => {
    const { phone, session } = await scanNewSession()
    runDuringNextPrompt(phone, () => lockByTimeout(phone))

    await pressControl("Approve")

    await screen.findByRole("button", { name: "Unlock" })
    expect(session.state).toBe("pending")
    expect(await readStoredItems(phone)).toEqual([shopLogin])
  })

  it("during a delivery shows no one-time code on the lock screen", async () => {
    const { phone } = await scanNewSession({ kind: "send" }, [{ ...shopLogin, totp: buildTotp() }])
    let releaseResponse
    const responseDelay = new Promise((resolve) => (releaseResponse = resolve))
    runDuringNextPrompt(phone, () => (phone.relay.responseDelay = responseDelay))
    await pressControl("Send")
    await expectText("Sending your answer…")

    await act(async () => lockByTimeout(phone))
    await act(async () => releaseResponse())

    await screen.findByRole("button", { name: "Unlock" })
    expect(screen.queryByText(/one-time code/)).toBeNull()
  })

  it("after a delivery hides the toast with the one-time code", async () => {
    await scanNewSession({ kind: "send" }, [{ ...shopLogin, totp: buildTotp() }])
    await pressControl("Send")
    await expectText(/one-time code/)

    await pressControl("Lock vault")

    expect(screen.queryByText(/one-time code/)).toBeNull()
  })
})

describe("Send to browser", () => {
  it("lists only the logins that match the origin", async () => {
    await scanNewSession({ kind: "send" }, [shopLogin, buildLogin(), buildPasskey()])

    expect(await screen.findAllByRole("radio")).toHaveLength(1)
    expect(screen.getByRole("radio", { name: "Shop" })).toBeOnTheScreen()
  })

  it("delivers the login and returns to the vault", async () => {
    const { session } = await scanNewSession({ kind: "send" })

    await pressControl("Send")

    await expectText("Sent")
    expect(screen.getByRole("heading", { name: "Vault" })).toBeOnTheScreen()
    expect(session.state).toBe("delivered")
  })

  it("shows the login's one-time code in the toast", async () => {
    await scanNewSession({ kind: "send" }, [{ ...shopLogin, totp: buildTotp() }])

    await pressControl("Send")

    await expectText(/^Sent\. Your one-time code is \d{3} \d{3}$/)
  })

  it.each([
    ["#laptop", 0],
    ["#kiosk", 1],
    ["", 1],
  ])(
    "after a delivery to #laptop, shows '%s' %i New browser warnings",
    async (suffix, warningCount) => {
      const phone = await renderUnlockedApp({ items: [shopLogin] })
      await scanCode(phone, `${phone.relay.createSession({ kind: "send" }).code}#laptop`)
      await pressControl("Send")
      await expectText("Sent")

      await scanCode(phone, phone.relay.createSession({ kind: "send" }).code + suffix)

      await expectText(/the address bar shows/)
      expect(screen.queryAllByText("New browser")).toHaveLength(warningCount)
    }
  )
})
