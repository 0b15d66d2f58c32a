import type { FastifyRequest } from "fastify"

import { RelayError } from "./RelayError"

export function getBearerToken(request: FastifyRequest): string {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "") ?? []
  if (!token) throw new RelayError("unauthorized", "Authorization must be a bearer token")
  return token
}
