// Runs the iOS extension's bundle in JavaScriptCore. It needs `jsc`, so `npm test` leaves it out.

import assert from "node:assert/strict"
import { test } from "node:test"
import {
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
  type VerifiedRegistrationResponse,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from "@simplewebauthn/server"

import { encodeBase64Url } from "@core/crypto/bytes"
import { createDeviceWithVault } from "@dev/iosExtension/createDeviceWithVault"
import type { HostOutput } from "@dev/iosExtension/createFakeNativeHost"
import {
  buildAssertionRequest,
  buildClientData,
  buildFillRequest,
  buildRegistrationRequest,
  CHALLENGE,
  ORIGIN,
  RP_ID,
} from "@dev/iosExtension/requests"
import { runRequestInJsc } from "@dev/iosExtension/runRequestInJsc"
import type { FakeDevice } from "@dev/services/FakeDevice"
import { buildLogin, buildTotp } from "@test/builders"

const EXPECTATIONS = { expectedChallenge: CHALLENGE, expectedOrigin: ORIGIN, expectedRPID: RP_ID }

const login = buildLogin({ password: "Pässwort-鍵-🌿", websites: [RP_ID], totp: buildTotp() })

function parseCredential<Credential>({ responses: [response] }: HostOutput): Credential {
  assert.equal(response?.kind, "passkey")
  return JSON.parse(response.responseJson) as Credential
}

function registerPasskey(device: FakeDevice): Promise<HostOutput> {
  const requestJson = buildRegistrationRequest()
  return runRequestInJsc({ device, requestJson, taps: ["Save passkey"] })
}

function verifyRegistration(output: HostOutput): Promise<VerifiedRegistrationResponse> {
  const credential = parseCredential<RegistrationResponseJSON>(output)
  credential.response.clientDataJSON = encodeBase64Url(buildClientData("webauthn.create"))
  return verifyRegistrationResponse({ response: credential, ...EXPECTATIONS })
}

void test("fills the password that the user picks from the list", async () => {
  const device = await createDeviceWithVault([login])
  const requestJson = buildFillRequest("getPassword")

  const { responses } = await runRequestInJsc({ device, requestJson, taps: ["ann"] })

  assert.deepEqual(responses, [{ kind: "password", username: "ann", password: login.password }])
})

void test("fills a suggested one-time code", async () => {
  const device = await createDeviceWithVault([login])
  const requestJson = buildFillRequest("getOneTimeCode", login.id)

  const { responses } = await runRequestInJsc({ device, requestJson })

  assert.equal(responses[0]?.kind, "text")
  assert.match(responses[0].text, /^\d{6}$/)
})

void test("registers a passkey that the relying party accepts", async () => {
  const output = await registerPasskey(await createDeviceWithVault([login]))

  const { verified } = await verifyRegistration(output)

  assert.ok(verified)
})

void test("signs in with a passkey that an earlier process registered", async () => {
  const device = await createDeviceWithVault([login])
  const registration = await registerPasskey(device)
  const { registrationInfo } = await verifyRegistration(registration)
  const suggestion = registration.suggestionUpdates[0]?.added.passkeys[0]
  assert.ok(registrationInfo && suggestion)

  const requestJson = buildAssertionRequest(suggestion.itemId, suggestion.credentialId)
  const output = await runRequestInJsc({ device, requestJson })

  const assertion = parseCredential<AuthenticationResponseJSON>(output)
  assertion.response.clientDataJSON = encodeBase64Url(buildClientData("webauthn.get"))
  const { verified } = await verifyAuthenticationResponse({
    response: assertion,
    credential: registrationInfo.credential,
    ...EXPECTATIONS,
  })
  assert.ok(verified)
})
