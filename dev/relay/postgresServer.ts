import { randomBytes } from "node:crypto"
import { userInfo } from "node:os"
import { Client, DatabaseError, escapeIdentifier } from "pg"

import { getConnectionOptions } from "@server/src/database/openDatabase"
import { describeError } from "@server/src/describeError"

const UNDEFINED_DATABASE = "3D000"

// The first suits Docker and most installers, and the second Homebrew and Postgres.app.
const DEFAULT_DATABASE_URLS = [
  "postgres://postgres:postgres@localhost:5432/fernkey",
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/fernkey`,
]

class PostgresUnavailableError extends Error {
  constructor(cause: unknown) {
    super(
      `Cannot use PostgreSQL (${describeError(cause)}): start it, or set ` +
        "DATABASE_URL=postgres://user:password@host:5432/fernkey"
    )
  }
}

export interface TemporaryDatabase {
  url: string
  drop: () => Promise<void>
}

/** Returns the URL of the development database, which it creates when it does not exist. */
export function prepareDevelopmentDatabase(): Promise<string> {
  return tryDatabaseUrls(async (url) => {
    try {
      await runStatement(url, "SELECT 1")
    } catch (error) {
      if (!(error instanceof DatabaseError) || error.code !== UNDEFINED_DATABASE) throw error
      await createDatabase(url, decodeURIComponent(new URL(url).pathname.slice(1)))
    }
    return url
  })
}

/** Creates an empty database on the server of the development database. */
export function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `fernkey_test_${randomBytes(8).toString("hex")}`
  return tryDatabaseUrls(async (url) => {
    await createDatabase(url, name)
    return { url: replaceDatabaseName(url, name), drop: () => dropDatabase(url, name) }
  })
}

/** Runs `action` on `DATABASE_URL`, or else on each default until one succeeds. */
async function tryDatabaseUrls<Result>(action: (url: string) => Promise<Result>): Promise<Result> {
  const urls = process.env.DATABASE_URL ? [process.env.DATABASE_URL] : DEFAULT_DATABASE_URLS
  let firstError: unknown
  for (const url of urls) {
    try {
      return await action(url)
    } catch (error) {
      firstError ??= error
    }
  }
  throw new PostgresUnavailableError(firstError)
}

function createDatabase(serverUrl: string, name: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(serverUrl, "postgres")
  return runStatement(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`)
}

function dropDatabase(serverUrl: string, name: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(serverUrl, "postgres")
  return runStatement(maintenanceUrl, `DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`)
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl)
  url.pathname = name
  return url.href
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  // Creating or dropping a database can wait for a checkpoint, so the statement has no timeout.
  const client = new Client({ ...getConnectionOptions(databaseUrl), query_timeout: 0 })
  try {
    await client.connect()
    await client.query(statement)
  } finally {
    await client.end()
  }
}
