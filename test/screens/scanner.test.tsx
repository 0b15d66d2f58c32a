import { act, screen } from "@testing-library/react-native"

import { buildLogin, buildSettings, buildTotp } from "@test/builders"
import { createPhone, readStoredItems } from "@test/createPhone"
import { buildTransferCode, HOTP_TYPE } from "@test/scanner/buildTransferCode"
import { renderQrImage } from "@test/scanner/renderQrImage"

import { fillField, pressControl, renderApp, renderUnlockedApp } from "./renderApp"
import { openScanner, scanImage, scanText } from "./scanner"

const SETUP_CODE = "otpauth://totp/Ex:ann?secret=JBSWY3DPEHPK3PXP&issuer=Ex"
const PERIOD_START = 1_800_000_000
// From `oathtool --totp --base32 --window=1 --now=@1800000000 JBSWY3DPEHPK3PXP`.
const REFERENCE_CODES = ["309 848", "489 290"]
const oldTotp = buildTotp({ secret: "OLDSECRETOLDSECR" })

async function renderAppAt(unixTime, vaultFields) {
  const phone = await createPhone(vaultFields)
  phone.services.clock.getTime = () => unixTime * 1000
  return renderApp(phone)
}

async function renderScanner({ access = "notAsked", ...vaultFields } = {}) {
  const phone = await renderUnlockedApp(vaultFields)
  phone.services.camera.state.access = access
  await openScanner()
  return { ...phone, camera: phone.services.camera.state }
}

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

describe("Add 2FA on an open login", () => {
  it("acceptance 3: shows the reference code after scanning a QR image", async () => {
    const phone = await renderAppAt(PERIOD_START, { items: [buildLogin()] })
    await pressControl("Mail")
    await pressControl("Add 2FA")

    await scanImage(phone, renderQrImage(SETUP_CODE))

    expect(screen.getByText(REFERENCE_CODES[0])).toBeOnTheScreen()
  })

  it("acceptance 4: refuses a secret that is not base32 and saves nothing", async () => {
    const login = buildLogin()
    const phone = await renderUnlockedApp({ items: [login] })
    await pressControl("Mail")
    await pressControl("Add 2FA")

    await scanText(phone, "otpauth://totp/Ex:ann?secret=0189&issuer=Ex")

    expect(screen.getByText("Invalid 2FA code")).toBeOnTheScreen()
    expect(await readStoredItems(phone)).toEqual([login])
  })

  it("stays in the scanner when the save fails", async () => {
    const phone = await renderUnlockedApp({ items: [buildLogin()] })
    await pressControl("Mail")
    await pressControl("Add 2FA")
    phone.device.set({ isDiskFull: true })

    await scanText(phone, SETUP_CODE)

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(phone.services.camera.state.activeView).not.toBeNull()
  })

  it("keeps a secret that a link added while the scanner was open", async () => {
    const phone = await renderUnlockedApp({ items: [buildLogin()] })
    await pressControl("Mail")
    await pressControl("Add 2FA")
    await act(async () => phone.services.links.openLink(SETUP_CODE))
    await pressControl("Mail")
    await pressControl("Back")

    await scanText(phone, "otpauth://totp/Shop:ann?secret=NEWSECRETNEWSECR")

    expect(await readStoredItems(phone)).toMatchObject([{ totp: buildTotp() }])
  })

  it.each([
    [6, 0],
    [5, 1],
  ])("with %i seconds left shows %i next code", async (remainingSeconds, expectedCount) => {
    const items = [buildLogin({ totp: buildTotp() })]
    await renderAppAt(PERIOD_START + 30 - remainingSeconds, { items })

    await pressControl("Mail")

    expect(screen.queryAllByText(`Next ${REFERENCE_CODES[1]}`)).toHaveLength(expectedCount)
  })
})

describe("Add 2FA in the editor", () => {
  async function scanIntoDraft() {
    const phone = await renderUnlockedApp({ items: [buildLogin()] })
    await pressControl("Mail")
    await pressControl("Edit")
    await fillField("Title", "Work mail")
    await pressControl("Add 2FA")
    await scanText(phone, SETUP_CODE)
    return phone
  }

  it("stores nothing before Save", async () => {
    const phone = await scanIntoDraft()

    expect(await readStoredItems(phone)).toMatchObject([{ title: "Mail", totp: null }])
  })

  it("shows no code before Save", async () => {
    await scanIntoDraft()

    expect(screen.getByText("Save to see your first code")).toBeOnTheScreen()
    expect(screen.queryByText("One-time code")).toBeNull()
  })

  it("shows no code for a draft that returns after an auto-lock", async () => {
    const phone = await scanIntoDraft()

    await act(async () => phone.device.leaveApp(61))

    expect(screen.getByText("Save to see your first code")).toBeOnTheScreen()
  })

  it("saves the secret after the website list has changed", async () => {
    const phone = await scanIntoDraft()

    await pressControl("Add website")
    await pressControl("Save")

    expect(await readStoredItems(phone)).toMatchObject([{ totp: buildTotp() }])
  })

  it("moves a removed secret to the history", async () => {
    const phone = await renderUnlockedApp({ items: [buildLogin({ totp: oldTotp })] })
    await pressControl("Mail")
    await pressControl("Edit")

    await pressControl("Remove 2FA")
    await pressControl("Save")

    expect(await readStoredItems(phone)).toMatchObject([
      { totp: null, history: [{ totp: oldTotp }] },
    ])
  })

  it("saves the secret with the draft", async () => {
    const phone = await scanIntoDraft()

    await pressControl("Save")

    expect(await readStoredItems(phone)).toMatchObject([{ title: "Work mail", totp: buildTotp() }])
  })

  it("keeps the unsaved secret across an auto-lock", async () => {
    const phone = await scanIntoDraft()

    await act(async () => phone.device.leaveApp(61))
    await pressControl("Save")

    expect(await readStoredItems(phone)).toMatchObject([{ totp: buildTotp() }])
  })

  it("replaces a secret after confirmation", async () => {
    const phone = await renderUnlockedApp({ items: [buildLogin({ totp: oldTotp })] })
    await pressControl("Mail")
    await pressControl("Edit")

    await pressControl("Replace 2FA")
    await pressControl("Replace")
    await scanText(phone, SETUP_CODE)
    await pressControl("Save")

    expect(await readStoredItems(phone)).toMatchObject([{ totp: buildTotp() }])
  })
})

describe("a setup code scanned from the list", () => {
  it("joins the suggested login", async () => {
    const phone = await renderScanner({ items: [buildLogin({ websites: ["ex.example"] })] })
    await scanText(phone, SETUP_CODE)
    expect(screen.getByText("Suggested")).toBeOnTheScreen()

    await pressControl("Mail")

    expect(await readStoredItems(phone)).toMatchObject([{ title: "Mail", totp: buildTotp() }])
  })

  it("becomes a new login", async () => {
    const phone = await renderScanner()
    await scanText(phone, SETUP_CODE)

    await pressControl("Save as a new login")

    expect(await readStoredItems(phone)).toMatchObject([
      { title: "Ex", username: "ann", totp: buildTotp() },
    ])
  })

  it.each([
    ["Cancel", { totp: oldTotp, history: [] }],
    ["Replace", { totp: buildTotp(), history: [{ totp: oldTotp }] }],
  ])("asks before it replaces a secret, and follows the answer %s", async (answer, expected) => {
    const phone = await renderScanner({ items: [buildLogin({ totp: oldTotp })] })
    await scanText(phone, SETUP_CODE)

    await pressControl("Mail")
    await pressControl(answer)

    expect(await readStoredItems(phone)).toMatchObject([expected])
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
