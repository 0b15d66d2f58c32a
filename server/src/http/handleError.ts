import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"

import { ERROR_STATUS_CODES, type ErrorResponse, MAX_BODY_BYTES } from "@core/crossDevice/relayApi"

import { RelayError } from "./RelayError"

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const response = getErrorResponse(error, request)
  reply.code(ERROR_STATUS_CODES[response.code]).send(response)
}

export function handleNotFound(): never {
  throw new RelayError("notFound", "No route has this method and path")
}

/** Logs an unexpected error, and keeps its message from the client. */
export function getErrorResponse(error: FastifyError, request: FastifyRequest): ErrorResponse {
  if (error instanceof RelayError) return { code: error.code, message: error.message }

  const { statusCode = 500 } = error
  if (statusCode === ERROR_STATUS_CODES.bodyTooLarge) {
    return { code: "bodyTooLarge", message: `The body must not exceed ${MAX_BODY_BYTES} bytes` }
  }
  if (statusCode < 500) return { code: "invalidRequest", message: error.message }

  request.log.error({ err: error }, "The request failed")
  return { code: "unavailable", message: "The relay is unavailable; retry later" }
}
