// Runs the production build as an operator does, in a directory without node_modules.

import { execFile } from "node:child_process"
import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { connect } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { parseEnv, promisify } from "node:util"
import { beforeAll, expect, it, onTestFinished } from "vitest"

import { decodeBase64 } from "@core/crypto/bytes"
import { findFreePort } from "@dev/findFreePort"
import { startRelayProcess } from "@dev/relay/startRelayProcess"
import { verifyCode } from "@test/relay/phoneSteps"
import { setUpRelay } from "@test/relay/setUpRelay"

import { buildRelay } from "./buildRelay"

const origin = "https://books.example"

const relay = setUpRelay()
let outputDirectory

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), "fernkey-relay-"))
  await buildRelay(outputDirectory)
  return () => rm(outputDirectory, { recursive: true })
})

async function runNode(...args: string[]) {
  const options = { cwd: outputDirectory, env: { DATABASE_URL: relay.databaseUrl } }
  return (await promisify(execFile)(process.execPath, args, options)).stdout
}

async function registerSite(returnUrl = `${origin}/return`) {
  return (await runNode("cli.js", "register-site", origin, returnUrl)).trim().split("\n").at(-1)
}

it("in production, signs with a generated key whose printed public half the app accepts", async () => {
  const { SIGNING_KEY, RELAY_PUBLIC_KEYS } = parseEnv(await runNode("cli.js", "generate-key"))
  const environment = { NODE_ENV: "production", SIGNING_KEY }
  const instance = await startRelayProcess(await findFreePort(), relay.databaseUrl, environment)
  onTestFinished(instance.close)

  const { qrText } = await relay.createSendSession({ relayUrl: instance.loopbackUrl })

  expect(verifyCode(qrText, { publicKeys: [decodeBase64(RELAY_PUBLIC_KEYS)] }).kind).toBe("ok")
})

it("exits with code 0 on SIGTERM, even with a socket that has sent no request", async () => {
  const port = await findFreePort()
  const instance = await startRelayProcess(port, relay.databaseUrl)
  await once(connect(port, "127.0.0.1"), "connect")
  // A later response shows that the relay has accepted the socket.
  await fetch(`${instance.loopbackUrl}/health`)

  expect(await instance.close()).toBe(0)
})

it("exits with code 1 when it has no signing key", async () => {
  await expect(runNode("main.js")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("SIGNING_KEY: is required"),
  })
})

it("register-site prints an API key for that origin", async () => {
  const apiKey = await registerSite()

  expect((await relay.createApproveSession({ origin, apiKey })).payload.origin).toBe(origin)
})

it("register-site revokes the origin's previous key", async () => {
  const apiKey = await registerSite()

  await registerSite()

  await expect(relay.createApproveSession({ origin, apiKey })).rejects.toThrow("X-Api-Key")
})

it("register-site refuses a return URL on another origin", async () => {
  await expect(registerSite("https://other.example/")).rejects.toThrow("returnUrl: must have")
})

it("remove-site revokes the origin's key", async () => {
  const apiKey = await registerSite()

  await runNode("cli.js", "remove-site", origin)

  await expect(relay.createApproveSession({ origin, apiKey })).rejects.toThrow("X-Api-Key")
})
