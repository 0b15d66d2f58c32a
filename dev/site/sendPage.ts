import { join } from "node:path"
import { Eta } from "eta"
import type { FastifyReply } from "fastify"

const eta = new Eta({ views: join(__dirname, "views") })

export function sendPage(reply: FastifyReply, viewName: string, data: object): FastifyReply {
  return reply
    .type("text/html; charset=utf-8")
    .header("Cache-Control", "no-store")
    .send(eta.render(viewName, data))
}
