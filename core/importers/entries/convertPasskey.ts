import { decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { decodeP256Pkcs8 } from "@core/crypto/pkcs8"
import { normalizeHost } from "@core/matching/normalizeHost"
import { COSE_ED25519, COSE_ES256, type PasskeyCredential } from "@core/vault/model"

import type { ConversionContext } from "./convertMetadata"
import type { ImportWarning, PasskeyEntry } from "./ImportEntry"

const MAX_SIGN_COUNT = 2 ** 32 - 1
/** The base64 length of a credential id of 1,023 bytes, which is the longest binary value. */
const MAX_BASE64_LENGTH = 1364

/** Returns null unless `passkey` is complete and its key is an ES256 or Ed25519 key. */
export function convertPasskey(
  crypto: CryptoProvider,
  passkey: PasskeyEntry
): PasskeyCredential | null {
  const { userName, userDisplayName, signCount = 0, backupEligible = true, prfSecret } = passkey
  const rpId = normalizeHost(passkey.rpId)
  if (rpId === null || passkey.credentialId === "") return null
  if (!Number.isInteger(signCount) || signCount < 0 || signCount > MAX_SIGN_COUNT) return null

  try {
    const privateKey = normalizeBase64(passkey.privateKey)
    return {
      rpId,
      credentialId: normalizeBase64(passkey.credentialId),
      userHandle: normalizeBase64(passkey.userHandle),
      userName,
      userDisplayName,
      privateKey,
      algorithm: detectAlgorithm(crypto, decodeBase64(privateKey)),
      signCount,
      backupEligible,
      prfSecret: prfSecret ? normalizeBase64(prfSecret) : null,
    }
  } catch {
    return null
  }
}

export function getPasskeyWarnings(
  { signCount = 0, backupEligible = true, hasSkippedData }: PasskeyEntry,
  platform: ConversionContext["platform"]
): ImportWarning[] {
  const warnings: ImportWarning[] = []
  if (signCount > 0) warnings.push({ reason: "signCounter" })
  if (hasSkippedData) warnings.push({ reason: "passkeyDataSkipped" })
  // iOS rejects an assertion from a provider unless its backup eligibility flag is set.
  if (!backupEligible && platform === "ios") warnings.push({ reason: "backupIneligible" })
  return warnings
}

function normalizeBase64(text: string): string {
  if (text.length > MAX_BASE64_LENGTH) {
    throw new RangeError(
      `text length must be at most ${MAX_BASE64_LENGTH}, received ${text.length}`
    )
  }
  return encodeBase64Url(decodeBase64(text))
}

/** Uses the key once, so that a broken one is reported now and not at sign-in. Throws for it. */
function detectAlgorithm(
  crypto: CryptoProvider,
  privateKey: Uint8Array
): PasskeyCredential["algorithm"] {
  try {
    // The iOS extension reads keys with this decoder, which accepts fewer encodings than OpenSSL.
    decodeP256Pkcs8(privateKey)
    crypto.getP256PublicKey(privateKey)
    return COSE_ES256
  } catch {
    crypto.signEd25519(privateKey, Uint8Array.of(0))
    return COSE_ED25519
  }
}
