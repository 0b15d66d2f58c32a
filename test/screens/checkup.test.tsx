import { renderHook, screen, waitFor } from "@testing-library/react-native"

import { buildLogin } from "@test/builders"
import { readStoredVault } from "@test/createPhone"

import { fillField, openDrawerEntry, pressControl, renderUnlockedApp } from "./renderApp"

describe("Password checkup", () => {
  async function openCheckup() {
    const password = "vT7#qLm2!xRw9$eK"
    const shopLogin = buildLogin({ title: "Shop", websites: ["shop.example"], password })
    await renderUnlockedApp({ items: [buildLogin({ password }), shopLogin] })
    await openDrawerEntry("Password checkup")
    await screen.findByText("2 passwords to change")
  }

  it("updates after a reused password is changed in the editor", async () => {
    await openCheckup()

    await pressControl("Shop")
    await fillField("Password", "Xp4$kd9@Lq2-zzR7")
    await pressControl("Save")
    await pressControl("Back")

    expect(await screen.findByText("Nothing to fix")).toBeOnTheScreen()
  })

  it("says in the editor that the password is reused", async () => {
    await openCheckup()

    await pressControl("Shop")

    expect(screen.getByText("1 other login has this password.")).toBeOnTheScreen()
  })

  it("shows its count in the drawer", async () => {
    await openCheckup()

    await pressControl("Back")
    await pressControl("Open menu")

    expect(screen.getByRole("button", { name: "Password checkup" })).toHaveTextContent(/2$/)
  })
})

describe("Generator", () => {
  it("copies the shown password as a secret", async () => {
    const { device } = await renderUnlockedApp()
    await openDrawerEntry("Generator")

    await pressControl("Copy password")

    expect(screen.getByTestId("generatedPassword")).toHaveTextContent(device.clipboard.text)
    expect(device.clipboard.clearAfterSeconds).toBe(30)
  })

  it("remembers the options of a copied password", async () => {
    const phone = await renderUnlockedApp()
    await openDrawerEntry("Generator")
    await pressControl("Symbols", "switch")

    await pressControl("Copy password")

    expect((await readStoredVault(phone)).settings.generator.symbols).toBe(false)
  })
})

describe("usePasswordStrength", () => {
  const { usePasswordStrength } = jest.requireActual("@app/hooks/usePasswordStrength")

  it("rates the latest password", async () => {
    const { result, rerender } = renderHook(usePasswordStrength, { initialProps: "1987" })

    rerender("vT7#qLm2!xRw9$eK")

    await waitFor(() => expect(result.current).toBe("strong"))
  })
})
