import { once } from "node:events"
import { afterAll, beforeAll } from "vitest"

import { createApproveSession } from "@server/requester/approveSession"
import type { RequesterSession } from "@server/requester/createSession"
import { createSendSession } from "@server/requester/sendSession"
import { buildLogin } from "@test/builders"

import { buildBearerHeader, sendRequest } from "./relayCalls"
import { startTestRelay } from "./startTestRelay"

export const SHOP_ORIGIN = "https://shop.example"
export const SHOP_LOGIN = { username: "ann.rivera@mail.example", password: "Gully-7&lantern" }
export const SHOP_VAULT = { items: [buildLogin({ ...SHOP_LOGIN, websites: ["shop.example"] })] }

async function startRelayWithShop(environment: object) {
  const relay = await startTestRelay(environment)
  const apiKey = await relay.registerSite(SHOP_ORIGIN)
  const requester = { relayUrl: relay.url, origin: SHOP_ORIGIN }
  return {
    ...relay,
    apiKey,
    createSendSession: (options = {}) => createSendSession({ ...requester, ...options }),
    createApproveSession: (options = {}) =>
      createApproveSession({ ...requester, apiKey, authMethod: "siteCredential", ...options }),
  }
}

/** Runs one relay, with `SHOP_ORIGIN` registered, for the tests of a Vitest file. */
export function setUpRelay(environment = {}) {
  const relay = {} as Awaited<ReturnType<typeof startRelayWithShop>>
  beforeAll(async () => {
    Object.assign(relay, await startRelayWithShop(environment))
  })
  afterAll(() => relay.close?.())
  return relay
}

export function getResult(relay, session: RequesterSession, query = "wait=0") {
  const headers = buildBearerHeader(session.requesterToken)
  return sendRequest(relay, `/sessions/${session.payload.sid}/result?${query}`, { headers })
}

/** Resolves once `relay` holds a long poll for `session` and has queried the database since. */
export async function startLongPoll(relay, session: RequesterSession) {
  const response = getResult(relay, session, "wait=25")
  await once(relay.server, "request")
  await getResult(relay, session)
  return { response }
}
