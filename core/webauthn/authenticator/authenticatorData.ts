import { concatBytes, encodeUint32 } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"

const USER_PRESENT = 0x01
const USER_VERIFIED = 0x04
const BACKUP_ELIGIBLE = 0x08
const BACKED_UP = 0x10
const ATTESTED_CREDENTIAL_DATA = 0x40

interface AuthenticatorDataFields {
  rpId: string
  backupEligible: boolean
  signCount: number
  attestedCredentialData?: Uint8Array
}

/**
 * Encodes authenticator data (WebAuthn section 6.1). UP and UV are always set, because every
 * ceremony follows a fresh unwrap of the data key. BS equals BE, because iOS requires both.
 */
export function encodeAuthenticatorData(
  crypto: CryptoProvider,
  { rpId, backupEligible, signCount, attestedCredentialData }: AuthenticatorDataFields
): Uint8Array {
  let flags = USER_PRESENT | USER_VERIFIED
  if (backupEligible) flags |= BACKUP_ELIGIBLE | BACKED_UP
  if (attestedCredentialData) flags |= ATTESTED_CREDENTIAL_DATA

  return concatBytes(
    crypto.computeSha256(crypto.encodeUtf8(rpId)),
    Uint8Array.of(flags),
    encodeUint32(signCount),
    attestedCredentialData ?? new Uint8Array()
  )
}
