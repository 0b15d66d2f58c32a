import { Client } from "pg"

import { findFreePort } from "@dev/findFreePort"
import { getRelayEnvironment, getRelayUrls, registerLocalSite } from "@dev/relay/localRelay"
import { createTemporaryDatabase } from "@dev/relay/postgresServer"
import { parseConfig } from "@server/src/config"
import { startRelay } from "@server/src/startRelay"

export type TestRelay = Awaited<ReturnType<typeof startTestRelay>>

/** Starts the real relay in this process, on an existing database. */
export async function startRelayInstance(databaseUrl: string, environment = {}) {
  const port = await findFreePort()
  const { loopbackUrl, publicUrl } = getRelayUrls(port)
  const config = parseConfig({ ...getRelayEnvironment(port, databaseUrl), ...environment })
  const logLines: string[] = []
  const app = await startRelay(config, { write: (line) => logLines.push(line) })
  return { url: loopbackUrl, publicUrl, logLines, server: app.server, close: () => app.close() }
}

/** Starts the real relay on a fresh database, which `close` drops. */
export async function startTestRelay(environment = {}) {
  const database = await createTemporaryDatabase()
  const instance = await startRelayInstance(database.url, environment)
  const client = new Client(database.url)
  await client.connect()
  const runQuery = async (text: string, values = []) => (await client.query(text, values)).rows

  return {
    ...instance,
    databaseUrl: database.url,
    runQuery,
    /** Returns the site's API key. */
    registerSite: (origin: string) =>
      registerLocalSite(database.url, { origin, returnUrl: `${origin}/return` }),
    expireSession: (sid: string) =>
      runQuery("UPDATE sessions SET expires_at = $1 WHERE id = $2", [new Date(), sid]),
    async close() {
      await client.end()
      await instance.close()
      await database.drop()
    },
  }
}
