import type { FastifyInstance } from "fastify"

import { sendPage } from "../sendPage"
import type { SiteContext } from "../SiteContext"

export function registerAccountRoutes(app: FastifyInstance, { sessions }: SiteContext): void {
  app.get("/account", (_request, reply) => {
    const { user } = sessions.getSession(reply)
    return user ? sendPage(reply, "account", user) : reply.redirect("/")
  })

  app.post("/sign-out", (_request, reply) => {
    sessions.replaceSession(reply, null)
    return reply.redirect("/", 303)
  })
}
