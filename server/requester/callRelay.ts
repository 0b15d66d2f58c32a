import type * as z from "zod"

import { errorResponseSchema } from "@core/crossDevice/relayApi"

import { RequesterError } from "./RequesterError"
import { validateResponse } from "./validateResponse"

export interface RelayConnection {
  relayUrl: string
  /** A registered site's key. The browser extension has none. */
  apiKey?: string
}

interface RelayCall<Result> {
  path: string
  /** Makes the call a POST. */
  body?: object
  bearerToken?: string
  responseSchema: z.ZodType<Result>
  timeoutMs: number
  signal?: AbortSignal
}

/** Throws `RequesterError`, or the abort reason when `signal` aborts. */
export async function callRelay<Result>(
  connection: RelayConnection,
  call: RelayCall<Result>
): Promise<Result> {
  let response: Response
  let body: unknown
  try {
    response = await fetch(new URL(call.path, connection.relayUrl), buildRequest(connection, call))
    body = await response.json()
  } catch (cause) {
    call.signal?.throwIfAborted()
    throw new RequesterError("unreachable", `No response from ${connection.relayUrl}`, { cause })
  }
  if (response.ok) return validateResponse("The response", () => call.responseSchema.parse(body))

  const { data: error } = errorResponseSchema.safeParse(body)
  if (error) throw new RequesterError(error.code, error.message)
  throw new RequesterError("unreachable", `Status ${response.status} has no relay error body`)
}

function buildRequest(
  { apiKey }: RelayConnection,
  { body, bearerToken, timeoutMs, signal }: RelayCall<unknown>
): RequestInit {
  const headers = new Headers()
  if (body) headers.set("Content-Type", "application/json")
  if (apiKey) headers.set("X-Api-Key", apiKey)
  if (bearerToken) headers.set("Authorization", `Bearer ${bearerToken}`)
  const timeoutSignal = AbortSignal.timeout(timeoutMs)
  return {
    method: body ? "POST" : "GET",
    headers,
    body: body ? JSON.stringify(body) : null,
    credentials: "omit",
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
  }
}
