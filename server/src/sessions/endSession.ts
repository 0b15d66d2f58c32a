import type { Database, SessionRow } from "../database/schema"
import { RelayError } from "../http/RelayError"
import { computeHash } from "../tokens"
import { loadSession } from "./loadSession"

interface SessionFilter {
  id: string
  /** The only kind of session that the response suits. Null selects a `send` session. */
  authMethod?: SessionRow["authMethod"]
}

interface SessionResponse {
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
  filter: SessionFilter,
  response: SessionResponse
): Promise<{ isRetry: boolean }> {
  const responseHash = computeHash(JSON.stringify(response))
  const { numUpdatedRows } = await database
    .updateTable("sessions")
    .set({ ...response, responseHash })
    .where((builder) => builder.and(filter))
    .where("state", "=", "pending")
    .where("expiresAt", ">", new Date())
    .executeTakeFirst()
  if (numUpdatedRows === 1n) return { isRetry: false }

  const session = await loadSession(database, filter.id)
  if (session.responseHash === responseHash) return { isRetry: true }
  if (session.state === "pending") {
    const sessionType = session.authMethod ?? "send"
    throw new RelayError("invalidRequest", `This response does not suit a ${sessionType} session`)
  }
  throw new RelayError("alreadyUsed", `The session is already ${session.state}`)
}
