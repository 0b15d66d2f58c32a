import { spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { setTimeout } from "node:timers/promises"

import { buildRelay } from "@server/scripts/buildRelay"

import { getRelayEnvironment, getRelayUrls, type RelayUrls } from "./localRelay"

const HEALTH_POLL_INTERVAL_MS = 50

export interface RelayProcess extends RelayUrls {
  pid: number | undefined
  /** Sends SIGTERM and returns the exit code. */
  close: () => Promise<number | null>
}

/** Builds the relay as for production, and runs that build until it is healthy. */
export async function startRelayProcess(
  port: number,
  databaseUrl: string,
  environment: NodeJS.ProcessEnv = {}
): Promise<RelayProcess> {
  const outputDirectory = await mkdtemp(join(tmpdir(), "fernkey-relay-"))
  await buildRelay(outputDirectory)
  const child = spawn(process.execPath, [join(outputDirectory, "main.js")], {
    env: { ...process.env, ...getRelayEnvironment(port, databaseUrl), ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  })
  const exit = once(child, "exit").then(() => rm(outputDirectory, { recursive: true }))
  process.once("exit", () => child.kill())

  const urls = getRelayUrls(port)
  while (!(await isHealthy(urls.loopbackUrl))) {
    const exitStatus = child.exitCode ?? child.signalCode
    if (exitStatus !== null) throw new Error(`The relay exited with status ${exitStatus}`)
    await setTimeout(HEALTH_POLL_INTERVAL_MS)
  }
  return {
    ...urls,
    pid: child.pid,
    async close() {
      child.kill()
      await exit
      return child.exitCode
    },
  }
}

async function isHealthy(relayUrl: string): Promise<boolean> {
  const response = await fetch(`${relayUrl}/health`).catch(() => null)
  return response?.ok === true
}
