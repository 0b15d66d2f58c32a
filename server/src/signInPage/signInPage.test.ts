import { beforeEach, expect, it } from "vitest"

import {
  buildAcceptance,
  linkNewAccount,
  postJson,
  sendRequest,
  signInOnPage,
  signPageChallenge,
} from "@test/relay/relayCalls"
import { getResult, setUpRelay, SHOP_ORIGIN } from "@test/relay/setUpRelay"

import { generateToken } from "../tokens"

const relay = setUpRelay()
let linkedAccount, session, sid

beforeEach(async () => {
  linkedAccount = await linkNewAccount(relay)
  session = await relay.createApproveSession({ authMethod: "linkedAccount" })
  sid = session.payload.sid
})

async function signInForCode() {
  return (await signInOnPage(relay, sid, linkedAccount)).searchParams.get("code")
}

it("redirects to the site's registered return URL", async () => {
  const redirectUrl = await signInOnPage(relay, sid, linkedAccount)

  expect(redirectUrl.href).toContain(`${SHOP_ORIGIN}/return?sid=${sid}&code=`)
})

it("gives the result to a requester that has the code", async () => {
  const code = await signInForCode()

  const { body } = await getResult(relay, session, `code=${code}`)

  expect(body.account.accountId).toBe(linkedAccount.accountId)
})

it.each([
  ["no code", ""],
  ["a wrong code", `code=${generateToken()}`],
])("withholds the result from a requester with %s", async (_description, query) => {
  await signInForCode()

  expect((await getResult(relay, session, query)).body.code).toBe("codeRequired")
})

it("accepts the code only once", async () => {
  const code = await signInForCode()
  await getResult(relay, session, `code=${code}`)

  expect((await getResult(relay, session, `code=${code}`)).body.code).toBe("codeRequired")
})

it("refuses the page's assertion as a QR code approval, which needs no code", async () => {
  const { path, body } = buildAcceptance(session.qrText, { linkedAccount })
  body.linkedAccount.assertion = await signPageChallenge(relay, sid, linkedAccount)

  expect((await postJson(relay, path, body)).status).toBe(401)
})

it("withholds a QR code approval from a requester that sends a code", async () => {
  const { path, body } = buildAcceptance(session.qrText, { linkedAccount })
  await postJson(relay, path, body)

  const result = await getResult(relay, session, `code=${generateToken()}`)

  expect(result.body.code).toBe("codeRequired")
})

it("refuses an assertion that was made on another origin", async () => {
  const otherSite = { ...relay, publicUrl: "https://phishing.example" }
  const assertion = await signPageChallenge(otherSite, sid, linkedAccount)

  expect((await postJson(relay, `/sign-in/${sid}`, assertion)).status).toBe(401)
})

it("issues no second code for a replayed assertion", async () => {
  const assertion = await signPageChallenge(relay, sid, linkedAccount)
  await postJson(relay, `/sign-in/${sid}`, assertion)

  expect((await postJson(relay, `/sign-in/${sid}`, assertion)).status).toBe(409)
})

it("has no page for a siteCredential session", async () => {
  const { payload } = await relay.createApproveSession()

  expect((await sendRequest(relay, `/sign-in/${payload.sid}`)).status).toBe(410)
})

it("cannot be framed", async () => {
  const { headers } = await sendRequest(relay, `/sign-in/${sid}`)

  expect(headers.get("Content-Security-Policy")).toContain("frame-ancestors 'none'")
})
