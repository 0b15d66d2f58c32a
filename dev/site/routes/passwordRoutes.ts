import type { FastifyInstance, FastifyReply } from "fastify"
import * as z from "zod"

import { SHOP_ACCOUNT } from "@dev/sampleVault/sampleData"

import type { Account } from "../AccountStore"
import { sendPage } from "../sendPage"
import type { SiteContext } from "../SiteContext"

const SIGN_IN_ERROR = "That email and password don’t match."

const credentialsSchema = z.object({
  username: z.string().trim().default(""),
  password: z.string().default(""),
})

const signUpSchema = z.object({
  username: z.email("Enter an email address."),
  password: z.string().min(8, "Use a password of at least 8 characters."),
})

export function registerPasswordRoutes(app: FastifyInstance, site: SiteContext): void {
  function signIn(reply: FastifyReply, account: Account): FastifyReply {
    site.sessions.replaceSession(reply, { account, methodLabel: "Password" })
    return reply.redirect("/account", 303)
  }

  app.get("/", (_request, reply) => {
    if (site.sessions.getSession(reply).user) return reply.redirect("/account")
    return sendPage(reply, "signIn", { sampleAccount: SHOP_ACCOUNT })
  })

  app.post("/", (request, reply) => {
    const { username, password } = credentialsSchema.parse(request.body)
    const account = site.accounts.verifyPassword(username, password)
    if (account) return signIn(reply, account)
    const page = { username, error: SIGN_IN_ERROR, sampleAccount: SHOP_ACCOUNT }
    return sendPage(reply.code(401), "signIn", page)
  })

  app.get("/two-step", (_request, reply) => sendPage(reply, "usernameStep", {}))

  app.get("/two-step/password", (request, reply) => {
    const { username } = credentialsSchema.parse(request.query)
    return sendPage(reply, "passwordStep", { username })
  })

  app.post("/two-step/password", (request, reply) => {
    const { username, password } = credentialsSchema.parse(request.body)
    const account = site.accounts.verifyPassword(username, password)
    if (account) return signIn(reply, account)
    return sendPage(reply.code(401), "passwordStep", { username, error: SIGN_IN_ERROR })
  })

  app.get("/sign-up", (_request, reply) => sendPage(reply, "signUp", {}))

  app.post("/sign-up", (request, reply) => {
    const { username, password } = credentialsSchema.parse(request.body)
    const [issue] = signUpSchema.safeParse({ username, password }).error?.issues ?? []
    if (issue) return sendPage(reply.code(400), "signUp", { username, error: issue.message })

    const account = site.accounts.createWithPassword(username, password)
    if (account) return signIn(reply, account)
    const error = "That email already has an account."
    return sendPage(reply.code(409), "signUp", { username, error })
  })
}
