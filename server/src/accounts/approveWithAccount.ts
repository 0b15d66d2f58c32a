import type { Assertion } from "@core/crossDevice/protocol"
import type { ApprovalRecord } from "@core/crossDevice/relayApi"

import type { SessionRow } from "../database/schema"
import { RelayError } from "../http/RelayError"
import type { RelayContext } from "../RelayContext"
import { endSession } from "../sessions/endSession"
import { generateRandomId } from "../tokens"
import { verifyAccountAssertion } from "./verifyAccountAssertion"

interface AccountApproval {
  method: ApprovalRecord["method"]
  assertion: Assertion
  // From the app, for `qrCode`.
  jwe?: string
  deviceLabel?: string
  // From the sign-in page, for `passkey`.
  codeHash?: string
}

/** Verifies a linked account's assertion, ends the session and records the approval. */
export async function approveWithAccount(
  context: RelayContext,
  session: SessionRow,
  { method, assertion, jwe, deviceLabel, codeHash }: AccountApproval
): Promise<void> {
  const { config, database } = context
  const { siteOrigin, requesterLabel, requestedHandle } = session
  // Each method has its own challenge, so an assertion from the page cannot bypass the page's code.
  const { challenge, origin } =
    method === "qrCode"
      ? { challenge: session.qrCodeChallenge, origin: `https://${config.rpId}` }
      : { challenge: session.signInPageChallenge, origin: config.publicUrl }
  if (challenge === null || siteOrigin === null) {
    throw new RelayError("invalidRequest", "The session's authMethod must be linkedAccount")
  }

  const account = await verifyAccountAssertion(context, assertion, { challenge, origin })
  if (requestedHandle !== null && requestedHandle !== account.handle) {
    throw new RelayError("accountMismatch", "The session's acct is not this account's handle")
  }

  const accountId = account.id
  await database.transaction().execute(async (transaction) => {
    const response = { state: "approved", accountId, jwe, codeHash } as const
    const { isRetry } = await endSession(transaction, { id: session.id }, response)
    if (isRetry) return
    const id = generateRandomId()
    await transaction
      .insertInto("approvals")
      .values({ id, accountId, origin: siteOrigin, method, requesterLabel, deviceLabel })
      .execute()
  })
}
