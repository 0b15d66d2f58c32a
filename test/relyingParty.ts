// Reads and verifies WebAuthn responses as a site does, with an independent implementation.
import { verifyAuthenticationResponse, verifyRegistrationResponse } from "@simplewebauthn/server"
import { parseAuthenticatorData } from "@simplewebauthn/server/helpers"

import { decodeBase64 } from "@core/crypto/bytes"

import { CHALLENGE, SHOP_ORIGIN } from "./provider/requests"

export function decodeAuthenticatorData(response: { authenticatorData: string }) {
  const { flags, counter } = parseAuthenticatorData(decodeBase64(response.authenticatorData))
  return { flags: flags.flagsInt, signCount: counter }
}

/** Verifies the provider's responses to `buildCreatePasskeyRequest` and `buildGetPasskeyRequest`. */
export async function verifyCeremonies(registration, assertion, expectedOrigin = SHOP_ORIGIN) {
  const expected = { expectedChallenge: CHALLENGE, expectedOrigin, expectedRPID: "shop.example" }
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expected,
    response: JSON.parse(registration.responseJson),
  })
  return verifyAuthenticationResponse({
    ...expected,
    response: JSON.parse(assertion.responseJson),
    credential: registrationInfo.credential,
  })
}
