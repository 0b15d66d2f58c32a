import { type ApiErrorResponse, create } from "apisauce"
import * as z from "zod"

import {
  approvalListSchema,
  ERROR_STATUS_CODES,
  errorResponseSchema,
  linkResponseSchema,
  sessionStatusSchema,
} from "@core/crossDevice/relayApi"

import type { RelayClient, RelayFailure, RelayResult } from "./RelayClient"

const RELAY_TIMEOUT_MS = 10_000

/** Refuses a page that a captive portal or a proxy returns with status 200. */
const emptyBodySchema = z.literal(["", null]).transform(() => null)

interface RelayRequest {
  method: "GET" | "POST"
  url: string
  body?: object
  accessToken?: string
}

export function createHttpRelayClient(relayUrl: string): RelayClient {
  // React Native keeps cookies by default. A proxy's cookie would link all of a phone's sessions.
  const api = create({ baseURL: relayUrl, withCredentials: false })

  async function sendRequest<Value>(
    responseSchema: z.ZodType<Value>,
    { method, url, body, accessToken }: RelayRequest
  ): Promise<RelayResult<Value>> {
    // Android reports the expiry of apisauce's own `timeout` as a network error.
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), RELAY_TIMEOUT_MS)
    const response = await api.any<unknown>({
      method,
      url,
      data: body,
      headers: accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` },
      signal: controller.signal,
    })
    clearTimeout(timer)

    if (!response.ok) {
      return { kind: controller.signal.aborted ? "timeout" : classifyFailure(response) }
    }
    const result = responseSchema.safeParse(response.data)
    return result.success ? { kind: "ok", value: result.data } : { kind: "unavailable" }
  }

  function postResponse(sessionId: string, action: string, body: object): Promise<RelayResult> {
    const url = `/sessions/${sessionId}/${action}`
    return sendRequest(emptyBodySchema, { method: "POST", url, body })
  }

  return {
    getSession: (sessionId) =>
      sendRequest(sessionStatusSchema, { method: "GET", url: `/sessions/${sessionId}` }),
    approveSession: (sessionId, body) => postResponse(sessionId, "approve", body),
    deliverLogin: (sessionId, body) => postResponse(sessionId, "deliver", body),
    denySession: (sessionId) => postResponse(sessionId, "deny", {}),
    linkAccount: (body) =>
      sendRequest(linkResponseSchema, { method: "POST", url: "/account/link", body }),
    unlinkAccount: (accessToken) =>
      sendRequest(emptyBodySchema, {
        method: "POST",
        url: "/account/unlink",
        body: {},
        accessToken,
      }),
    listApprovals: (accessToken) =>
      sendRequest(approvalListSchema, { method: "GET", url: "/account/approvals", accessToken }),
  }
}

function classifyFailure({ status, data }: ApiErrorResponse<unknown>): RelayFailure {
  if (!status) return "offline"
  if (status === ERROR_STATUS_CODES.expired) return "expired"
  if (status === ERROR_STATUS_CODES.rateLimited) return "rateLimited"

  const code = errorResponseSchema.safeParse(data).data?.code
  switch (code) {
    case "accountMismatch":
    case "alreadyUsed":
    case "handleTaken":
    case "unauthorized":
      return code
    case "bodyTooLarge":
    case "invalidRequest":
      return "invalidRequest"
    default:
      return "unavailable"
  }
}
