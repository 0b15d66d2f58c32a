import { encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"

const DEVELOPMENT_KEY_HASH = "GyW7BlTeb__QoLojRSd9EVkj46BJ_GovY7NkqX3INpA"

/**
 * Returns true for the public half of the relay signing key in dev/relay. Its private half is
 * published with the source, so a production relay and a release build both refuse it.
 */
export function isDevelopmentKey(
  crypto: Pick<CryptoProvider, "computeSha256">,
  publicKey: Uint8Array
): boolean {
  return encodeBase64Url(crypto.computeSha256(publicKey)) === DEVELOPMENT_KEY_HASH
}
