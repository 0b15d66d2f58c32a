import { describe, expect, it } from "vitest"

import { generateAccountSecrets } from "@core/crossDevice/linkedAccount"
import { nodeCrypto } from "@dev/nodeCrypto"
import {
  acceptQrCode,
  buildAcceptance,
  buildBearerHeader,
  generateLinkRequest,
  linkNewAccount,
  postJson,
  sendRequest,
} from "@test/relay/relayCalls"
import { getResult, setUpRelay, SHOP_ORIGIN } from "@test/relay/setUpRelay"

import { deleteExpiredRows } from "../scheduleCleanup"

const DAY_MS = 24 * 60 * 60_000

const relay = setUpRelay()

function postLink(request) {
  return postJson(relay, "/account/link", request)
}

function createLinkedSession(acct?: string) {
  return relay.createApproveSession({ authMethod: "linkedAccount", acct })
}

async function listApprovals({ accessToken }) {
  const headers = buildBearerHeader(accessToken)
  return (await sendRequest(relay, "/account/approvals", { headers })).body.approvals
}

describe("linking", () => {
  it("returns the same account to a retry", async () => {
    const request = generateLinkRequest()
    const { body: account } = await postLink(request)

    expect(await postLink(request)).toMatchObject({ status: 200, body: account })
  })

  it("renames the account when the retry has another handle", async () => {
    const request = generateLinkRequest()
    const { body: account } = await postLink(request)

    const { body } = await postLink({ ...request, handle: "renamed" })

    expect(body).toEqual({ ...account, handle: "renamed" })
  })

  it("does not let an access token replace the passkey", async () => {
    const request = generateLinkRequest()
    await postLink(request)

    const response = await postLink({ ...request, publicKey: generateLinkRequest().publicKey })

    expect(response.status).toBe(400)
  })

  it("refuses another account's credential id", async () => {
    const { deviceKeyId } = await linkNewAccount(relay)

    const response = await postLink({ ...generateLinkRequest(), credentialId: deviceKeyId })

    expect(response.status).toBe(400)
  })

  it("gives a new account id to whoever takes an unlinked handle", async () => {
    const { accountId, handle, accessToken } = await linkNewAccount(relay)
    await postJson(relay, "/account/unlink", {}, buildBearerHeader(accessToken))

    const account = await linkNewAccount(relay, handle)

    expect(account.handle).toBe(handle)
    expect(account.accountId).not.toBe(accountId)
  })
})

describe("approving by QR code", () => {
  it("adds the verified account to the result", async () => {
    const linkedAccount = await linkNewAccount(relay)
    const session = await createLinkedSession()

    await acceptQrCode(relay, session.qrText, { linkedAccount })

    const { accountId, handle } = linkedAccount
    expect((await getResult(relay, session)).body.account).toEqual({ accountId, handle })
  })

  it("records one approval, however often it is retried", async () => {
    const linkedAccount = await linkNewAccount(relay)
    const { path, body } = buildAcceptance((await createLinkedSession()).qrText, { linkedAccount })

    await Promise.all([1, 2, 3].map(() => postJson(relay, path, body)))

    expect(await listApprovals(linkedAccount)).toMatchObject([
      { origin: SHOP_ORIGIN, method: "qrCode", deviceLabel: "Pixel 9" },
    ])
  })

  it("refuses an approval without an assertion", async () => {
    const linkedAccount = await linkNewAccount(relay)
    const { path, body } = buildAcceptance((await createLinkedSession()).qrText, { linkedAccount })

    expect((await postJson(relay, path, { jwe: body.jwe })).status).toBe(400)
  })

  it("refuses an assertion that was made for another session", async () => {
    const linkedAccount = await linkNewAccount(relay)
    const first = buildAcceptance((await createLinkedSession()).qrText, { linkedAccount })
    const second = buildAcceptance((await createLinkedSession()).qrText, { linkedAccount })

    const response = await postJson(relay, second.path, { ...first.body, jwe: second.body.jwe })

    expect(response.status).toBe(401)
  })

  it("refuses an assertion by another key", async () => {
    const linkedAccount = await linkNewAccount(relay)
    linkedAccount.passkey.privateKey = generateAccountSecrets(nodeCrypto).privateKey
    const session = await createLinkedSession()

    expect((await acceptQrCode(relay, session.qrText, { linkedAccount })).status).toBe(401)
  })

  it("refuses an account other than the requested one", async () => {
    const linkedAccount = await linkNewAccount(relay)
    const session = await createLinkedSession("bob")

    const { body } = await acceptQrCode(relay, session.qrText, { linkedAccount })

    expect(body.code).toBe("accountMismatch")
  })
})

describe("recent approvals", () => {
  it("omits those of other accounts", async () => {
    const linkedAccount = await linkNewAccount(relay)
    await acceptQrCode(relay, (await createLinkedSession()).qrText, { linkedAccount })

    expect(await listApprovals(await linkNewAccount(relay))).toEqual([])
  })

  it.each([
    { dayCount: 89, approvalCount: 1 },
    { dayCount: 91, approvalCount: 0 },
  ])("keeps $approvalCount after $dayCount days", async ({ dayCount, approvalCount }) => {
    const linkedAccount = await linkNewAccount(relay)
    await acceptQrCode(relay, (await createLinkedSession()).qrText, { linkedAccount })

    await deleteExpiredRows(relay.database, Date.now() + dayCount * DAY_MS)

    expect(await listApprovals(linkedAccount)).toHaveLength(approvalCount)
  })
})
