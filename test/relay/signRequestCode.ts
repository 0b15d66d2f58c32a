import { randomBytes, sign } from "node:crypto"

import {
  type AuthMethod,
  QR_CODE_PREFIX,
  type RequestPayload,
  SESSION_LIFETIME_SECONDS,
  type SessionKind,
} from "@core/crossDevice/protocol"
import { encodeBase64Url } from "@core/crypto/bytes"
import { nodeCrypto } from "@dev/nodeCrypto"
import { DEVELOPMENT_SIGNING_KEY } from "@dev/relay/developmentKey"

export interface RequestFields extends Partial<RequestPayload> {
  kind?: SessionKind
  authMethod?: AuthMethod
}

export type SignedRequest = ReturnType<typeof signRequestCode>

export function encodeJsonSegment(value: unknown) {
  return Buffer.from(JSON.stringify(value)).toString("base64url")
}

/** Signs a request with the development key, for a new requester key. */
export function signRequestCode(fields: RequestFields = {}) {
  const { kind = "approve", authMethod = "siteCredential", ...payloadFields } = fields
  const requesterPrivateKey = nodeCrypto.generateP256PrivateKey()
  const header = {
    alg: "ES256",
    kid: "development",
    typ: `${kind}+jwt`,
    authMethod: kind === "approve" ? authMethod : undefined,
  }
  const payload: RequestPayload = {
    v: 1,
    sid: randomBytes(16).toString("base64url"),
    origin: "https://shop.example",
    pk: encodeBase64Url(nodeCrypto.getP256PublicKey(requesterPrivateKey)),
    ch: randomBytes(16).toString("base64url"),
    exp: Math.floor(Date.now() / 1000) + SESSION_LIFETIME_SECONDS,
    ...payloadFields,
  }

  const signingInput = `${encodeJsonSegment(header)}.${encodeJsonSegment(payload)}`
  const signature = sign("sha256", Buffer.from(signingInput), {
    key: Buffer.from(DEVELOPMENT_SIGNING_KEY, "base64url"),
    format: "der",
    type: "pkcs8",
    dsaEncoding: "ieee-p1363",
  })
  const code = `${QR_CODE_PREFIX}${signingInput}.${signature.toString("base64url")}`
  return { code, header, payload, requesterPrivateKey }
}
