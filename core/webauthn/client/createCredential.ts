import { encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { encodeP256Spki } from "@core/crypto/spki"
import type { PasskeyCredential } from "@core/vault/model"

import { makeCredential, type UserEntity } from "../authenticator/makeCredential"
import type { ClientData } from "./clientData"
import { evaluatePrf, type PrfRequest } from "./prf"
import {
  buildCredentialJson,
  type ClientExtensionResults,
  type RegistrationResponse,
} from "./responses"

export interface CreateCredentialParameters {
  /** Already verified against the requester. */
  rpId: string
  user: UserEntity
  clientData: ClientData
  requestsCredProps?: boolean
  prf?: PrfRequest | null
}

export interface Registration {
  /** Store it before `response` is returned to the relying party. */
  credential: PasskeyCredential
  response: RegistrationResponse
}

/** The steps of `navigator.credentials.create` that follow the user's consent (section 5.1.3). */
export function createCredential(
  crypto: CryptoProvider,
  { rpId, user, clientData, requestsCredProps, prf }: CreateCredentialParameters
): Registration {
  const { credential, ...attestation } = makeCredential(crypto, { rpId, user })

  const extensionResults: ClientExtensionResults = {}
  if (requestsCredProps) extensionResults.credProps = { rk: true }
  if (prf) extensionResults.prf = { enabled: true, results: evaluatePrf(crypto, credential, prf) }

  const response: RegistrationResponse = buildCredentialJson(
    credential.credentialId,
    {
      clientDataJSON: encodeBase64Url(clientData.json),
      attestationObject: encodeBase64Url(attestation.attestationObject),
      authenticatorData: encodeBase64Url(attestation.authenticatorData),
      publicKey: encodeBase64Url(encodeP256Spki(attestation.publicKey)),
      publicKeyAlgorithm: credential.algorithm,
      transports: ["hybrid", "internal"],
    },
    extensionResults
  )
  return { credential, response }
}
