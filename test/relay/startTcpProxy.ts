import { once } from "node:events"
import { connect, createServer, type Socket } from "node:net"
import { pipeline } from "node:stream"
import { Client } from "pg"

/** Forwards to PostgreSQL, so that a test can cut one client off without stopping the server. */
export async function startTcpProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl)
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const sockets = new Set<Socket>()
  let isAvailable = true

  const server = createServer((socket) => {
    if (!isAvailable) return socket.destroy()
    sockets.add(socket)
    pipeline(socket, connect(target), socket, () => sockets.delete(socket))
  })
  await once(server.listen(0, "127.0.0.1"), "listening")

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${server.address().port}`
  url.searchParams.delete("host")
  return {
    databaseUrl: url.href,
    startOutage() {
      isAvailable = false
      for (const socket of sockets) socket.destroy()
    },
    endOutage() {
      isAvailable = true
    },
    close: () => once(server.close(), "close"),
  }
}
