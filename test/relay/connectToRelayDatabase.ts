import { CompiledQuery } from "kysely"

import { openDatabase } from "@server/src/database/openDatabase"
import { registerSite } from "@server/src/sites/siteRegistration"

export async function connectToRelayDatabase(databaseUrl: string) {
  const database = await openDatabase(databaseUrl, console.error)
  return {
    database,
    runQuery: async (text: string, values = []) =>
      (await database.withoutPlugins().executeQuery(CompiledQuery.raw(text, values))).rows,
    /** Returns the site's API key. */
    registerSite: (origin: string) =>
      registerSite(database, { origin, returnUrl: `${origin}/return` }),
    expireSession: (sid: string) =>
      database
        .updateTable("sessions")
        .set({ expiresAt: new Date() })
        .where("id", "=", sid)
        .execute(),
    close: () => database.destroy(),
  }
}
