// A known browser only decides how prominent the warning is. It skips no check.

import { encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import type { Vault } from "@core/vault/model"

export function isKnownBrowser(
  crypto: CryptoProvider,
  vault: Vault,
  browserId: string | null
): boolean {
  return browserId !== null && vault.knownBrowserHashes.includes(hashBrowserId(crypto, browserId))
}

export function addKnownBrowser(
  crypto: CryptoProvider,
  vault: Vault,
  browserId: string | null
): Vault {
  if (browserId === null || isKnownBrowser(crypto, vault, browserId)) return vault
  const knownBrowserHashes = [...vault.knownBrowserHashes, hashBrowserId(crypto, browserId)]
  return { ...vault, knownBrowserHashes }
}

function hashBrowserId(crypto: CryptoProvider, browserId: string): string {
  return encodeBase64Url(crypto.computeSha256(crypto.encodeUtf8(browserId)))
}
