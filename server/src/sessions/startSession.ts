import { type AuthMethod, SESSION_LIFETIME_SECONDS } from "@core/crossDevice/protocol"
import { type CreateSessionResponse, handleSchema } from "@core/crossDevice/relayApi"
import { computeApprovalChallenge } from "@server/requester/computeApprovalChallenge"

import { RelayError } from "../http/RelayError"
import { isWebOrigin } from "../origins"
import { isP256PublicKey } from "../p256"
import type { RelayContext } from "../RelayContext"
import { computeHash, generateRandomId, generateToken } from "../tokens"
import { getRequesterLabel } from "./getRequesterLabel"

interface SessionOptions {
  /** Null for a `send` session. */
  authMethod: AuthMethod | null
  origin: string
  pk: string
  acct?: string
  userAgent?: string
}

export async function startSession(
  { config, database, signer }: RelayContext,
  { authMethod, origin, pk, acct, userAgent }: SessionOptions
): Promise<CreateSessionResponse> {
  const isLinkedAccount = authMethod === "linkedAccount"
  if (!isP256PublicKey(pk)) throw new RelayError("invalidRequest", "pk must be a point on P-256")
  if (!isWebOrigin(origin)) {
    throw new RelayError("invalidRequest", "origin must be a serialised http or https origin")
  }
  if (isLinkedAccount && !handleSchema.optional().safeParse(acct).success) {
    throw new RelayError("invalidRequest", "acct must be a handle for authMethod linkedAccount")
  }

  const sid = generateRandomId()
  const ch = generateRandomId()
  const exp = Math.floor(Date.now() / 1000) + SESSION_LIFETIME_SECONDS
  const jws = await signer.signRequest({ v: 1, sid, origin, acct, pk, ch, exp }, authMethod)
  const requesterToken = generateToken()

  await database
    .insertInto("sessions")
    .values({
      id: sid,
      expiresAt: new Date(exp * 1000),
      requesterTokenHash: computeHash(requesterToken),
      requesterLabel: getRequesterLabel(userAgent),
      ...(authMethod && { authMethod, siteOrigin: origin }),
      ...(isLinkedAccount && {
        requestedHandle: acct,
        qrCodeChallenge: await computeApprovalChallenge(jws),
        signInPageChallenge: generateToken(),
      }),
    })
    .execute()

  const signInUrl = isLinkedAccount ? `${config.publicUrl}/sign-in/${sid}` : null
  return { jws, requesterToken, signInUrl }
}
