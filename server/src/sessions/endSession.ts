import type { Database, SessionRow } from "../database/schema"
import { RelayError } from "../http/RelayError"
import { computeHash } from "../tokens"
import { loadSession } from "./loadSession"

export interface SessionResponse {
  state: Exclude<SessionRow["state"], "pending">
  jwe?: string
  accountId?: string
  codeHash?: string
}

/**
 * Moves a session out of `pending`. The conditional UPDATE lets exactly one response win across all
 * instances. A repeat of that response is a retry after a timeout, and any other is refused.
 */
export async function endSession(
  database: Database,
  sid: string,
  response: SessionResponse
): Promise<{ isRetry: boolean }> {
  const responseHash = computeHash(JSON.stringify(response))
  const { numUpdatedRows } = await database
    .updateTable("sessions")
    .set({ ...response, responseHash })
    .where("id", "=", sid)
    .where("state", "=", "pending")
    .where("expiresAt", ">", new Date())
    .executeTakeFirst()
  if (numUpdatedRows === 1n) return { isRetry: false }

  const session = await loadSession(database, sid)
  if (session.responseHash === responseHash) return { isRetry: true }
  throw new RelayError("alreadyUsed", `The session is already ${session.state}`)
}
