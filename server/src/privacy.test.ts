import { describe, expect, it, onTestFinished } from "vitest"

import {
  acceptQrCode,
  buildBearerHeader,
  generateLinkRequest,
  linkNewAccount,
  postJson,
  sendRequest,
  signInOnPage,
} from "@test/relay/relayCalls"
import { getResult, setUpRelay, SHOP_LOGIN, SHOP_VAULT } from "@test/relay/setUpRelay"

const SEND_HOST = "checkout.shop.example"

const relay = setUpRelay({ LOG_LEVEL: "info" })

/** Completes each kind of session, and returns the secrets that were involved. */
async function runEveryFlow() {
  const linkedAccount = await linkNewAccount(relay)
  const sessions = [
    await relay.createSendSession({ origin: `https://${SEND_HOST}` }),
    await relay.createApproveSession({ acct: SHOP_LOGIN.username }),
    await relay.createApproveSession({ authMethod: "linkedAccount" }),
  ]
  for (const session of sessions) {
    await acceptQrCode(relay, session.qrText, { ...SHOP_VAULT, linkedAccount })
    expect((await getResult(relay, session)).body.jwe).toEqual(expect.any(String))
  }
  const pageSession = await relay.createApproveSession({ authMethod: "linkedAccount" })
  const redirectUrl = await signInOnPage(relay, pageSession.payload.sid, linkedAccount)
  const code = redirectUrl.searchParams.get("code")
  await getResult(relay, pageSession, `code=${code}`)

  const secrets = [
    ...Object.values(SHOP_LOGIN),
    ...sessions.flatMap(({ requesterToken, jws }) => [requesterToken, jws]),
    relay.apiKey,
    linkedAccount.accessToken,
    code,
  ]
  return { linkedAccount, secrets, sid: pageSession.payload.sid }
}

async function dumpDatabase() {
  const tables = await relay.database.introspection.getTables()
  const rows = tables.map(({ name }) => relay.database.selectFrom(name).selectAll().execute())
  return JSON.stringify(await Promise.all(rows))
}

function findValuesIn(text: string, values: string[]) {
  return values.filter((value) => text.includes(value))
}

describe("the database", () => {
  it("holds no plaintext credential, token, key or code", async () => {
    const { secrets } = await runEveryFlow()

    expect(findValuesIn(await dumpDatabase(), secrets)).toEqual([])
  })

  it("does not hold the origin that the extension fills", async () => {
    await runEveryFlow()

    expect(await dumpDatabase()).not.toContain(SEND_HOST)
  })

  it("holds nothing of an account after it is unlinked", async () => {
    const { accountId, handle, deviceKeyId, accessToken } = (await runEveryFlow()).linkedAccount
    const identifiers = [accountId, handle, deviceKeyId]
    expect(findValuesIn(await dumpDatabase(), identifiers)).toEqual(identifiers)

    await postJson(relay, "/account/unlink", {}, buildBearerHeader(accessToken))

    expect(findValuesIn(await dumpDatabase(), identifiers)).toEqual([])
  })
})

describe("the log", () => {
  it("names the route and the status of a request", async () => {
    await sendRequest(relay, `/sessions/${"a".repeat(22)}`)

    expect(JSON.parse(relay.logLines.at(-1))).toMatchObject({
      req: { method: "GET", route: "/sessions/:sid" },
      statusCode: 410,
    })
  })

  it("holds no origin, account, secret, session id or client address", async () => {
    relay.logLines.length = 0
    const { linkedAccount, secrets, sid } = await runEveryFlow()
    const { accountId, handle } = linkedAccount
    await sendRequest(relay, `/unknown/${handle}`)
    await postJson(relay, "/sessions", { origin: SEND_HOST })

    const privateValues = [...secrets, "shop.example", accountId, handle, sid, "127.0.0.1"]
    expect(findValuesIn(relay.logLines.join(), privateValues)).toEqual([])
  })

  it("gives the code of a database error, without the values that it quotes", async () => {
    await relay.runQuery("DELETE FROM accounts")
    await relay.runQuery("ALTER TABLE accounts ADD CONSTRAINT fault CHECK (handle::integer > 0)")
    onTestFinished(() => relay.runQuery("ALTER TABLE accounts DROP CONSTRAINT fault"))

    await postJson(relay, "/account/link", { ...generateLinkRequest(), handle: "private-handle" })

    expect(relay.logLines.join()).toContain('"code":"22P02"')
    expect(relay.logLines.join()).not.toContain("private-handle")
  })
})
