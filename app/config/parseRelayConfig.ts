import { isDevelopmentKey } from "@core/crossDevice/isDevelopmentKey"
import { decodeBase64 } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { P256_PUBLIC_KEY_LENGTH } from "@core/crypto/spki"
import { parseOrigin } from "@core/matching/parseOrigin"

export interface RelayConfig {
  url: string
  publicKeys: Uint8Array[]
}

interface BuildConfig {
  /** The variables that .env.example describes. */
  variables: Record<string, string | undefined>
  isRelease: boolean
}

/**
 * Returns null when a variable is missing or malformed, and when a release build names a plain
 * `http` address or the development key.
 */
export function parseRelayConfig(
  crypto: CryptoProvider,
  { variables, isRelease }: BuildConfig
): RelayConfig | null {
  const url = variables.RELAY_URL?.trim() ?? ""
  const publicKeys = decodePublicKeys(variables.RELAY_PUBLIC_KEYS ?? "")
  if (!parseOrigin(url) || !publicKeys) return null

  const isDevelopmentOnly =
    !url.startsWith("https://") || publicKeys.some((key) => isDevelopmentKey(crypto, key))
  return isRelease && isDevelopmentOnly ? null : { url, publicKeys }
}

function decodePublicKeys(commaSeparatedKeys: string): Uint8Array[] | null {
  try {
    const publicKeys = commaSeparatedKeys.split(",").map(decodeBase64)
    return publicKeys.every(({ length }) => length === P256_PUBLIC_KEY_LENGTH) ? publicKeys : null
  } catch {
    return null
  }
}
