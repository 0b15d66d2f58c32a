import { act, screen } from "@testing-library/react-native"

import { buildLogin, buildTotp } from "@test/builders"
import { createPhone, readStoredItems } from "@test/createPhone"
import { renderQrImage } from "@test/scanner/renderQrImage"

import { fillField, pressControl, renderApp, renderUnlockedApp } from "./renderApp"
import { renderScanner, scanImage, scanText, SETUP_CODE } from "./scanner"

const PERIOD_START = 1_800_000_000
// From `oathtool --totp --base32 --window=1 --now=@1800000000 JBSWY3DPEHPK3PXP`.
const REFERENCE_CODES = ["309 848", "489 290"]
const oldTotp = buildTotp({ secret: "OLDSECRETOLDSECR" })

async function renderAppAt(unixTime, vaultFields) {
  const phone = await createPhone(vaultFields)
  phone.services.clock.getTime = () => unixTime * 1000
  return renderApp(phone)
}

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
