// The requests of ios/FernkeyAutoFill/CredentialRequest.swift, for one example site.

import { encodeBase64Url } from "@core/crypto/bytes"
import { COSE_ES256 } from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"

export const RP_ID = "shop.example"
export const ORIGIN = `https://${RP_ID}`
const USER_HANDLE = "dXNlci0x"
export const CHALLENGE = encodeBase64Url(nodeCrypto.getRandomBytes(32))

type CeremonyType = "webauthn.create" | "webauthn.get"

/** iOS builds the client data, and the extension sees only its hash. */
export function buildClientData(type: CeremonyType): Uint8Array {
  return nodeCrypto.encodeUtf8(JSON.stringify({ type, challenge: CHALLENGE, origin: ORIGIN }))
}

/** With `itemId` it is a QuickType suggestion, and without it the credential list. */
export function buildFillRequest(kind: "getPassword" | "getOneTimeCode", itemId?: string): string {
  const serviceIdentifiers = [itemId === undefined ? `${ORIGIN}/login` : RP_ID]
  return JSON.stringify({ kind, caller: { platform: "ios", serviceIdentifiers }, itemId })
}

export function buildRegistrationRequest(): string {
  const properties = buildPasskeyProperties("webauthn.create", {
    rp: { id: RP_ID, name: RP_ID },
    user: { id: USER_HANDLE, name: "ann", displayName: "ann" },
    pubKeyCredParams: [{ type: "public-key", alg: COSE_ES256 }],
    excludeCredentials: [],
  })
  return JSON.stringify({ kind: "createPasskey", ...properties })
}

export function buildAssertionRequest(itemId: string, credentialId: string): string {
  const properties = buildPasskeyProperties("webauthn.get", {
    rpId: RP_ID,
    allowCredentials: [{ type: "public-key", id: credentialId }],
  })
  return JSON.stringify({ kind: "getPasskey", ...properties, itemId })
}

function buildPasskeyProperties(type: CeremonyType, options: object): object {
  const clientDataHash = encodeBase64Url(nodeCrypto.computeSha256(buildClientData(type)))
  return {
    caller: { platform: "ios", serviceIdentifiers: [] },
    optionsJson: JSON.stringify({ ...options, challenge: clientDataHash }),
    clientDataHash,
  }
}
