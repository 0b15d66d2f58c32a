import type { FastifyBaseLogger } from "fastify"

import type { Database } from "./database/schema"

const CLEANUP_INTERVAL_MS = 60_000
/** Lets a requester collect, and a phone retry, a response that was sent just before expiry. */
const SESSION_RETENTION_MS = 60_000
const APPROVAL_RETENTION_MS = 90 * 24 * 60 * 60_000

/** Deletes expired rows every minute, until the returned function is called. */
export function scheduleCleanup(database: Database, logger: FastifyBaseLogger): () => void {
  const interval = setInterval(() => {
    deleteExpiredRows(database, Date.now()).catch((error: unknown) => {
      logger.warn({ err: error }, "Deleting expired rows failed")
    })
  }, CLEANUP_INTERVAL_MS)
  return () => clearInterval(interval)
}

export async function deleteExpiredRows(database: Database, nowMs: number): Promise<void> {
  await database
    .deleteFrom("sessions")
    .where("expiresAt", "<", new Date(nowMs - SESSION_RETENTION_MS))
    .execute()
  await database
    .deleteFrom("approvals")
    .where("approvedAt", "<", new Date(nowMs - APPROVAL_RETENTION_MS))
    .execute()
}
