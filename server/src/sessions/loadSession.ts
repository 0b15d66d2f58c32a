import { CompiledQuery } from "kysely"
import * as z from "zod"

import { randomIdSchema } from "@core/crossDevice/protocol"

import type { Database, SessionRow } from "../database/schema"
import { RelayError } from "../http/RelayError"

export const sessionParamsSchema = z.object({ sid: randomIdSchema })

// Each session runs it three times, so it skips the query builder.
const SESSION_QUERY = "SELECT * FROM sessions WHERE id = $1"

/** Throws `expired` when the session ran out unanswered or does not exist. */
export async function loadSession(database: Database, sid: string): Promise<SessionRow> {
  const { rows } = await database.executeQuery<SessionRow>(CompiledQuery.raw(SESSION_QUERY, [sid]))
  const [session] = rows
  if (!session || (session.state === "pending" && session.expiresAt <= new Date())) {
    throw new RelayError("expired", "The session has expired or does not exist")
  }
  return session
}
