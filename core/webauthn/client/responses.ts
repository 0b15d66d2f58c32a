// The JSON forms of `PublicKeyCredential` (WebAuthn section 5.1). Chrome refuses a response that
// lacks any of these fields, although server libraries accept one. Bytes are unpadded base64url.

export interface PrfResults {
  first: string
  second?: string
}

export interface ClientExtensionResults {
  credProps?: { rk: true }
  prf?: { enabled?: boolean; results?: PrfResults }
}

interface PublicKeyCredentialJson<Response> {
  type: "public-key"
  id: string
  rawId: string
  authenticatorAttachment: "platform"
  response: Response
  clientExtensionResults: ClientExtensionResults
}

export type RegistrationResponse = PublicKeyCredentialJson<{
  clientDataJSON: string
  attestationObject: string
  authenticatorData: string
  /** DER SubjectPublicKeyInfo. */
  publicKey: string
  publicKeyAlgorithm: number
  transports: ("hybrid" | "internal")[]
}>

export type AuthenticationResponse = PublicKeyCredentialJson<{
  clientDataJSON: string
  authenticatorData: string
  signature: string
  userHandle: string
}>

export function buildCredentialJson<Response>(
  credentialId: string,
  response: Response,
  clientExtensionResults: ClientExtensionResults
): PublicKeyCredentialJson<Response> {
  return {
    type: "public-key",
    id: credentialId,
    rawId: credentialId,
    authenticatorAttachment: "platform",
    response,
    clientExtensionResults,
  }
}
