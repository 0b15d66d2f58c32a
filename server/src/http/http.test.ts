import fc from "fast-check"
import { describe, expect, it, onTestFinished } from "vitest"

import { errorResponseSchema, MAX_BODY_BYTES } from "@core/crossDevice/relayApi"
import {
  buildAcceptance,
  generateLinkRequest,
  linkNewAccount,
  postJson,
  sendRequest,
} from "@test/relay/relayCalls"
import { setUpRelay, SHOP_ORIGIN, SHOP_VAULT } from "@test/relay/setUpRelay"
import { startRelayInstance } from "@test/relay/startTestRelay"

const relay = setUpRelay()

describe("request validation", () => {
  it("refuses a body over 16 KB with 413", async () => {
    const response = await postJson(relay, "/sessions", { pk: "a".repeat(MAX_BODY_BYTES) })

    expect(response).toMatchObject({ status: 413, body: { code: "bodyTooLarge" } })
  })

  it.each([
    ["application/json", "{"],
    ["application/json", ""],
    ["application/json", "null"],
    ["application/json", '{"__proto__":{}}'],
    ["application/xml", "<session/>"],
  ])("refuses the %s body %j with 400", async (contentType, body) => {
    const headers = { "Content-Type": contentType }

    const response = await sendRequest(relay, "/sessions", { method: "POST", headers, body })

    expect(response).toMatchObject({ status: 400, body: { code: "invalidRequest" } })
  })

  it.each(["short", "%00", "%E0%A4%A", "a".repeat(200)])(
    "refuses malformed sid %# with 400",
    async (sid) => {
      const response = await sendRequest(relay, `/sessions/${sid}`)

      expect(response).toMatchObject({ status: 400, body: { code: "invalidRequest" } })
    }
  )
})

describe("a mutated or oversized body", () => {
  const validCallBuilders = {
    async create() {
      const { pk } = (await relay.createSendSession()).payload
      return { path: "/sessions", body: { kind: "send", origin: SHOP_ORIGIN, pk } }
    },
    async deliver() {
      return buildAcceptance((await relay.createSendSession()).qrText, SHOP_VAULT)
    },
    async approve() {
      const { qrText } = await relay.createApproveSession({ authMethod: "linkedAccount" })
      return buildAcceptance(qrText, { linkedAccount: await linkNewAccount(relay) })
    },
    async link() {
      return { path: "/account/link", body: generateLinkRequest() }
    },
  }
  const insertions = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.json(),
    fc.constantFrom("A", "\\u0000", "\\ud800", "A".repeat(MAX_BODY_BYTES))
  )

  it.each(Object.entries(validCallBuilders))(
    "to %s succeeds or gets a typed 4xx",
    async (_name, buildCall) => {
      const property = fc.asyncProperty(
        fc.nat(),
        fc.nat(4),
        insertions,
        async (offset, deletedLength, insertion) => {
          const call = await buildCall()
          const json = JSON.stringify(call.body)
          const index = offset % json.length

          const { status, body } = await sendRequest(relay, call.path, {
            method: "POST",
            headers: { "Content-Type": "application/json" },
            body: json.slice(0, index) + insertion + json.slice(index + deletedLength),
          })

          expect(status).toBeLessThan(500)
          expect(errorResponseSchema.safeParse(body).success).toBe(status >= 400)
        }
      )
      await fc.assert(property, { seed: 6, numRuns: 60 })
    }
  )
})

describe("rate limiting", () => {
  async function startLimitedInstance(environment = {}) {
    const instance = await startRelayInstance(relay.databaseUrl, {
      ADDRESS_RATE_LIMIT: "1",
      ...environment,
    })
    onTestFinished(instance.close)
    return instance
  }

  function sendForwardedRequest(instance, address: string) {
    return sendRequest(instance, "/health", { headers: { "X-Forwarded-For": address } })
  }

  it("refuses too many requests with 429 and a time to retry", async () => {
    const instance = await startLimitedInstance()
    await sendRequest(instance, "/health")

    const response = await postJson(instance, "/sessions")

    expect(response).toMatchObject({ status: 429, body: { code: "rateLimited" } })
    expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(0)
  })

  it("ignores X-Forwarded-For by default", async () => {
    const instance = await startLimitedInstance()
    await sendForwardedRequest(instance, "192.0.2.1")

    expect((await sendForwardedRequest(instance, "192.0.2.2")).status).toBe(429)
  })

  it("counts the clients of a trusted proxy separately", async () => {
    const instance = await startLimitedInstance({ TRUSTED_PROXIES: "127.0.0.1" })
    await sendForwardedRequest(instance, "192.0.2.1")

    expect((await sendForwardedRequest(instance, "192.0.2.2")).status).toBe(200)
  })

  it("gives a registered site a limit of its own", async () => {
    const { url: relayUrl } = await startLimitedInstance()
    await relay.createApproveSession({ relayUrl })

    await expect(relay.createApproveSession({ relayUrl })).resolves.toHaveProperty("jws")
  })

  it("counts unknown API keys against their address", async () => {
    const instance = await startLimitedInstance()
    await postJson(instance, "/sessions", {}, { "X-Api-Key": "first" })

    expect((await postJson(instance, "/sessions", {}, { "X-Api-Key": "second" })).status).toBe(429)
  })
})

it("lets the extension read an error response across origins", async () => {
  const { headers } = await postJson(relay, "/sessions", {}, { Origin: "chrome-extension://id" })

  expect(headers.get("Access-Control-Allow-Origin")).toBe("*")
})

it("describes every API call in the OpenAPI document", async () => {
  const { body } = await sendRequest(relay, "/openapi.json")

  expect(Object.keys(body.paths).toSorted()).toEqual([
    "/.well-known/jwks.json",
    "/account/approvals",
    "/account/link",
    "/account/unlink",
    "/health",
    "/sessions",
    "/sessions/{sid}",
    "/sessions/{sid}/approve",
    "/sessions/{sid}/deliver",
    "/sessions/{sid}/deny",
    "/sessions/{sid}/result",
  ])
})
