import { expect, type Page } from "@playwright/test"

import { fillField, pressButton } from "./phone"

export async function openSite(page: Page, path = "/") {
  await page.goto(process.env.SITE_URL + path)
}

export async function submitCredentials(page: Page, buttonName: string, { username, password }) {
  await fillField(page, "Email", username)
  await fillField(page, "Password", password)
  await pressButton(page, buttonName)
}

export async function expectSignedIn(page: Page, username: string, methodLabel: string) {
  await expect(page.getByRole("definition")).toHaveText([username, methodLabel])
}

/** Gives the page an authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page)
  await session.send("WebAuthn.enable")
  const { authenticatorId } = await session.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  })
  const toBase64 = (base64Url: string) => Buffer.from(base64Url, "base64url").toString("base64")
  const toBase64Url = (base64: string) => Buffer.from(base64, "base64").toString("base64url")
  return {
    async listPasskeys() {
      const { credentials } = await session.send("WebAuthn.getCredentials", { authenticatorId })
      return credentials.map(({ rpId, credentialId, userHandle, privateKey, signCount }) => ({
        rpId,
        credentialId: toBase64Url(credentialId),
        userHandle: toBase64Url(userHandle),
        privateKey: toBase64Url(privateKey),
        signCount,
      }))
    },
    addPasskey: ({ rpId, credentialId, userHandle, privateKey }) =>
      session.send("WebAuthn.addCredential", {
        authenticatorId,
        credential: {
          rpId,
          credentialId: toBase64(credentialId),
          userHandle: toBase64(userHandle),
          privateKey: toBase64(privateKey),
          isResidentCredential: true,
          signCount: 0,
        },
      }),
  }
}
