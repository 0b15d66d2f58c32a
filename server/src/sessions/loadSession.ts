import * as z from "zod"

import { randomIdSchema } from "@core/crossDevice/protocol"

import type { Database, SessionRow } from "../database/schema"
import { RelayError } from "../http/RelayError"

export const sessionParamsSchema = z.object({ sid: randomIdSchema })

/** Throws `expired` when the session ran out unanswered or does not exist. */
export async function loadSession(database: Database, sid: string): Promise<SessionRow> {
  const session = await database
    .selectFrom("sessions")
    .selectAll()
    .where("id", "=", sid)
    .executeTakeFirst()
  if (!session || (session.state === "pending" && session.expiresAt <= new Date())) {
    throw new RelayError("expired", "The session has expired or does not exist")
  }
  return session
}
