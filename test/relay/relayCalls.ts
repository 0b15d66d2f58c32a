// Plain HTTP calls, for tests that assert the relay's status codes.

import {
  buildLinkRequest,
  createLinkedAccount,
  generateAccountSecrets,
} from "@core/crossDevice/linkedAccount"
import { decodeBase64 } from "@core/crypto/bytes"
import { parseJson } from "@core/parseJson"
import type { LinkedAccount, PasskeyCredential, Vault } from "@core/vault/model"
import { collectClientData } from "@core/webauthn/client/clientData"
import { getCredential } from "@core/webauthn/client/getCredential"
import { nodeCrypto } from "@dev/nodeCrypto"

import { buildResponseBody, generateHandle, readRequest } from "./phoneSteps"
import type { TestRelay } from "./startTestRelay"

type Relay = Pick<TestRelay, "url" | "publicUrl">

export async function sendRequest(relay: Relay, path: string, init: RequestInit = {}) {
  const response = await fetch(relay.url + path, init)
  const text = await response.text()
  return { status: response.status, headers: response.headers, text, body: parseJson(text) }
}

export function postJson(relay: Relay, path: string, body: unknown = {}, headers = {}) {
  return sendRequest(relay, path, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  })
}

export function buildBearerHeader(token: string) {
  return { Authorization: `Bearer ${token}` }
}

/** Returns the path and the body with which a phone that holds `vault` accepts a QR code. */
export function buildAcceptance(qrText: string, vault: Partial<Vault>) {
  const request = readRequest(qrText)
  const action = request.kind === "send" ? "deliver" : "approve"
  const path = `/sessions/${request.sessionId}/${action}`
  return { path, body: buildResponseBody(request, vault) }
}

export function acceptQrCode(relay: Relay, qrText: string, vault: Partial<Vault>) {
  const { path, body } = buildAcceptance(qrText, vault)
  return postJson(relay, path, body)
}

export function generateLinkRequest() {
  return buildLinkRequest(nodeCrypto, generateAccountSecrets(nodeCrypto), generateHandle())
}

export async function linkNewAccount(relay: Relay, handle = generateHandle()) {
  const secrets = generateAccountSecrets(nodeCrypto)
  const linkRequest = buildLinkRequest(nodeCrypto, secrets, handle)
  const { body } = await postJson(relay, "/account/link", linkRequest)
  return createLinkedAccount(nodeCrypto, secrets, body)
}

function signAssertion(credential: PasskeyCredential, challenge: string, origin: string) {
  const fields = { type: "webauthn.get", challenge: decodeBase64(challenge), origin } as const
  return getCredential(nodeCrypto, {
    credential,
    clientData: collectClientData(nodeCrypto, fields),
  })
}

/** Returns the assertion that a browser makes on the relay's sign-in page. */
export async function signPageChallenge(relay: Relay, sid: string, { passkey }: LinkedAccount) {
  const { text } = await sendRequest(relay, `/sign-in/${sid}`)
  const [, challenge] = /data-challenge="(.+?)"/.exec(text)
  return signAssertion(passkey, challenge, relay.publicUrl)
}

/** Returns the URL to which the relay's sign-in page sends the browser. */
export async function signInOnPage(relay: Relay, sid: string, account: LinkedAccount) {
  const assertion = await signPageChallenge(relay, sid, account)
  const { body } = await postJson(relay, `/sign-in/${sid}`, assertion)
  return new URL(body.redirectUrl)
}
