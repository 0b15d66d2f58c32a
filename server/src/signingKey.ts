import { createPrivateKey, createPublicKey, generateKeyPairSync, type KeyObject } from "node:crypto"
import { calculateJwkThumbprint, exportJWK, type JWK, SignJWT } from "jose"

import type { AuthMethod, RequestHeader, RequestPayload } from "@core/crossDevice/protocol"

import { exportP256PublicKey, P256_CURVE_NAME } from "./p256"

// The key id is part of every QR code, and a shorter code is easier to scan.
const KEY_ID_LENGTH = 8

export interface RequestSigner {
  publicJwk: JWK
  /** A null `authMethod` makes it a `send` request. */
  signRequest: (payload: RequestPayload, authMethod: AuthMethod | null) => Promise<string>
}

/** Returns the values of the relay's `SIGNING_KEY` and of the app's `RELAY_PUBLIC_KEYS`. */
export function generateSigningKey(): { signingKey: string; publicKey: string } {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: P256_CURVE_NAME })
  return {
    signingKey: privateKey.export({ type: "pkcs8", format: "der" }).toString("base64url"),
    publicKey: exportP256PublicKey(privateKey).toString("base64url"),
  }
}

/** Returns null unless `signingKey` is a P-256 key as base64url PKCS #8 DER. */
export function parseSigningKey(signingKey: string): KeyObject | null {
  try {
    const key = Buffer.from(signingKey, "base64url")
    const privateKey = createPrivateKey({ key, type: "pkcs8", format: "der" })
    return privateKey.asymmetricKeyDetails?.namedCurve === P256_CURVE_NAME ? privateKey : null
  } catch {
    return null
  }
}

export async function createRequestSigner(privateKey: KeyObject): Promise<RequestSigner> {
  const jwk = await exportJWK(createPublicKey(privateKey))
  const kid = (await calculateJwkThumbprint(jwk)).slice(0, KEY_ID_LENGTH)
  const alg = "ES256"
  return {
    publicJwk: { ...jwk, alg, kid, use: "sig" },
    signRequest(payload, authMethod) {
      const header: RequestHeader = authMethod
        ? { alg, kid, typ: "approve+jwt", authMethod }
        : { alg, kid, typ: "send+jwt" }
      return new SignJWT(payload).setProtectedHeader(header).sign(privateKey)
    },
  }
}
