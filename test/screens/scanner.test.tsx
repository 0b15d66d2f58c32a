import { act, screen } from "@testing-library/react-native"

import { buildSettings } from "@test/builders"
import { createPhone, readStoredItems } from "@test/createPhone"
import { buildTransferCode, HOTP_TYPE } from "@test/scanner/buildTransferCode"

import { fillField, pressControl, renderApp, renderUnlockedApp } from "./renderApp"
import { renderScanner, scanText, SETUP_CODE } from "./scanner"

describe("camera", () => {
  it("acceptance 10: explains a denied permission and opens the settings", async () => {
    const { device } = await renderScanner({ access: "denied" })

    await pressControl("Open settings")

    expect(screen.getByText(/Fernkey needs the camera/)).toBeOnTheScreen()
    expect(device.openedTarget).toBe("App settings")
  })

  it("starts after the permission is granted in the settings", async () => {
    const { camera, device } = await renderScanner({ access: "denied" })

    camera.access = "allowed"
    await act(async () => device.leaveApp(5))

    expect(camera.activeView).not.toBeNull()
  })

  it("stays unlocked during the permission dialog, with an immediate auto-lock", async () => {
    const settings = buildSettings({ autoLockSeconds: 0 })

    const { camera } = await renderScanner({ settings })

    expect(camera.activeView).not.toBeNull()
  })

  it("is off in the background", async () => {
    const { camera, device } = await renderScanner()

    await act(async () => device.set({ appState: "background" }))

    expect(camera.activeView).toBeNull()
  })

  it("is off behind another screen", async () => {
    const { camera, services } = await renderScanner()

    await act(async () => services.links.openLink(SETUP_CODE))

    expect(camera.activeView).toBeNull()
  })

  it("turns the torch on", async () => {
    const { camera } = await renderScanner()

    await pressControl("Turn on the light")

    expect(camera.activeView.torchMode).toBe("on")
  })

  it("restarts after a failure", async () => {
    const { camera } = await renderScanner()
    await act(async () => camera.activeView.onError())

    await pressControl("Try again")

    expect(camera.activeView).not.toBeNull()
  })

  it("takes a typed secret on a phone without a camera", async () => {
    const phone = await renderScanner({ access: "noCamera" })

    await pressControl("Enter a secret instead")
    await fillField("Secret key", "jbsw y3dp ehpk 3pxp")
    await pressControl("Add code")
    await pressControl("Save as a new login")

    expect(await readStoredItems(phone)).toMatchObject([{ totp: { secret: "JBSWY3DPEHPK3PXP" } }])
  })

  it("plays one haptic for a code that stays in view", async () => {
    const phone = await renderScanner()

    await scanText(phone, "https://shop.example")
    await scanText(phone, "https://shop.example")

    expect(screen.getByText("Not a supported code")).toBeOnTheScreen()
    expect(phone.device.hapticCount).toBe(1)
  })

  it("refers a FIDO code to the system camera", async () => {
    await scanText(await renderScanner(), "FIDO:/0883329071")

    expect(screen.getByText(/your phone’s Camera app/)).toBeOnTheScreen()
  })
})

describe("a link", () => {
  it("opens the login picker when it launches the app", async () => {
    const phone = await createPhone({})
    phone.services.links.openLink(SETUP_CODE)

    await renderApp(phone)

    expect(screen.getByText("Save as a new login")).toBeOnTheScreen()
  })

  it("does not open again after a restart from the recovery screen", async () => {
    const phone = await createPhone({})
    phone.services.links.openLink(SETUP_CODE)
    await renderApp(phone)
    await act(async () => phone.device.set({ uncaughtErrorCount: 1 }))

    await pressControl("Start again")

    expect(screen.getByText("No items yet")).toBeOnTheScreen()
  })

  it("waits for unlock when the auto-lock timeout has passed", async () => {
    const { device, services } = await renderUnlockedApp()
    await act(async () => device.set({ appState: "background", biometricResult: "cancelled" }))
    device.set({ elapsedOffsetMs: 61_000 })
    await act(async () => services.links.openLink(SETUP_CODE))
    expect(screen.queryByText("Save as a new login")).toBeNull()

    device.set({ biometricResult: "ok" })
    await pressControl("Unlock")

    expect(screen.getByText("Save as a new login")).toBeOnTheScreen()
  })

  it("reports an invalid secret", async () => {
    const { services } = await renderUnlockedApp()

    await act(async () => services.links.openLink("otpauth://totp/Ex?secret=0189"))

    expect(screen.getByText("Invalid 2FA code")).toBeOnTheScreen()
  })

  it("is ignored when it has another scheme", async () => {
    const { services } = await renderUnlockedApp()

    await act(async () => services.links.openLink("fernkey:a.b.c"))

    expect(screen.getByText("No items yet")).toBeOnTheScreen()
  })
})

describe("a Google Authenticator transfer", () => {
  const parts = ["Shop", "Bank", "Chat"].map((issuer, batchIndex) =>
    buildTransferCode([{ issuer }], { batchSize: 3, batchIndex })
  )

  it("counts the scanned parts and names the missing one", async () => {
    const phone = await renderScanner()

    await scanText(phone, parts[0])
    await scanText(phone, parts[2])

    expect(screen.getByText("2 of 3 scanned")).toBeOnTheScreen()
    expect(screen.getByText(/show code 2/)).toBeOnTheScreen()
  })

  it("adds the accounts of every part after the preview", async () => {
    const phone = await renderScanner()
    for (const part of parts) await scanText(phone, part)
    expect(await readStoredItems(phone)).toEqual([])

    await pressControl("Add 3 codes")

    expect((await readStoredItems(phone)).map(({ title }) => title)).toEqual([
      "Shop",
      "Bank",
      "Chat",
    ])
  })

  it("lists an account that it cannot take", async () => {
    await scanText(await renderScanner(), buildTransferCode([{ issuer: "VPN", type: HOTP_TYPE }]))

    expect(screen.getByText(/Can’t be added/)).toBeOnTheScreen()
    expect(screen.getByText("VPN")).toBeOnTheScreen()
  })
})
