import { encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import type { PasskeyCredential } from "@core/vault/model"

import { getAssertion } from "../authenticator/getAssertion"
import type { ClientData } from "./clientData"
import { evaluatePrf, type PrfRequest } from "./prf"
import { type AuthenticationResponse, buildCredentialJson } from "./responses"

export interface GetCredentialParameters {
  /** Chosen from `findAllowedCredentials`, for an rpId that is verified against the requester. */
  credential: PasskeyCredential
  clientData: ClientData
  prf?: PrfRequest | null
}

/** The steps of `navigator.credentials.get` that follow the user's choice (section 5.1.4). */
export function getCredential(
  crypto: CryptoProvider,
  { credential, clientData, prf }: GetCredentialParameters
): AuthenticationResponse {
  const assertion = getAssertion(crypto, { credential, clientDataHash: clientData.hash })
  return buildCredentialJson(
    credential.credentialId,
    {
      clientDataJSON: encodeBase64Url(clientData.json),
      authenticatorData: encodeBase64Url(assertion.authenticatorData),
      signature: encodeBase64Url(assertion.signature),
      userHandle: credential.userHandle,
    },
    prf ? { prf: { results: evaluatePrf(crypto, credential, prf) } } : {}
  )
}
