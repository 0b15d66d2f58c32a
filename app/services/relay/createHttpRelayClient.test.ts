import { once } from "node:events"
import { createServer, type RequestListener } from "node:http"
import fc from "fast-check"
import { describe, expect, it, onTestFinished, vi } from "vitest"

import { createHttpRelayClient } from "./createHttpRelayClient"

async function startServer(listener?: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1")
  await once(server, "listening")
  onTestFinished(() => server.close().closeAllConnections())
  return { server, client: createHttpRelayClient(`http://127.0.0.1:${server.address().port}`) }
}

describe("createHttpRelayClient", () => {
  it("times out after 10 s without a response", async () => {
    const { server, client } = await startServer()
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] })
    onTestFinished(() => vi.useRealTimers())

    const result = client.getSession("sid")
    await once(server, "request")
    vi.advanceTimersByTime(10_000)

    expect(await result).toEqual({ kind: "timeout" })
  })

  it("reports a dropped connection as offline", async () => {
    const { client } = await startServer((request) => request.socket.destroy())

    expect(await client.getSession("sid")).toEqual({ kind: "offline" })
  })

  it.each([
    [200, "unavailable"],
    [401, "unavailable"],
    [410, "expired"],
    [429, "rateLimited"],
    [502, "unavailable"],
  ])("reports a proxy's page with status %i as %s", async (status, expectedKind) => {
    const { client } = await startServer((_request, response) =>
      response.writeHead(status).end("<html>")
    )

    expect(await client.denySession("sid")).toEqual({ kind: expectedKind })
  })

  it("reports each malformed or oversized body as unavailable", async () => {
    const validBody = JSON.stringify({ state: "pending", requesterLabel: null })
    const truncatedBody = fc.nat(validBody.length - 1).map((length) => validBody.slice(0, length))
    const bodies = fc.oneof(truncatedBody, fc.json(), fc.constant("[".repeat(100_000)))
    let currentBody = ""
    const { client } = await startServer((_request, response) => response.end(currentBody))

    await fc.assert(
      fc.asyncProperty(bodies, async (body) => {
        currentBody = body
        expect(await client.getSession("sid")).toEqual({ kind: "unavailable" })
      }),
      { seed: 6, numRuns: 60 }
    )
  })
})
