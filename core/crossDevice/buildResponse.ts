import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import type { PasskeyCredential } from "@core/vault/model"
import { collectClientData } from "@core/webauthn/client/clientData"
import { getCredential } from "@core/webauthn/client/getCredential"

import { encryptResponse } from "./encryptResponse"
import type { Account } from "./matchAccounts"
import { APPROVAL_CHALLENGE_CONTEXT, type Assertion } from "./protocol"
import { type ApproveRequest, type DeliverRequest, MAX_DEVICE_LABEL_LENGTH } from "./relayApi"
import type { CrossDeviceRequest } from "./verifyRequestCode"

/** A retry must repeat the same value, because the relay accepts only an identical body twice. */
export type SessionResponse =
  | { action: "approve"; body: ApproveRequest }
  | { action: "deliver"; body: DeliverRequest }
  | { action: "deny" }

interface ResponseOptions {
  request: CrossDeviceRequest
  /** One of the results of `matchAccounts` for `request`. */
  account: Account
  deviceLabel: string
}

/** Builds the response that accepts `request`. Call it only after the user has confirmed. */
export function buildResponse(crypto: CryptoProvider, options: ResponseOptions): SessionResponse {
  return options.request.kind === "send"
    ? { action: "deliver", body: buildDelivery(crypto, options) }
    : { action: "approve", body: buildApproval(crypto, options) }
}

function buildDelivery(
  crypto: CryptoProvider,
  { request, account }: ResponseOptions
): DeliverRequest {
  if (account.method !== "password") {
    throw new TypeError(
      `account.method must be password for a delivery, received ${account.method}`
    )
  }
  const { username, password } = account.login
  return { jwe: encryptResponse(crypto, request, { username, password }) }
}

function buildApproval(
  crypto: CryptoProvider,
  { request, account, deviceLabel }: ResponseOptions
): ApproveRequest {
  switch (account.method) {
    case "password": {
      const { username, password } = account.login
      return { jwe: encryptResponse(crypto, request, { type: "password", username, password }) }
    }
    case "passkey": {
      const assertion = signRequest(crypto, request, account.passkey, request.site.origin)
      return { jwe: encryptResponse(crypto, request, { type: "passkey", assertion }) }
    }
    case "linkedAccount": {
      const { accountId, passkey } = account.linkedAccount
      return {
        jwe: encryptResponse(crypto, request, { type: "linkedAccount", accountId }),
        linkedAccount: {
          assertion: signRequest(crypto, request, passkey, `https://${passkey.rpId}`),
          deviceLabel: deviceLabel.slice(0, MAX_DEVICE_LABEL_LENGTH),
        },
      }
    }
  }
}

function signRequest(
  crypto: CryptoProvider,
  { jws }: CrossDeviceRequest,
  credential: PasskeyCredential,
  origin: string
): Assertion {
  const challenge = crypto.computeSha256(crypto.encodeUtf8(APPROVAL_CHALLENGE_CONTEXT + jws))
  const clientData = collectClientData(crypto, { type: "webauthn.get", challenge, origin })
  return { ...getCredential(crypto, { credential, clientData }), clientExtensionResults: {} }
}
