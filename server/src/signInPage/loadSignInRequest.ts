import type { Database, SessionRow } from "../database/schema"

export interface SignInRequest {
  session: SessionRow
  /** The site's registered return URL, with the session's `sid` in its query. */
  returnUrl: URL
}

/** Returns null unless `sid` is a stored `linkedAccount` session, which may have ended or expired. */
export async function loadSignInRequest(
  database: Database,
  sid: string
): Promise<SignInRequest | null> {
  const session = await database
    .selectFrom("sessions")
    .innerJoin("sites", "sites.origin", "sessions.siteOrigin")
    .selectAll("sessions")
    .select("sites.returnUrl")
    .where("id", "=", sid)
    .where("authMethod", "=", "linkedAccount")
    .executeTakeFirst()
  if (!session) return null

  const returnUrl = new URL(session.returnUrl)
  returnUrl.searchParams.set("sid", sid)
  return { session, returnUrl }
}
