import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest"

import { waitForLogin } from "@server/requester/sendSession"
import { acceptQrCode, sendRequest } from "@test/relay/relayCalls"
import { setUpRelay, SHOP_LOGIN, SHOP_VAULT, startLongPoll } from "@test/relay/setUpRelay"
import { startTcpProxy } from "@test/relay/startTcpProxy"
import { startRelayInstance } from "@test/relay/startTestRelay"

import { SessionListener } from "./sessions/SessionListener"

/** Longer than the test timeout, so that only a notification can end a wait. */
const ONE_HOUR_MS = 3_600_000
const WAIT_OPTIONS = { timeout: 30_000 }

const relay = setUpRelay()
let proxy

beforeEach(async () => {
  proxy = await startTcpProxy(relay.databaseUrl)
  return proxy.close
})

describe("a relay instance", () => {
  let instance
  beforeEach(async () => {
    instance = await startRelayInstance(proxy.databaseUrl)
  })
  afterEach(() => instance.close())

  async function getHealthStatus() {
    return (await sendRequest(instance, "/health")).status
  }

  it("is unhealthy while PostgreSQL is down, and healthy after it is back", async () => {
    proxy.startOutage()
    expect(await getHealthStatus()).toBe(503)

    proxy.endOutage()

    await expect.poll(getHealthStatus, WAIT_OPTIONS).toBe(200)
  })

  it("delivers a login to a requester that polled through the outage", async () => {
    const session = await relay.createSendSession({ relayUrl: instance.url })
    const onPoll = vi.fn()
    proxy.startOutage()
    const outcome = waitForLogin(session, { onPoll })
    await vi.waitFor(() => expect(onPoll).toHaveBeenCalledWith(false), WAIT_OPTIONS)
    proxy.endOutage()

    await acceptQrCode(instance, session.qrText, SHOP_VAULT)

    expect(await outcome).toEqual({ state: "delivered", login: SHOP_LOGIN })
  })

  it("answers its waiting requesters when it shuts down", async () => {
    const poll = await startLongPoll(instance, await relay.createSendSession())

    await instance.close()

    const { body, headers } = await poll.response
    expect([body.state, headers.get("Connection")]).toEqual(["pending", "close"])
  })
})

describe("SessionListener", () => {
  let listener
  beforeEach(async () => {
    listener = new SessionListener(proxy.databaseUrl, { warn: vi.fn() })
    await listener.start()
  })
  afterEach(() => listener.close())

  function waitForChange(session) {
    const subscription = listener.subscribe(session.payload.sid)
    onTestFinished(subscription.unsubscribe)
    return subscription.waitForChange(ONE_HOUR_MS)
  }

  it("receives notifications again after PostgreSQL restarts", async () => {
    proxy.startOutage()
    await vi.waitUntil(() => !listener.isConnected, WAIT_OPTIONS)
    proxy.endOutage()
    await vi.waitUntil(() => listener.isConnected, WAIT_OPTIONS)
    const session = await relay.createSendSession()
    const change = waitForChange(session)

    await acceptQrCode(relay, session.qrText, SHOP_VAULT)

    await expect(change).resolves.toBeUndefined()
  })

  it("wakes a subscriber whose notification was sent while it was disconnected", async () => {
    const session = await relay.createSendSession()
    const change = waitForChange(session)
    proxy.startOutage()
    await acceptQrCode(relay, session.qrText, SHOP_VAULT)

    proxy.endOutage()

    await expect(change).resolves.toBeUndefined()
  })
})
