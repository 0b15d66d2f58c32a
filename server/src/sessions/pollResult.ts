import type { AccountIdentity, SessionResult } from "@core/crossDevice/relayApi"

import type { Database, SessionRow } from "../database/schema"
import { RelayError } from "../http/RelayError"
import type { RelayContext } from "../RelayContext"
import { computeHash } from "../tokens"
import { loadSession } from "./loadSession"

interface PollOptions {
  sid: string
  requesterToken: string
  waitSeconds: number
  code?: string
}

const PENDING_RESULT: SessionResult = { state: "pending", jwe: null, account: null }

/** Returns a session's result as soon as it ends, or its pending state after `waitSeconds`. */
export async function pollResult(
  { database, sessionListener }: RelayContext,
  { sid, requesterToken, waitSeconds, code }: PollOptions
): Promise<SessionResult> {
  // Subscribing before the first read leaves no gap in which a notification could be missed.
  const subscription = sessionListener.subscribe(sid)
  try {
    const session = await loadSession(database, sid)
    if (session.requesterTokenHash !== computeHash(requesterToken)) {
      throw new RelayError("unauthorized", "The bearer token must be this session's requesterToken")
    }
    if (session.state !== "pending") return await readResult(database, session, code)

    const remainingMs = session.expiresAt.getTime() - Date.now()
    await subscription.waitForChange(Math.min(waitSeconds * 1000, remainingMs))
    // During shutdown the requester is sent on to poll another instance.
    if (sessionListener.isClosed) return PENDING_RESULT
    return await readResult(database, await loadSession(database, sid), code)
  } finally {
    subscription.unsubscribe()
  }
}

async function readResult(
  database: Database,
  { id, state, jwe, accountId, codeHash }: SessionRow,
  code: string | undefined
): Promise<SessionResult> {
  const account = accountId === null ? null : await loadAccountIdentity(database, accountId)
  // A site that sends a code expects the page's approval, never one of a forwarded QR code.
  const isCodeChecked = state === "approved" && (codeHash !== null || code !== undefined)
  if (isCodeChecked) await redeemCode(database, id, code)
  return { state, jwe, account }
}

function loadAccountIdentity(database: Database, accountId: string): Promise<AccountIdentity> {
  return database
    .selectFrom("accounts")
    .select(["id as accountId", "handle"])
    .where("id", "=", accountId)
    .executeTakeFirstOrThrow()
}

async function redeemCode(database: Database, sid: string, code = ""): Promise<void> {
  const { numUpdatedRows } = await database
    .updateTable("sessions")
    .set({ isCodeRedeemed: true })
    .where("id", "=", sid)
    .where("codeHash", "=", computeHash(code))
    .where("isCodeRedeemed", "=", false)
    .executeTakeFirst()
  if (numUpdatedRows === 0n) {
    throw new RelayError("codeRequired", "code must be the unused code from the return URL")
  }
}
