import { base64url, decodeJwt, decodeProtectedHeader, generateKeyPair } from "jose"

import {
  type AuthMethod,
  QR_CODE_PREFIX,
  type RequestPayload,
  requestPayloadSchema,
  SESSION_LIFETIME_SECONDS,
  type SessionKind,
} from "@core/crossDevice/protocol"
import { type CreateSessionResponse, createSessionResponseSchema } from "@core/crossDevice/relayApi"

import { callRelay, type RelayConnection } from "./callRelay"
import { assertFieldsEqual, validateResponse } from "./validateResponse"

const TIMEOUT_MS = 10_000

interface SessionRequest {
  kind: SessionKind
  origin: string
  authMethod?: AuthMethod
  acct?: string
  userAgent?: string
}

export interface RequesterSession extends CreateSessionResponse {
  connection: RelayConnection
  payload: RequestPayload
  qrText: string
  /** Milliseconds on the local clock, which may differ from the relay's. */
  expiresAt: number
  /** Not extractable. */
  privateKey: CryptoKey
}

/** Creates a session with a new key, and checks that the relay signed exactly that request. */
export async function createSession(
  connection: RelayConnection,
  request: SessionRequest,
  signal?: AbortSignal
): Promise<RequesterSession> {
  const { privateKey, publicKey } = await generateKeyPair("ECDH-ES", { crv: "P-256" })
  const pk = base64url.encode(new Uint8Array(await crypto.subtle.exportKey("raw", publicKey)))
  const expiresAt = Date.now() + SESSION_LIFETIME_SECONDS * 1000
  const response = await callRelay(connection, {
    path: "/sessions",
    body: { ...request, pk },
    responseSchema: createSessionResponseSchema,
    timeoutMs: TIMEOUT_MS,
    signal,
  })

  const { kind, origin, authMethod, acct } = request
  const payload = await validateResponse("The signed request", () => {
    const claims = requestPayloadSchema.parse(decodeJwt(response.jws))
    assertFieldsEqual(decodeProtectedHeader(response.jws), { typ: `${kind}+jwt`, authMethod })
    assertFieldsEqual(claims, { origin, pk, acct })
    return claims
  })
  const qrText = QR_CODE_PREFIX + response.jws
  return { ...response, connection, payload, qrText, expiresAt, privateKey }
}
