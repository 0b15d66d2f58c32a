// Logs hold no origin, account, payload, token, session id or client address.

import {
  type FastifyError,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
  type onResponseHookHandler,
} from "fastify"

export interface LogStream {
  write: (line: string) => void
}

export function getLoggingOptions(
  level: string,
  stream: LogStream
): Pick<FastifyServerOptions, "logger" | "logController"> {
  return {
    logger: { level, stream, serializers: { req: serializeRequest, err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
  }
}

export const logResponse: onResponseHookHandler = (request, reply, done) => {
  const { statusCode, elapsedTime } = reply
  request.log.info({ req: request, statusCode, durationMs: Math.round(elapsedTime) }, "Responded")
  done()
}

/** Gives the route's pattern, because the URL holds a session id and may hold a one-time code. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url }
}

/** Omits the message, in which PostgreSQL and parsers quote their input. */
function serializeError(
  error: FastifyError
): Record<"type" | "code" | "message" | "stack", string> {
  const frames = error.stack?.match(/^ {4}at .*/gm) ?? []
  return { type: error.name, code: error.code, message: "", stack: frames.join("\n") }
}
