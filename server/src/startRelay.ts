import fastifyCors from "@fastify/cors"
import Fastify, { type FastifyInstance } from "fastify"
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod"

import { MAX_BODY_BYTES } from "@core/crossDevice/relayApi"

import { accountRoutes } from "./accounts/accountRoutes"
import type { RelayConfig } from "./config"
import { openDatabase } from "./database/openDatabase"
import { handleError, handleNotFound } from "./http/handleError"
import { getLoggingOptions, logResponse, type LogStream } from "./http/logging"
import { registerOpenApi } from "./http/registerOpenApi"
import { registerRateLimit } from "./http/registerRateLimit"
import { registerSocketCleanup } from "./http/registerSocketCleanup"
import { metadataRoutes } from "./metadataRoutes"
import type { RelayContext } from "./RelayContext"
import { scheduleCleanup } from "./scheduleCleanup"
import { phoneRoutes } from "./sessions/phoneRoutes"
import { requesterRoutes } from "./sessions/requesterRoutes"
import { SessionListener } from "./sessions/SessionListener"
import { createRequestSigner } from "./signingKey"
import { signInPageRoutes } from "./signInPage/signInPageRoutes"
import { SiteAuthenticator } from "./sites/SiteAuthenticator"

const REQUEST_TIMEOUT_MS = 30_000
const PREFLIGHT_MAX_AGE_SECONDS = 7200
/** Every requester of an instance that shuts down connects to the others at once. */
const CONNECTION_BACKLOG = 4096

/** Migrates the database and listens. Closing the returned instance releases everything. */
export async function startRelay(
  config: RelayConfig,
  logStream: LogStream = process.stdout
): Promise<FastifyInstance> {
  const app = Fastify({
    ...getLoggingOptions(config.logLevel, logStream),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    frameworkErrors: handleError,
  })
  const signer = await createRequestSigner(config.signingKey)
  const database = await openDatabase(config.databaseUrl, (error) => {
    app.log.warn({ err: error }, "A database connection failed")
  })
  const sessionListener = new SessionListener(config.databaseUrl, app.log)
  const siteAuthenticator = new SiteAuthenticator(database)
  const cancelCleanup = scheduleCleanup(database, app.log)

  app.addHook("preClose", async () => {
    cancelCleanup()
    await sessionListener.close()
  })
  registerSocketCleanup(app)
  app.addHook("onClose", () => database.destroy())

  try {
    await registerPlugins(app, { config, database, signer, sessionListener, siteAuthenticator })
    await sessionListener.start()
    await app.listen({ host: config.host, port: config.port, backlog: CONNECTION_BACKLOG })
    return app
  } catch (error) {
    await app.close()
    throw error
  }
}

async function registerPlugins(app: FastifyInstance, context: RelayContext): Promise<void> {
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(handleError)
  app.setNotFoundHandler(handleNotFound)
  app.addHook("onResponse", logResponse)
  app.addHook("onSend", (_request, reply, _payload, done) => {
    if (!reply.hasHeader("Cache-Control")) reply.header("Cache-Control", "no-store")
    // A connection that stayed open after its last response would delay the shutdown.
    if (context.sessionListener.isClosed) reply.header("Connection", "close")
    done()
  })

  // No call is authorised by a cookie, and the extension's origin differs on each installation.
  await app.register(fastifyCors, { origin: "*", maxAge: PREFLIGHT_MAX_AGE_SECONDS })
  await registerRateLimit(app, context)
  await registerOpenApi(app, context.config.publicUrl)

  await app.register(metadataRoutes, context)
  await app.register(requesterRoutes, context)
  await app.register(phoneRoutes, context)
  await app.register(accountRoutes, context)
  await app.register(signInPageRoutes, context)
}
