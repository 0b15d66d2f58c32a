import { base64url } from "jose"

import { APPROVAL_CHALLENGE_CONTEXT } from "@core/crossDevice/protocol"

/** Returns the WebAuthn challenge that the phone signs when it approves `jws`, as base64url. */
export async function computeApprovalChallenge(jws: string): Promise<string> {
  const input = new TextEncoder().encode(APPROVAL_CHALLENGE_CONTEXT + jws)
  return base64url.encode(new Uint8Array(await crypto.subtle.digest("SHA-256", input)))
}
