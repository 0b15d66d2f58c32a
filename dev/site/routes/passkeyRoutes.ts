import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type RegistrationResponseJSON,
  verifyRegistrationResponse,
} from "@simplewebauthn/server"
import { isoBase64URL, isoUint8Array } from "@simplewebauthn/server/helpers"
import type { FastifyInstance } from "fastify"

import { assertionSchema } from "@core/crossDevice/protocol"

import type { BrowserSession } from "../BrowserSessionStore"
import type { SiteContext } from "../SiteContext"
import { verifyPasskey } from "../verifyPasskey"

export function registerPasskeyRoutes(app: FastifyInstance, site: SiteContext): void {
  app.post("/passkeys/registration/options", async (_request, reply) => {
    const session = site.sessions.getSession(reply)
    if (!session.user) return reply.code(401).send()
    const { account } = session.user
    const options = await generateRegistrationOptions({
      rpName: "Kiln Shop",
      rpID: site.rpId,
      userID: isoUint8Array.fromUTF8String(account.id),
      userName: account.username,
      excludeCredentials: account.passkeys.map(({ id }) => ({ id })),
      authenticatorSelection: { residentKey: "required", userVerification: "required" },
    })
    session.webAuthnChallenge = options.challenge
    return options
  })

  app.post<{ Body: RegistrationResponseJSON }>("/passkeys/registration", async (request, reply) => {
    const session = site.sessions.getSession(reply)
    const expectedChallenge = consumeChallenge(session)
    if (!session.user || !expectedChallenge) return reply.code(401).send()

    const verification = await verifyRegistrationResponse({
      response: request.body,
      expectedChallenge,
      expectedOrigin: site.origin,
      expectedRPID: site.rpId,
    }).catch(() => null)
    if (!verification?.verified) return reply.code(400).send()

    const { id, publicKey, counter } = verification.registrationInfo.credential
    if (site.accounts.findByPasskeyId(id)) return reply.code(409).send()
    const passkey = { id, counter, publicKey: isoBase64URL.fromBuffer(publicKey) }
    site.accounts.savePasskey(session.user.account, passkey)
    return reply.code(204).send()
  })

  app.post("/passkeys/authentication/options", async (_request, reply) => {
    const options = await generateAuthenticationOptions({
      rpID: site.rpId,
      userVerification: "required",
    })
    site.sessions.getSession(reply).webAuthnChallenge = options.challenge
    return options
  })

  app.post("/passkeys/authentication", async (request, reply) => {
    const expectedChallenge = consumeChallenge(site.sessions.getSession(reply))
    if (!expectedChallenge) return reply.code(401).send()

    const assertion = assertionSchema.parse(request.body)
    const account = await verifyPasskey(site, assertion, expectedChallenge)
    if (!account) return reply.code(401).send()
    site.sessions.replaceSession(reply, { account, methodLabel: "Passkey" })
    return reply.code(204).send()
  })
}

function consumeChallenge(session: BrowserSession): string | null {
  const challenge = session.webAuthnChallenge
  session.webAuthnChallenge = null
  return challenge
}
