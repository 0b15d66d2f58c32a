// One contract for the in-memory relay and for the HTTP client against the real relay.

import { afterAll, beforeAll, describe, expect, it } from "vitest"

import { createHttpRelayClient } from "@app/services/relay/createHttpRelayClient"
import type { RelayClient } from "@app/services/relay/RelayClient"
import { buildLinkRequest, generateAccountSecrets } from "@core/crossDevice/linkedAccount"
import { nodeCrypto } from "@dev/nodeCrypto"
import { createApproveSession } from "@server/requester/approveSession"
import { createSendSession } from "@server/requester/sendSession"
import { buildLogin } from "@test/builders"

import { InMemoryRelay } from "./InMemoryRelay"
import { buildResponseBody, generateHandle, linkAccount, readRequest } from "./phoneSteps"
import type { RequestFields } from "./signRequestCode"
import { startTestRelay } from "./startTestRelay"

const ORIGIN = "https://shop.example"
const USER_AGENT =
  "Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 Chrome/140.0.0.0 Safari/537.36"
const OK = { kind: "ok", value: null }

async function startInMemoryRelay() {
  const relay = new InMemoryRelay()
  return {
    client: relay.client,
    close: async () => {},
    async createSession(fields: RequestFields) {
      const session = relay.createSession(fields)
      return { code: session.code, expire: async () => void (session.state = "expired") }
    },
  }
}

async function startRealRelay() {
  const relay = await startTestRelay()
  const requester = { relayUrl: relay.url, origin: ORIGIN, userAgent: USER_AGENT }
  const apiKey = await relay.registerSite(ORIGIN)
  return {
    client: createHttpRelayClient(relay.url),
    close: relay.close,
    async createSession({ kind, authMethod = "siteCredential", acct }: RequestFields) {
      const session = await (kind === "send"
        ? createSendSession(requester)
        : createApproveSession({ ...requester, apiKey, authMethod, acct }))
      return { code: session.qrText, expire: () => relay.expireSession(session.payload.sid) }
    },
  }
}

