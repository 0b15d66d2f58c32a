import { verifyAuthenticationResponse } from "@simplewebauthn/server"
import { cose, isoCBOR } from "@simplewebauthn/server/helpers"

import type { Assertion } from "@core/crossDevice/protocol"

import type { AccountRow } from "../database/schema"
import { RelayError } from "../http/RelayError"
import type { RelayContext } from "../RelayContext"

/** Returns the linked account whose passkey made `assertion`, with user verification. */
export async function verifyAccountAssertion(
  { config, database }: RelayContext,
  assertion: Assertion,
  expected: { challenge: string; origin: string }
): Promise<AccountRow> {
  const account = await database
    .selectFrom("accounts")
    .selectAll()
    .where("credentialId", "=", assertion.id)
    .executeTakeFirst()
  if (!account) throw new RelayError("unauthorized", "No linked account has this credential id")

  const verification = await verifyAuthenticationResponse({
    response: assertion,
    expectedChallenge: expected.challenge,
    expectedOrigin: expected.origin,
    expectedRPID: config.rpId,
    requireUserVerification: true,
    // The app never counts signatures, because restoring a backup would rewind the counter.
    credential: { id: assertion.id, publicKey: encodeCoseKey(account.publicKey), counter: 0 },
  }).catch(() => null)
  if (!verification?.verified) throw new RelayError("unauthorized", "The assertion does not verify")
  return account
}

function encodeCoseKey(publicKey: string): Uint8Array<ArrayBuffer> {
  const point = new Uint8Array(Buffer.from(publicKey, "base64url"))
  return isoCBOR.encode(
    new Map<number, number | Uint8Array>([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, point.slice(1, 33)],
      [cose.COSEKEYS.y, point.slice(33)],
    ])
  )
}
