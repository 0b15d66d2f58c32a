import { act, screen, within } from "@testing-library/react-native"

import { buildLogin } from "@test/builders"
import { createPhone } from "@test/createPhone"

import { pressControl, renderApp, renderUnlockedApp } from "./renderApp"

describe("first run", () => {
  it("acceptance 1: leads to the empty vault", async () => {
    await renderApp(await createPhone())

    await pressControl("Create my vault")

    expect(await screen.findByText("No items yet")).toBeOnTheScreen()
  })

  it("offers only the security settings while no biometric is enrolled", async () => {
    const { device } = await renderApp(await createPhone(undefined, { isEnrolled: false }))

    await pressControl("Open security settings")

    expect(device.openedTarget).toBe("Security settings")
    expect(screen.queryByText("Create my vault")).not.toBeOnTheScreen()
  })

  it("continues when the user returns with a biometric enrolled", async () => {
    const { device } = await renderApp(await createPhone(undefined, { isEnrolled: false }))

    device.set({ isEnrolled: true })
    await act(async () => device.leaveApp(20))

    expect(screen.getByText("Create my vault")).toBeOnTheScreen()
  })
})

describe("lock", () => {
  it("acceptance 12: shows Unlock after 61 s in the background", async () => {
    const { device } = await renderUnlockedApp({ items: [buildLogin()] })
    device.set({ biometricResult: "cancelled" })

    await act(async () => device.leaveApp(61))

    expect(screen.getByRole("button", { name: "Unlock" })).toBeOnTheScreen()
    expect(screen.queryByText("Mail", { includeHiddenElements: true })).toBeNull()
  })

  it("does not prompt after a manual lock", async () => {
    const { device } = await renderUnlockedApp()

    await pressControl("Lock vault")

    expect(screen.getByText("Fernkey is locked")).toBeOnTheScreen()
    expect(device.promptCount).toBe(1)
  })

  it("covers the vault in the app switcher", async () => {
    const { device } = await renderUnlockedApp()

    await act(async () => device.set({ appState: "inactive" }))

    expect(screen.getByTestId("privacyOverlay")).toBeOnTheScreen()
  })

  it("covers an open sheet in the app switcher", async () => {
    const { device } = await renderUnlockedApp()
    await pressControl("Add")

    await act(async () => device.set({ appState: "inactive" }))

    const sheet = screen.getByLabelText("Add to your vault")
    expect(within(sheet).getByTestId("privacyOverlay")).toBeOnTheScreen()
  })

  it("offers the screen lock after an ambiguous biometric error", async () => {
    await renderApp(await createPhone({}, { biometricResult: "authenticationFailed" }))

    await pressControl("Use screen lock")

    expect(await screen.findByText("No items yet")).toBeOnTheScreen()
  })

  it("offers the screen lock after five cancelled prompts", async () => {
    const { device } = await renderApp(await createPhone({}, { biometricResult: "cancelled" }))

    while (device.promptCount < 5) await pressControl("Unlock")

    expect(screen.getByText("Use screen lock")).toBeOnTheScreen()
  })

  it("locks the vault behind a recovery screen after an unexpected error", async () => {
    const { device } = await renderUnlockedApp({ items: [buildLogin()] })

    await act(async () => device.set({ uncaughtErrorCount: 1, biometricResult: "cancelled" }))
    await pressControl("Start again")

    expect(screen.getByText("Fernkey is locked")).toBeOnTheScreen()
  })
})

describe("a vault that does not open", () => {
  it("recovers with the screen lock after the biometrics changed", async () => {
    const phone = await createPhone({ items: [buildLogin()] })
    phone.device.changeEnrolledBiometrics()
    await renderApp(phone)
    expect(screen.getByText("Vault key lost; restore from backup")).toBeOnTheScreen()

    await pressControl("Recover with screen lock")

    expect(await screen.findByText("Mail")).toBeOnTheScreen()
  })

  it("offers an import when both prompts fail", async () => {
    const deviceState = {
      biometricResult: "authenticationFailed",
      screenLockResult: "authenticationFailed",
    } as const
    await renderApp(await createPhone({}, deviceState))

    await pressControl("Use screen lock")

    expect(screen.getByRole("button", { name: "Import" })).toBeOnTheScreen()
  })

  it("opens on a retry when only the biometric slot holds the wrong key", async () => {
    const phone = await createPhone({ items: [buildLogin()] })
    await phone.services.keyStore.wrapKey("biometric", new Uint8Array(32))
    await renderApp(phone)

    await pressControl("Try again")

    expect(await screen.findByText("Mail")).toBeOnTheScreen()
  })

  it("returns to first run after a confirmed reset", async () => {
    const phone = await createPhone({ items: [buildLogin()] })
    phone.device.resetScreenLock()
    await renderApp(phone)

    await pressControl("Erase vault")
    await pressControl("Erase everything")

    expect(await screen.findByText("Create my vault")).toBeOnTheScreen()
  })
})
