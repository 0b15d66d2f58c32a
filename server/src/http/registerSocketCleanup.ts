import type { Socket } from "node:net"
import type { FastifyInstance } from "fastify"

/**
 * At shutdown, closes each socket that has sent no request. Node waits for those, and browsers,
 * proxies and Node's own `fetch` open them in advance.
 */
export function registerSocketCleanup(app: FastifyInstance): void {
  const sockets = new Set<Socket>()
  app.server.on("connection", (socket: Socket) => {
    sockets.add(socket)
    socket.on("close", () => sockets.delete(socket))
  })
  app.addHook("preClose", (done) => {
    for (const socket of sockets) {
      if (socket.bytesRead === 0) socket.destroy()
    }
    done()
  })
}