describe.each([
  ["in-memory relay", startInMemoryRelay],
  ["real relay", startRealRelay],
])("RelayClient on the %s", (_name, startRelay) => {
  let relay: Awaited<ReturnType<typeof startRelay>>
  let client: RelayClient

  beforeAll(async () => {
    relay = await startRelay()
    client = relay.client
  })
  afterAll(() => relay.close())

  async function scanSession(fields: RequestFields = {}) {
    const { code, expire } = await relay.createSession(fields)
    const request = readRequest(code)
    const items = [buildLogin({ websites: ["shop.example"] })]
    const buildBody = (linkedAccount = null) => buildResponseBody(request, { items, linkedAccount })
    return { id: request.sessionId, buildBody, expire }
  }

  async function getState(sessionId: string) {
    return (await client.getSession(sessionId)).value.state
  }

  describe("sessions", () => {
    it("reports a new session as pending, with the requester's label", async () => {
      const { id } = await scanSession()

      expect(await client.getSession(id)).toEqual({
        kind: "ok",
        value: { state: "pending", requesterLabel: "Chrome on Windows" },
      })
    })

    it.each([
      ["approveSession", "approve", "approved"],
      ["deliverLogin", "send", "delivered"],
      ["denySession", "approve", "denied"],
    ] as const)("%s ends a session of kind %s as %s", async (method, kind, expectedState) => {
      const { id, buildBody } = await scanSession({ kind })

      expect(await client[method](id, buildBody())).toEqual(OK)
      expect(await getState(id)).toBe(expectedState)
    })

    it("accepts a repeat of the identical response", async () => {
      const { id, buildBody } = await scanSession()
      const body = buildBody()
      await client.approveSession(id, body)

      expect(await client.approveSession(id, body)).toEqual(OK)
    })

    it("accepts a repeated denial", async () => {
      const { id } = await scanSession()
      await client.denySession(id)

      expect(await client.denySession(id)).toEqual(OK)
    })

    it.each(["approveSession", "denySession"] as const)(
      "refuses an approval after %s",
      async (method) => {
        const { id, buildBody } = await scanSession()
        await client[method](id, buildBody())

        expect(await client.approveSession(id, buildBody())).toEqual({ kind: "alreadyUsed" })
      }
    )

    it("refuses a response of the other kind, and stays pending", async () => {
      const { id, buildBody } = await scanSession({ kind: "approve" })

      expect(await client.deliverLogin(id, buildBody())).toEqual({ kind: "invalidRequest" })
      expect(await getState(id)).toBe("pending")
    })

    it.each(["getSession", "approveSession", "denySession"] as const)(
      "%s reports an expired session",
      async (method) => {
        const { id, buildBody, expire } = await scanSession()
        await expire()

        expect(await client[method](id, buildBody())).toEqual({ kind: "expired" })
      }
    )

    it("reports an unknown session as expired", async () => {
      expect(await client.getSession("A".repeat(22))).toEqual({ kind: "expired" })
    })
  })

  describe("linked accounts", () => {
    it("starts without approvals", async () => {
      const { accessToken } = await linkAccount(client, generateHandle())

      expect(await client.listApprovals(accessToken)).toEqual({
        kind: "ok",
        value: { approvals: [] },
      })
    })

    it("refuses a handle that is taken", async () => {
      const { handle } = await linkAccount(client, generateHandle())

      await expect(linkAccount(client, handle)).rejects.toMatchObject({ failure: "handleTaken" })
    })

    it("returns the same account to a retry, with the retry's handle", async () => {
      const body = buildLinkRequest(
        nodeCrypto,
        generateAccountSecrets(nodeCrypto),
        generateHandle()
      )
      const { accountId } = (await client.linkAccount(body)).value
      const handle = generateHandle()

      const result = await client.linkAccount({ ...body, handle })

      expect(result).toMatchObject({ kind: "ok", value: { accountId, handle } })
    })

    it("records an approval once, also after a retry", async () => {
      const account = await linkAccount(client, generateHandle())
      const { id, buildBody } = await scanSession({ authMethod: "linkedAccount" })
      const body = buildBody(account)

      await client.approveSession(id, body)
      await client.approveSession(id, body)

      expect((await client.listApprovals(account.accessToken)).value.approvals).toMatchObject([
        {
          origin: ORIGIN,
          method: "qrCode",
          requesterLabel: "Chrome on Windows",
          deviceLabel: "Pixel 9",
        },
      ])
    })

    it("refuses an approval by an account other than the requested one", async () => {
      const account = await linkAccount(client, generateHandle())
      const { id, buildBody } = await scanSession({ authMethod: "linkedAccount", acct: "bob" })

      expect(await client.approveSession(id, buildBody(account))).toEqual({
        kind: "accountMismatch",
      })
    })
  })

  describe("after unlinking", () => {
    async function createUnlinkedAccount() {
      const account = await linkAccount(client, generateHandle())
      await client.unlinkAccount(account.accessToken)
      return account
    }

    it("refuses the access token", async () => {
      const { accessToken } = await createUnlinkedAccount()

      expect(await client.listApprovals(accessToken)).toEqual({ kind: "unauthorized" })
    })

    it("refuses the passkey", async () => {
      const account = await createUnlinkedAccount()
      const { id, buildBody } = await scanSession({ authMethod: "linkedAccount" })

      expect(await client.approveSession(id, buildBody(account))).toEqual({ kind: "unauthorized" })
    })

    it("releases the handle", async () => {
      const { handle } = await createUnlinkedAccount()

      expect(await linkAccount(client, handle)).toMatchObject({ handle })
    })

    it("accepts a second unlink", async () => {
      const { accessToken } = await createUnlinkedAccount()

      expect(await client.unlinkAccount(accessToken)).toEqual(OK)
    })
  })
})
