import { decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { COSE_ES256, type LinkedAccount } from "@core/vault/model"

import type { LinkRequest, LinkResponse } from "./relayApi"

/** Reused for each attempt to link, so that the relay recognises a retry after a lost response. */
export interface AccountSecrets {
  accessToken: string
  credentialId: string
  privateKey: string
}

export function generateAccountSecrets(crypto: CryptoProvider): AccountSecrets {
  return {
    accessToken: encodeBase64Url(crypto.getRandomBytes(32)),
    credentialId: encodeBase64Url(crypto.getRandomBytes(32)),
    privateKey: encodeBase64Url(crypto.generateP256PrivateKey()),
  }
}

export function buildLinkRequest(
  crypto: CryptoProvider,
  { accessToken, credentialId, privateKey }: AccountSecrets,
  handle: string
): LinkRequest {
  const publicKey = encodeBase64Url(crypto.getP256PublicKey(decodeBase64(privateKey)))
  return { handle, accessToken, credentialId, publicKey }
}

export function createLinkedAccount(
  crypto: CryptoProvider,
  { accessToken, credentialId, privateKey }: AccountSecrets,
  { accountId, handle, rpId, linkedAt }: LinkResponse
): LinkedAccount {
  return {
    accountId,
    handle,
    deviceKeyId: credentialId,
    linkedAt,
    accessToken,
    passkey: {
      rpId,
      credentialId,
      userHandle: encodeBase64Url(crypto.encodeUtf8(accountId)),
      userName: handle,
      userDisplayName: handle,
      privateKey,
      algorithm: COSE_ES256,
      signCount: 0,
      backupEligible: true,
      prfSecret: null,
    },
  }
}
