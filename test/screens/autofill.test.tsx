import { act, render, screen } from "@testing-library/react-native"

import { CredentialSheetRoot } from "@app/provider/CredentialSheetRoot"
import { createPhone, readStoredItems, readStoredVault } from "@test/createPhone"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import { buildFillRequest, buildShopLogin, SHOP_PACKAGE } from "@test/provider/requests"

import { fillField, openDrawerEntry, pressControl, renderApp, renderUnlockedApp } from "./renderApp"

describe("autofill setup", () => {
  it("leads from the vault's card through each system switch", async () => {
    await renderUnlockedApp()

    await pressControl("Turn on autofill")
    await pressControl("Turn on autofill")
    await pressControl("Turn on passkeys")
    await pressControl("Open Chrome’s settings")

    expect(await screen.findByText("Autofill is on")).toBeOnTheScreen()
  })

  it("removes the card when the user dismisses it", async () => {
    await renderUnlockedApp()

    await pressControl("Dismiss Turn on autofill")

    expect(screen.queryByText("Turn on autofill")).toBeNull()
  })

  it("shows no credential provider status where the system lacks it", async () => {
    const phone = await createPhone({})
    phone.services.autofill.setStatus({ credentialProvider: "unsupported" })
    await renderApp(phone)

    await openDrawerEntry("Settings")

    expect(await screen.findByText("Autofill in Chrome")).toBeOnTheScreen()
    expect(screen.queryByText("Passkey provider")).toBeNull()
  })
})

it("removes a linked app from a login", async () => {
  const phone = await renderUnlockedApp({
    items: [buildShopLogin({ appPackages: [SHOP_PACKAGE] })],
  })

  await pressControl(/^Shop/)
  await pressControl("Remove example.shop.app")
  await pressControl("Remove")

  expect(await readStoredItems(phone)).toMatchObject([{ appPackages: [] }])
})

it("stops trusting a browser", async () => {
  const phone = await renderUnlockedApp({ trustedBrowsers: [SHOP_PACKAGE] })

  await openDrawerEntry("Settings")
  await pressControl("Remove example.shop.app")
  await pressControl("Remove")

  expect((await readStoredVault(phone)).trustedBrowsers).toEqual([])
})

describe("the credential sheet", () => {
  async function renderSheet() {
    const { services, requests, device } = await createProviderPhone({ items: [buildShopLogin()] })
    const response = requests.sendRequest(buildFillRequest({ itemId: null }))
    render(
      <CredentialSheetRoot
        services={services}
        requests={requests}
        requestId={requests.pendingRequest.id}
      />
    )
    await act(async () => {})
    return { device, requests, response }
  }

  it("fills a new login with the username that the user typed", async () => {
    const { response } = await renderSheet()

    await pressControl("New login")
    await fillField("Username", "bob")
    await pressControl("Save and fill")

    expect(await response).toMatchObject({ values: [{ value: "bob" }, { fieldIndex: 1 }] })
  })

  it("returns from the search to the accounts on Back", async () => {
    const { requests } = await renderSheet()
    await pressControl("Search vault")

    await act(async () => requests.pressBack())

    expect(screen.getByText("Sign in to shop.example")).toBeOnTheScreen()
  })

  it("cancels on Back from its first view", async () => {
    const { requests, response } = await renderSheet()

    await act(async () => requests.pressBack())

    expect(await response).toEqual({ kind: "cancelled" })
  })

  it("answers the system after an unexpected error", async () => {
    const { device, response } = await renderSheet()

    await act(async () => device.set({ uncaughtErrorCount: 1 }))

    expect(await response).toEqual({ kind: "cancelled" })
  })
})
