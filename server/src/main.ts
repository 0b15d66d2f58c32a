import closeWithGrace from "close-with-grace"

import { parseConfig } from "./config"
import { describeError } from "./describeError"
import { startRelay } from "./startRelay"

const SHUTDOWN_TIMEOUT_MS = 10_000

async function runRelay(): Promise<void> {
  const app = await startRelay(parseConfig(process.env))
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, "Shutting down after an uncaught error")
    else app.log.info({ signal }, "Shutting down")
    await app.close()
  })
}

runRelay().catch((error: unknown) => {
  console.error(`The relay did not start.\n${describeError(error)}`)
  process.exitCode = 1
})
