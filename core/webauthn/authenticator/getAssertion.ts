import { concatBytes, decodeBase64 } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { COSE_ED25519, type PasskeyCredential } from "@core/vault/model"

import { WebAuthnError } from "../WebAuthnError"
import { encodeAuthenticatorData } from "./authenticatorData"

const CLIENT_DATA_HASH_LENGTH = 32

export interface Assertion {
  authenticatorData: Uint8Array
  signature: Uint8Array
}

/** authenticatorGetAssertion (WebAuthn section 6.3.3), with the stored algorithm and flags. */
export function getAssertion(
  crypto: CryptoProvider,
  { credential, clientDataHash }: { credential: PasskeyCredential; clientDataHash: Uint8Array }
): Assertion {
  if (clientDataHash.length !== CLIENT_DATA_HASH_LENGTH) {
    throw new WebAuthnError(
      "TypeError",
      `clientDataHash must have ${CLIENT_DATA_HASH_LENGTH} bytes, received ${clientDataHash.length}`
    )
  }

  const signCount = getNextSignCount(credential)
  const authenticatorData = encodeAuthenticatorData(crypto, { ...credential, signCount })
  const signedData = concatBytes(authenticatorData, clientDataHash)
  const signData = credential.algorithm === COSE_ED25519 ? crypto.signEd25519 : crypto.signEs256
  return { authenticatorData, signature: signData(decodeBase64(credential.privateKey), signedData) }
}

/**
 * Returns the counter of the next assertion, which the caller stores. Only an imported passkey can
 * have a non-zero counter, and its relying party refuses a value that does not increase.
 */
export function getNextSignCount({ signCount }: PasskeyCredential): number {
  return signCount === 0 ? 0 : signCount + 1
}
