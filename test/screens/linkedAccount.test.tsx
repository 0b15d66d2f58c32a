import { waitFor } from "@testing-library/react-native"

import { readStoredVault } from "@test/createPhone"
import { linkAccount } from "@test/relay/phoneSteps"

import {
  expectText,
  fillField,
  openDrawerEntry,
  pressControl,
  renderUnlockedApp,
} from "./renderApp"

const OFFLINE_TITLE = "No connection — try again"

describe("Linked account", () => {
  async function submitHandle(handle: string) {
    await openDrawerEntry("Linked account")
    await fillField("Handle", handle)
    await pressControl("Link account")
  }

  async function renderLinkedAccount() {
    const phone = await renderUnlockedApp()
    await submitHandle("fern")
    await expectText("No approvals yet")
    return phone
  }

  async function reopenScreen() {
    await pressControl("Back")
    await openDrawerEntry("Linked account")
  }

  it("stores the account under the trimmed, lower-case handle", async () => {
    const phone = await renderUnlockedApp()

    await submitHandle(" Ann.Rivera ")

    await expectText("ann.rivera")
    expect((await readStoredVault(phone)).linkedAccount).toMatchObject({ handle: "ann.rivera" })
  })

  it("explains an invalid handle without a request", async () => {
    const phone = await renderUnlockedApp()

    await submitHandle("ann rivera")

    await expectText(/^Use 3 to 30 letters or digits/)
    expect(phone.relay.calls).toEqual([])
  })

  it("reports a taken handle", async () => {
    const phone = await renderUnlockedApp()
    await linkAccount(phone.relay.client, "fern")

    await submitHandle("fern")

    await expectText("That handle is taken")
  })

  it("links on a retry after a lost response", async () => {
    const phone = await renderUnlockedApp()
    phone.relay.fault = "responseLost"
    await submitHandle("fern")
    await expectText("The request timed out")

    phone.relay.fault = null
    await pressControl("Link account")

    await expectText("No approvals yet")
    expect(phone.relay.accountsByToken.size).toBe(1)
  })

  it("releases the handle when the account could not be saved", async () => {
    const phone = await renderUnlockedApp()
    phone.device.set({ isDiskFull: true })
    await submitHandle("fern")
    await expectText(/^Couldn’t save/)

    await pressControl("Back")

    await waitFor(() => expect(phone.relay.accountsByToken.size).toBe(0))
  })

  it("shows no connection in place of the approvals", async () => {
    const phone = await renderLinkedAccount()
    phone.device.set({ isOffline: true })

    await reopenScreen()

    await expectText(OFFLINE_TITLE)
  })

  it("reports an account that another phone unlinked", async () => {
    const phone = await renderLinkedAccount()
    phone.relay.accountsByToken.clear()

    await reopenScreen()

    await expectText("This account is no longer linked")
  })

  it("unlinks on the relay and in the vault", async () => {
    const phone = await renderLinkedAccount()

    await pressControl("Unlink account")
    await pressControl("Unlink")

    await expectText("Account unlinked.")
    expect(phone.relay.accountsByToken.size).toBe(0)
    expect((await readStoredVault(phone)).linkedAccount).toBeNull()
  })

  it("keeps the account when the relay cannot be told to unlink it", async () => {
    const phone = await renderLinkedAccount()
    phone.device.set({ isOffline: true })

    await pressControl("Unlink account")
    await pressControl("Unlink")

    await expectText(OFFLINE_TITLE)
    expect((await readStoredVault(phone)).linkedAccount).toMatchObject({ handle: "fern" })
  })
})
