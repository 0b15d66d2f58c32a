import { CamelCasePlugin, Kysely, type Migration, Migrator, PostgresDialect } from "kysely"
import { type ClientConfig, Pool } from "pg"

import { describeError } from "../describeError"
import { createTables } from "./migrations/001_createTables"
import type { Database, Tables } from "./schema"

const TIMEOUT_MS = 5000

/** They run in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = { "001_createTables": createTables }

export function getConnectionOptions(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    keepAlive: true,
  }
}

/** Connects and applies pending migrations. The pool replaces a connection that fails. */
export async function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void
): Promise<Database> {
  const pool = new Pool(getConnectionOptions(databaseUrl))
  // An unhandled "error" event ends the process, and the pool handles only its idle clients.
  pool.on("error", onConnectionError)
  pool.on("acquire", (client) => client.on("error", onConnectionError))
  pool.on("release", (_error, client) => client.off("error", onConnectionError))

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  })
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  })
  const { error } = await migrator.migrateToLatest()
  if (error) {
    await database.destroy()
    throw new Error(`DATABASE_URL: ${describeError(error)}`, { cause: error })
  }
  return database
}
