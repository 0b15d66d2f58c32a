import { areBytesEqual, decodeBase64 } from "@core/crypto/bytes"
import type { PasskeyCredential } from "@core/vault/model"

/** Returns the credentials of `rpId` that an allow list permits. A null list permits them all. */
export function findAllowedCredentials<Credential extends PasskeyCredential>(
  credentials: readonly Credential[],
  rpId: string,
  allowedCredentialIds: readonly Uint8Array[] | null
): Credential[] {
  return credentials.filter(
    (credential) =>
      credential.rpId === rpId &&
      (allowedCredentialIds?.some((id) => hasCredentialId(credential, id)) ?? true)
  )
}

/** A match ends the registration with `InvalidStateError`, but only after the user has seen it. */
export function findExcludedCredential<Credential extends PasskeyCredential>(
  credentials: readonly Credential[],
  rpId: string,
  excludedCredentialIds: readonly Uint8Array[]
): Credential | undefined {
  return findAllowedCredentials(credentials, rpId, excludedCredentialIds)[0]
}

export function hasCredentialId(credential: PasskeyCredential, id: Uint8Array): boolean {
  return areBytesEqual(decodeBase64(credential.credentialId), id)
}
