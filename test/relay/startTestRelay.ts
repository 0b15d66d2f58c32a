import { findFreePort } from "@dev/findFreePort"
import { getRelayEnvironment, getRelayUrls } from "@dev/relay/localRelay"
import { createTemporaryDatabase } from "@dev/relay/postgresServer"
import { parseConfig } from "@server/src/config"
import { startRelay } from "@server/src/startRelay"

import { connectToRelayDatabase } from "./connectToRelayDatabase"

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
  const { url: databaseUrl, drop: dropDatabase } = await createTemporaryDatabase()
  const instance = await startRelayInstance(databaseUrl, environment)
  const client = await connectToRelayDatabase(databaseUrl)
  return {
    ...instance,
    ...client,
    databaseUrl,
    async close() {
      await client.close()
      await instance.close()
      await dropDatabase()
    },
  }
}
