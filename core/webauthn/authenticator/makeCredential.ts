import { encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { COSE_ES256, type PasskeyCredential } from "@core/vault/model"

import { encodeAttestationObject, encodeAttestedCredentialData } from "./attestation"
import { encodeAuthenticatorData } from "./authenticatorData"

const CREDENTIAL_ID_LENGTH = 32
const PRF_SECRET_LENGTH = 32

export interface UserEntity {
  id: Uint8Array
  name: string
  displayName: string
}

export interface Attestation {
  credential: PasskeyCredential
  /** An uncompressed P-256 point. */
  publicKey: Uint8Array
  authenticatorData: Uint8Array
  attestationObject: Uint8Array
}

/** authenticatorMakeCredential (WebAuthn section 6.3.2): a discoverable ES256 credential. */
export function makeCredential(
  crypto: CryptoProvider,
  { rpId, user }: { rpId: string; user: UserEntity }
): Attestation {
  const credentialId = crypto.getRandomBytes(CREDENTIAL_ID_LENGTH)
  const privateKey = crypto.generateP256PrivateKey()
  const publicKey = crypto.getP256PublicKey(privateKey)
  const credential: PasskeyCredential = {
    rpId,
    credentialId: encodeBase64Url(credentialId),
    userHandle: encodeBase64Url(user.id),
    userName: user.name,
    userDisplayName: user.displayName,
    privateKey: encodeBase64Url(privateKey),
    algorithm: COSE_ES256,
    // Zero means that there is no counter. A restored backup would rewind one.
    signCount: 0,
    backupEligible: true,
    prfSecret: encodeBase64Url(crypto.getRandomBytes(PRF_SECRET_LENGTH)),
  }

  const attestedCredentialData = encodeAttestedCredentialData(credentialId, publicKey)
  const authenticatorData = encodeAuthenticatorData(crypto, {
    ...credential,
    attestedCredentialData,
  })
  const attestationObject = encodeAttestationObject(authenticatorData)
  return { credential, publicKey, authenticatorData, attestationObject }
}
