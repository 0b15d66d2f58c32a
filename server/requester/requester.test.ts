import { base64url, decodeJwt, decodeProtectedHeader } from "jose"
import { afterEach, describe, expect, it, vi } from "vitest"

import { encryptResponse } from "@core/crossDevice/encryptResponse"
import { nodeCrypto } from "@dev/nodeCrypto"
import { DEVELOPMENT_PUBLIC_KEY } from "@dev/relay/developmentKey"
import { readRequest } from "@test/relay/phoneSteps"
import { acceptQrCode, linkNewAccount, postJson } from "@test/relay/relayCalls"
import { setUpRelay, SHOP_LOGIN, SHOP_VAULT } from "@test/relay/setUpRelay"

import { waitForApproval } from "./approveSession"
import { waitForLogin } from "./sendSession"

const relay = setUpRelay()
const INVALID_RESPONSE = { name: "RequesterError", code: "invalidResponse" }

afterEach(() => vi.restoreAllMocks())

/** Simulates a dishonest relay by changing the body of its next response. */
function changeNextResponse(changeBody) {
  const originalFetch = fetch
  vi.spyOn(globalThis, "fetch").mockImplementationOnce(async (...args) => {
    const response = await originalFetch(...args)
    return Response.json(changeBody(await response.json()))
  })
}

function changeJws(jws: string, { header = {}, payload = {} }) {
  const segments = [
    { ...decodeProtectedHeader(jws), ...header },
    { ...decodeJwt(jws), ...payload },
  ].map((segment) => base64url.encode(JSON.stringify(segment)))
  return [...segments, jws.split(".")[2]].join(".")
}

describe("creating a session", () => {
  it.each([
    ["origin", { payload: { origin: "https://bank.example" } }],
    ["pk", { payload: { pk: DEVELOPMENT_PUBLIC_KEY } }],
    ["acct", { payload: { acct: "bob" } }],
    ["kind", { header: { typ: "send+jwt" } }],
    ["authMethod", { header: { authMethod: "linkedAccount" } }],
  ])("refuses a request whose %s the relay changed", async (_field, changes) => {
    changeNextResponse((body) => ({ ...body, jws: changeJws(body.jws, changes) }))

    await expect(relay.createApproveSession()).rejects.toMatchObject(INVALID_RESPONSE)
  })

  it("generates a private key that cannot be extracted", async () => {
    expect((await relay.createSendSession()).privateKey.extractable).toBe(false)
  })

  it("reports a network failure as unreachable", async () => {
    vi.spyOn(globalThis, "fetch").mockRejectedValueOnce(new TypeError("fetch failed"))

    await expect(relay.createSendSession()).rejects.toMatchObject({ code: "unreachable" })
  })
})

describe("waitForLogin", () => {
  it("decrypts the login that the phone sent", async () => {
    const session = await relay.createSendSession()
    await acceptQrCode(relay, session.qrText, SHOP_VAULT)

    expect(await waitForLogin(session)).toEqual({ state: "delivered", login: SHOP_LOGIN })
  })

  it("reports a denial", async () => {
    const session = await relay.createSendSession()
    await postJson(relay, `/sessions/${session.payload.sid}/deny`)

    expect(await waitForLogin(session)).toEqual({ state: "denied" })
  })

  it("reports expiry", async () => {
    const session = await relay.createSendSession()
    await relay.expireSession(session.payload.sid)

    expect(await waitForLogin(session)).toEqual({ state: "expired" })
  })

  it("stops when its signal aborts", async () => {
    const controller = new AbortController()
    const outcome = waitForLogin(await relay.createSendSession(), { signal: controller.signal })

    controller.abort()

    await expect(outcome).rejects.toMatchObject({ name: "AbortError" })
  })

  it.each([
    ["sid", { sessionId: "a".repeat(22) }],
    ["origin", { site: { origin: "https://bank.example" } }],
    ["ch", { challenge: "a".repeat(22) }],
    ["pk", { requesterPublicKey: base64url.decode(DEVELOPMENT_PUBLIC_KEY) }],
  ])("refuses a response that was made for another %s", async (_field, changes) => {
    const session = await relay.createSendSession()
    await acceptQrCode(relay, session.qrText, SHOP_VAULT)
    const otherRequest = { ...readRequest(session.qrText), ...changes }
    const jwe = encryptResponse(nodeCrypto, otherRequest, SHOP_LOGIN)
    changeNextResponse((body) => ({ ...body, jwe }))

    await expect(waitForLogin(session)).rejects.toMatchObject(INVALID_RESPONSE)
  })
})

describe("waitForApproval", () => {
  it("refuses a linked account that the relay did not verify", async () => {
    const session = await relay.createApproveSession()
    const claim = { type: "linkedAccount", accountId: "victim" } as const
    const jwe = encryptResponse(nodeCrypto, readRequest(session.qrText), claim)
    await postJson(relay, `/sessions/${session.payload.sid}/approve`, { jwe })

    await expect(waitForApproval(session)).rejects.toMatchObject(INVALID_RESPONSE)
  })

  it("refuses an account other than the one that the phone encrypted", async () => {
    const session = await relay.createApproveSession({ authMethod: "linkedAccount" })
    await acceptQrCode(relay, session.qrText, { linkedAccount: await linkNewAccount(relay) })
    changeNextResponse((body) => ({ ...body, account: { accountId: "other", handle: "bob" } }))

    await expect(waitForApproval(session)).rejects.toMatchObject(INVALID_RESPONSE)
  })
})
