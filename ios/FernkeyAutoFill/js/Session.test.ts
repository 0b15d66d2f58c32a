import { setImmediate as waitForPromiseJobs } from "node:timers/promises"
import { describe, expect, it } from "vitest"

import { createDeviceWithVault } from "@dev/iosExtension/createDeviceWithVault"
import { createFakeNativeHost, findAction } from "@dev/iosExtension/createFakeNativeHost"
import { buildFillRequest, buildRegistrationRequest, RP_ID } from "@dev/iosExtension/requests"
import { getReplicaPath } from "@dev/services/createFakeVaultStorage"
import { buildLogin, buildTotp } from "@test/builders"
import passkeyListRequest from "@test/fixtures/provider/requests/listCredentialsOnIos.json"

import { createSession } from "./Session"

const login = buildLogin({ title: "Shop", websites: [RP_ID], totp: buildTotp() })
const listRequest = buildFillRequest("getPassword")
const suggestionRequest = buildFillRequest("getPassword", login.id)
const passwordResponse = { kind: "password", username: "ann", password: login.password }

async function openSheet(requestJson, items = [login]) {
  const device = await createDeviceWithVault(items)
  const { host, output } = createFakeNativeHost(device)
  const session = createSession(host, requestJson)

  async function callSession(methodName, ...parameters) {
    session[methodName](...parameters)
    await waitForPromiseJobs()
  }
  const tapControl = (text) => callSession("performAction", ...findAction(output, text))
  return { device, host, output, callSession, tapControl }
}

describe("createSession", () => {
  it("shows no prompt before the sheet has appeared", async () => {
    const { device } = await openSheet(suggestionRequest)

    await waitForPromiseJobs()

    expect(device.promptCount).toBe(0)
  })

  it("fills a suggestion after one prompt and no tap", async () => {
    const { device, output, callSession } = await openSheet(suggestionRequest)

    await callSession("start")

    expect(output.responses).toEqual([passwordResponse])
    expect(device.promptCount).toBe(1)
  })

  it("fills a password from the list of a passkey request", async () => {
    const { output, callSession, tapControl } = await openSheet(JSON.stringify(passkeyListRequest))
    await callSession("start")

    await tapControl("ann")

    expect(output.responses).toEqual([passwordResponse])
  })

  it("completes the screen shown on enabling without a prompt", async () => {
    const { device, output, callSession, tapControl } = await openSheet('{"kind":"configure"}')
    await callSession("start")

    await tapControl("Done")

    expect(output.responses).toEqual([{ kind: "done" }])
    expect(device.promptCount).toBe(0)
  })

  it("copies the login's code as a secret after a fill", async () => {
    const { device, callSession } = await openSheet(suggestionRequest)

    await callSession("start")

    expect(device.clipboard).toEqual({
      text: expect.stringMatching(/^\d{6}$/),
      clearAfterSeconds: 30,
    })
  })

  it("falls back to the passcode on a biometric lockout", async () => {
    const { device, output, callSession } = await openSheet(suggestionRequest)
    device.set({ biometricResult: "lockedOut" })

    await callSession("start")

    expect(output.responses).toEqual([passwordResponse])
  })

  it("fills from the second replica when the first fails authentication", async () => {
    const { device, output, callSession } = await openSheet(suggestionRequest)
    device.disk.get(getReplicaPath(0))[40] ^= 1

    await callSession("start")

    expect(output.responses).toEqual([passwordResponse])
  })

  it("shows no prompt while another process holds the file lock", async () => {
    const { device, host, callSession } = await openSheet(suggestionRequest)
    host.acquireLock()

    await callSession("start")

    expect(device.promptCount).toBe(0)
  })

  it("returns no passkey that it could not store", async () => {
    const { device, output, callSession, tapControl } = await openSheet(buildRegistrationRequest())
    await callSession("start")
    device.set({ isDiskFull: true })

    await tapControl("Save passkey")

    expect(output.responses).toEqual([])
    expect(output.views.at(-1).notice.text).toContain("Couldn’t save")
  })

  it("withdraws the old suggestion of a login that gains a website", async () => {
    const outletLogin = buildLogin({ title: "Outlet", websites: ["outlet.example"] })
    const { output, callSession, tapControl } = await openSheet(listRequest, [outletLogin])
    await callSession("start")

    for (const text of ["Search vault", "Outlet", "Use and remember"]) await tapControl(text)

    expect(output.suggestionUpdates).toMatchObject([
      { removed: { logins: [{ domains: ["outlet.example"] }] } },
    ])
  })

  it("ignores a tap on a view that has been replaced", async () => {
    const { output, callSession } = await openSheet(listRequest)
    const replacedKey = output.views[0].key
    await callSession("start")
    const [rowId] = findAction(output, "ann")

    await callSession("performAction", rowId, replacedKey)

    expect(output.responses).toEqual([])
  })

  it("sends nothing when it is cancelled after its response", async () => {
    const { output, callSession } = await openSheet(suggestionRequest)
    await callSession("start")

    await callSession("cancel")

    expect(output.responses).toEqual([passwordResponse])
  })

  it("names the image of a site that has a bundled icon", async () => {
    const items = [buildLogin({ websites: ["github.com", RP_ID] })]
    const { output, callSession } = await openSheet(listRequest, items)

    await callSession("start")

    expect(output.views.at(-1).rows[0].siteIcon.imageName).toBe("site-github_com")
  })

  it("passes no stored password to the views", async () => {
    const { output, callSession, tapControl } = await openSheet('{"kind":"insertText"}')
    await callSession("start")

    await tapControl("Shop")

    expect(JSON.stringify(output.views)).not.toContain(login.password)
  })
})
