import { createRemoteJWKSet, decodeJwt, jwtVerify } from "jose"
import { describe, expect, it, onTestFinished } from "vitest"

import { acceptQrCode, buildAcceptance, postJson, sendRequest } from "@test/relay/relayCalls"
import {
  getResult,
  setUpRelay,
  SHOP_ORIGIN,
  SHOP_VAULT,
  startLongPoll,
} from "@test/relay/setUpRelay"
import { startRelayInstance } from "@test/relay/startTestRelay"

import { deleteExpiredRows } from "../scheduleCleanup"

const CHROME_ON_WINDOWS =
  "Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36"

const relay = setUpRelay()

async function startSecondInstance() {
  const instance = await startRelayInstance(relay.databaseUrl)
  onTestFinished(instance.close)
  return instance
}

function getStatus(session) {
  return sendRequest(relay, `/sessions/${session.payload.sid}`)
}

describe("creating a session", () => {
  it("signs the request with the key in the JWKS", async () => {
    const keys = createRemoteJWKSet(new URL("/.well-known/jwks.json", relay.url))
    const session = await relay.createApproveSession({ acct: "ann" })

    const { payload } = await jwtVerify(session.jws, keys, { typ: "approve+jwt" })

    expect(Object.keys(payload)).toEqual(["v", "sid", "origin", "acct", "pk", "ch", "exp"])
  })

  it("takes an approval's origin from the site's registration", async () => {
    const { pk } = (await relay.createSendSession()).payload
    const request = {
      kind: "approve",
      authMethod: "siteCredential",
      pk,
      origin: "https://bank.example",
    }

    const { body } = await postJson(relay, "/sessions", request, { "X-Api-Key": relay.apiKey })

    expect(decodeJwt(body.jws).origin).toBe(SHOP_ORIGIN)
  })

  it.each(["", "unknown-key"])("refuses an approval with the API key %j", async (apiKey) => {
    await expect(relay.createApproveSession({ apiKey })).rejects.toMatchObject({
      code: "unauthorized",
    })
  })

  it.each([
    "shop.example",
    "https://shop.example/login",
    "https://bank.example@shop.example",
    "file://",
  ])("refuses the origin %s", async (origin) => {
    await expect(relay.createSendSession({ origin })).rejects.toMatchObject({
      code: "invalidRequest",
    })
  })

  it("refuses a pk that is not on the curve", async () => {
    const request = { kind: "send", origin: SHOP_ORIGIN, pk: "B".padEnd(87, "A") }

    expect((await postJson(relay, "/sessions", request)).status).toBe(400)
  })

  it.each([
    [CHROME_ON_WINDOWS, "Chrome on Windows"],
    ["Approve to keep your account/1.0 (Windows NT 10.0)", null],
    [undefined, null],
  ])("labels the user agent %s as %s", async (userAgent, requesterLabel) => {
    const session = await relay.createApproveSession({ userAgent })

    expect((await getStatus(session)).body).toEqual({ state: "pending", requesterLabel })
  })
})

describe("responding", () => {
  it("accepts exactly one of fifty concurrent responses across two instances", async () => {
    const instances = [relay, await startSecondInstance()]
    const session = await relay.createApproveSession()
    const attempts = Array.from({ length: 50 }, () => buildAcceptance(session.qrText, SHOP_VAULT))

    const responses = await Promise.all(
      attempts.map(({ path, body }, index) => postJson(instances[index % 2], path, body))
    )

    const statuses = responses.map(({ status }) => status)
    expect(statuses.toSorted()).toEqual([204, ...Array(49).fill(409)])
    expect((await getResult(relay, session)).body.jwe).toBe(
      attempts[statuses.indexOf(204)].body.jwe
    )
  })

  it("accepts a retry of the identical response", async () => {
    const { path, body } = buildAcceptance((await relay.createSendSession()).qrText, SHOP_VAULT)
    await postJson(relay, path, body)

    expect((await postJson(relay, path, body)).status).toBe(204)
  })

  it("refuses a response that is replayed into another session, which stays pending", async () => {
    const { body } = buildAcceptance((await relay.createApproveSession()).qrText, SHOP_VAULT)
    const otherSession = await relay.createApproveSession()

    const response = await postJson(relay, `/sessions/${otherSession.payload.sid}/approve`, body)

    expect(response.status).toBe(400)
    expect((await getStatus(otherSession)).body.state).toBe("pending")
  })

  it("refuses a delivery to an approve session", async () => {
    const { path, body } = buildAcceptance((await relay.createApproveSession()).qrText, SHOP_VAULT)

    expect((await postJson(relay, path.replace(/approve$/, "deliver"), body)).status).toBe(400)
  })

  it("refuses an approval of a send session", async () => {
    const { path, body } = buildAcceptance((await relay.createSendSession()).qrText, SHOP_VAULT)

    expect((await postJson(relay, path.replace(/deliver$/, "approve"), body)).status).toBe(400)
  })

  it("refuses a response to an expired session with 410", async () => {
    const session = await relay.createApproveSession()
    await relay.expireSession(session.payload.sid)

    expect((await acceptQrCode(relay, session.qrText, SHOP_VAULT)).status).toBe(410)
  })
})

describe("reading the result", () => {
  it("answers a poll that waits on another instance", async () => {
    const session = await relay.createSendSession()
    const poll = await startLongPoll(await startSecondInstance(), session)

    await acceptQrCode(relay, session.qrText, SHOP_VAULT)

    expect((await poll.response).body.state).toBe("delivered")
  })

  it("refuses the token of another session", async () => {
    const session = await relay.createSendSession()
    const { requesterToken } = await relay.createSendSession()

    expect((await getResult(relay, { ...session, requesterToken })).status).toBe(401)
  })

  it("still gives a response that arrived just before expiry", async () => {
    const session = await relay.createSendSession()
    await acceptQrCode(relay, session.qrText, SHOP_VAULT)
    await relay.expireSession(session.payload.sid)

    expect((await getResult(relay, session)).body.state).toBe("delivered")
  })
})

describe("deleteExpiredRows", () => {
  it.each([
    { secondsAfterExpiry: 30, status: 200 },
    { secondsAfterExpiry: 61, status: 410 },
  ])(
    "leaves status $status at $secondsAfterExpiry s after expiry",
    async ({ secondsAfterExpiry, status }) => {
      const session = await relay.createSendSession()
      await acceptQrCode(relay, session.qrText, SHOP_VAULT)

      await deleteExpiredRows(relay.database, (session.payload.exp + secondsAfterExpiry) * 1000)

      expect((await getResult(relay, session)).status).toBe(status)
    }
  )
})
