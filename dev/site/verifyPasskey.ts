import { verifyAuthenticationResponse } from "@simplewebauthn/server"
import { isoBase64URL } from "@simplewebauthn/server/helpers"

import type { Assertion } from "@core/crossDevice/protocol"

import type { Account } from "./AccountStore"
import type { SiteContext } from "./SiteContext"

/** Returns the account whose passkey made `assertion`, or null when it does not verify. */
export async function verifyPasskey(
  { accounts, origin, rpId }: SiteContext,
  assertion: Assertion,
  expectedChallenge: string
): Promise<Account | null> {
  const account = accounts.findByPasskeyId(assertion.id)
  const passkey = account?.passkeys.find(({ id }) => id === assertion.id)
  if (!account || !passkey) return null

  const verification = await verifyAuthenticationResponse({
    response: assertion,
    expectedChallenge,
    expectedOrigin: origin,
    expectedRPID: rpId,
    credential: { ...passkey, publicKey: isoBase64URL.toBuffer(passkey.publicKey) },
  }).catch(() => null)
  if (!verification?.verified) return null

  accounts.savePasskey(account, { ...passkey, counter: verification.authenticationInfo.newCounter })
  return account
}
