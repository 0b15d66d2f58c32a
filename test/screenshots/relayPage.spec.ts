import { createApproveSession } from "@server/requester/approveSession"
import { pressButton } from "@test/e2e/support/phone"
import { addVirtualAuthenticator } from "@test/e2e/support/site"
import { connectToRelayDatabase } from "@test/relay/connectToRelayDatabase"

import { captureScreen, test } from "./captureScreen"

let relayDatabase

test.beforeAll(async () => {
  relayDatabase = await connectToRelayDatabase(process.env.RELAY_DATABASE_URL)
})
test.afterAll(() => relayDatabase.close())

/** Each worker has its own origin, because registering one again revokes its API key. */
async function openSignInPage(page, hostPrefix: string, acct?: string) {
  const origin = `https://${hostPrefix}${test.info().parallelIndex || ""}.example`
  const session = await createApproveSession({
    relayUrl: process.env.RELAY_LOOPBACK_URL,
    apiKey: await relayDatabase.registerSite(origin),
    authMethod: "linkedAccount",
    origin,
    acct,
  })
  await page.goto(session.signInUrl)
  return session.payload.sid
}

test("relay sign-in page", async ({ page }) => {
  await addVirtualAuthenticator(page)
  const expiringSid = await openSignInPage(page, "shop")
  await captureScreen(page, "relay-sign-in")

  await pressButton(page, "Continue with passkey")
  await page.getByText("No passkey was used").waitFor()
  await captureScreen(page, "relay-no-passkey")

  await relayDatabase.expireSession(expiringSid)
  await page.reload()
  await captureScreen(page, "relay-expired")

  const longHostPrefix = "accounts.xn--bcher-kva.eu-central.customer-portal"
  const usedSid = await openSignInPage(page, longHostPrefix, "annabelle.rivera-montgomery-84")
  await captureScreen(page, "relay-long-origin")

  await fetch(`${process.env.RELAY_LOOPBACK_URL}/sessions/${usedSid}/deny`, { method: "POST" })
  await page.reload()
  await captureScreen(page, "relay-already-used")

  await page.goto(`${process.env.RELAY_URL}/sign-in/invalid`)
  await captureScreen(page, "relay-invalid-link")

  await page.setViewportSize({ width: 1280, height: 800 })
  await openSignInPage(page, "shop")
  await captureScreen(page, "relay-desktop")
})
