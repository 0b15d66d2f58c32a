import { encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"

export interface ClientData {
  /** The bytes of `clientDataJSON`. */
  json: Uint8Array
  hash: Uint8Array
}

export interface ClientDataFields {
  type: "webauthn.create" | "webauthn.get"
  challenge: Uint8Array
  /** A serialised web origin, or the result of `getAndroidAppOrigin`. */
  origin: string
  androidPackageName?: string
}

/** Serialises client data in the member order that WebAuthn section 5.8.1.1 prescribes. */
export function collectClientData(
  crypto: CryptoProvider,
  { type, challenge, origin, androidPackageName }: ClientDataFields
): ClientData {
  const json = crypto.encodeUtf8(
    JSON.stringify({
      type,
      challenge: encodeBase64Url(challenge),
      origin,
      crossOrigin: false,
      androidPackageName,
    })
  )
  return { json, hash: crypto.computeSha256(json) }
}

/**
 * For iOS and verified browsers, which keep the JSON and send its hash. Never pass a hash from
 * another caller: it can commit to any origin.
 */
export function wrapClientDataHash(hash: Uint8Array): ClientData {
  return { json: new Uint8Array(), hash }
}

/** `certificateHash` is the unpadded base64url SHA-256 of the app's signing certificate. */
export function getAndroidAppOrigin(certificateHash: string): string {
  return `android:apk-key-hash:${certificateHash}`
}
