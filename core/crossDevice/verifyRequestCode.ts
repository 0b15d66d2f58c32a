import { decodeBase64 } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { parseOrigin, type WebOrigin } from "@core/matching/parseOrigin"
import { parseJson } from "@core/parseJson"

import {
  type AuthMethod,
  QR_CODE_PREFIX,
  requestHeaderSchema,
  requestPayloadSchema,
  type SessionKind,
} from "./protocol"

const MAX_CODE_LENGTH = 4096
const REQUEST_CODE = new RegExp(`^${QR_CODE_PREFIX}([\\w-]+\\.[\\w-]+\\.[\\w-]+)(?:#([\\w-]+))?$`)

/** A request whose signature is verified. The signature covers every field but `browserId`. */
export interface CrossDeviceRequest {
  jws: string
  sessionId: string
  kind: SessionKind
  /** Null when `kind` is `send`. */
  authMethod: AuthMethod | null
  site: WebOrigin
  requestedAccount: string | null
  requesterPublicKey: Uint8Array
  challenge: string
  /** Unix time in seconds. */
  expiresAt: number
  browserId: string | null
}

export type VerificationResult =
  | { kind: "ok"; request: CrossDeviceRequest }
  | { kind: "invalidSignature" }
  /** The relay signed it, but this version of the app cannot use its content. */
  | { kind: "unsupported" }
  | { kind: "expired" }

interface VerificationOptions {
  code: string
  /** The relay's pinned signing keys. */
  publicKeys: readonly Uint8Array[]
  unixTime: number
}

/** Checks a scanned code's signature and then its expiry, without the network. */
export function verifyRequestCode(
  crypto: CryptoProvider,
  { code, publicKeys, unixTime }: VerificationOptions
): VerificationResult {
  if (code.length > MAX_CODE_LENGTH) return { kind: "invalidSignature" }
  const [, jws, browserId = null] = REQUEST_CODE.exec(code) ?? []
  if (!jws || !publicKeys.some((publicKey) => isSignedBy(crypto, jws, publicKey))) {
    return { kind: "invalidSignature" }
  }

  const request = readRequest(crypto, jws, browserId)
  if (!request) return { kind: "unsupported" }
  return unixTime < request.expiresAt ? { kind: "ok", request } : { kind: "expired" }
}

/** Always verifies as ES256, so no unauthenticated header can select the algorithm or the key. */
function isSignedBy(crypto: CryptoProvider, jws: string, publicKey: Uint8Array): boolean {
  const separatorIndex = jws.lastIndexOf(".")
  const signingInput = crypto.encodeUtf8(jws.slice(0, separatorIndex))
  try {
    return crypto.verifyEs256(publicKey, signingInput, decodeBase64(jws.slice(separatorIndex + 1)))
  } catch {
    return false
  }
}

function readRequest(
  crypto: CryptoProvider,
  jws: string,
  browserId: string | null
): CrossDeviceRequest | null {
  const [headerJson, payloadJson] = jws
    .split(".", 2)
    .map((segment) => parseJson(crypto.decodeUtf8(decodeBase64(segment))))
  const header = requestHeaderSchema.safeParse(headerJson).data
  const payload = requestPayloadSchema.safeParse(payloadJson).data
  if (!header || !payload) return null

  const site = parseOrigin(payload.origin)
  const requesterPublicKey = decodeCurvePoint(crypto, payload.pk)
  if (site?.origin !== payload.origin || !requesterPublicKey) return null

  const isApproval = header.typ === "approve+jwt"
  return {
    jws,
    sessionId: payload.sid,
    kind: isApproval ? "approve" : "send",
    authMethod: isApproval ? header.authMethod : null,
    site,
    requestedAccount: payload.acct ?? null,
    requesterPublicKey,
    challenge: payload.ch,
    expiresAt: payload.exp,
    browserId,
  }
}

/** Returns null unless a key agreement with the point succeeds. */
function decodeCurvePoint(crypto: CryptoProvider, encodedPoint: string): Uint8Array | null {
  try {
    const point = decodeBase64(encodedPoint)
    crypto.computeP256SharedSecret(crypto.generateP256PrivateKey(), point)
    return point
  } catch {
    return null
  }
}
