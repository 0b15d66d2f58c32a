import { decodeBase64 } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import {
  type ClientData,
  collectClientData,
  getAndroidAppOrigin,
  wrapClientDataHash,
} from "@core/webauthn/client/clientData"
import type { CreationOptions, RequestOptions } from "@core/webauthn/client/parseOptions"
import type { PrfRequest } from "@core/webauthn/client/prf"
import { isRpIdValidForOrigin, resolveRpId } from "@core/webauthn/client/rpId"
import { WebAuthnError } from "@core/webauthn/WebAuthnError"

import { getAppIdentity, sharesPasskeys } from "../callers/apps"
import { loadAppRelations } from "../callers/assetLinkCache"
import { checkRelatedOrigin } from "../callers/checkRelatedOrigin"
import { identifyRequester, type Requester } from "../callers/Requester"
import type { RequestOf } from "../CredentialRequest"
import type { Step, Transition } from "../FlowState"
import type { ProviderSession } from "../ProviderSession"
import { showTrustBrowser } from "./showTrustBrowser"

type PasskeyRequest = RequestOf<"createPasskey" | "getPasskey">

/** The inputs of a ceremony whose caller may act for `rpId`. */
export interface VerifiedCeremony {
  rpId: string
  clientData: ClientData
  prf: PrfRequest | null
}

/** Runs `onVerified` only for a caller that may use the rpId. The user cannot override a refusal. */
export async function verifyRelyingParty(
  session: ProviderSession,
  request: PasskeyRequest,
  options: CreationOptions | RequestOptions,
  onVerified: Transition<[VerifiedCeremony]>
): Promise<Step> {
  if (request.caller.platform === "ios") return onVerified(readIosCeremony(request, options))

  const retry = (): Promise<Step> => verifyRelyingParty(session, request, options, onVerified)
  const requester = identifyRequester(session.vault, request.caller)
  const rpId = resolveRpId(options.requestedRpId, "origin" in requester ? requester.origin : null)
  const errorName = "SecurityError"

  const trustState = showTrustBrowser(session, requester, retry)
  if (trustState) return { ...trustState, errorName }

  const isAllowed = await checkRequester(session, requester, rpId)
  if (isAllowed === null) return { kind: "siteUnreachable", requester, rpId, retry, errorName }
  if (!isAllowed) return { kind: "callerRefused", requester, rpId, errorName }

  const clientData = getClientData(session.services.crypto, request, requester, options.challenge)
  return onVerified({ rpId, clientData, prf: options.prf })
}

/** iOS verifies the caller and builds the client data itself. */
function readIosCeremony(
  { clientDataHash }: PasskeyRequest,
  { requestedRpId }: CreationOptions | RequestOptions
): VerifiedCeremony {
  if (!clientDataHash || !requestedRpId) {
    throw new WebAuthnError("TypeError", "An iOS request must have clientDataHash and rpId")
  }
  // Whether iOS hashes PRF inputs is undocumented, and a wrong guess would derive the wrong keys.
  return {
    rpId: requestedRpId,
    clientData: wrapClientDataHash(decodeBase64(clientDataHash)),
    prf: null,
  }
}

/** Returns null when the answer depends on a site that is unreachable. */
async function checkRequester(
  session: ProviderSession,
  requester: Requester,
  rpId: string
): Promise<boolean | null> {
  if (requester.kind === "site") {
    if (isRpIdValidForOrigin(rpId, requester.origin)) return true
    return checkRelatedOrigin(session.services.fetchWellKnownFile, rpId, requester.origin)
  }
  if (requester.kind === "app") {
    const relations = await loadAppRelations(session, requester.app, rpId)
    return relations && sharesPasskeys(relations)
  }
  return false
}

function getClientData(
  crypto: CryptoProvider,
  { kind, clientDataHash }: PasskeyRequest,
  requester: Requester,
  challenge: Uint8Array
): ClientData {
  const type = kind === "createPasskey" ? "webauthn.create" : "webauthn.get"
  if (requester.kind === "site") {
    return clientDataHash
      ? wrapClientDataHash(decodeBase64(clientDataHash))
      : collectClientData(crypto, { type, challenge, origin: requester.origin.origin })
  }

  // An app's own clientDataHash is ignored, because it could commit to any origin.
  const identity = requester.kind === "app" && getAppIdentity(requester.app)
  if (!identity) throw new Error(`requester of kind ${requester.kind} has no verified origin`)
  const origin = getAndroidAppOrigin(identity.certificateHash)
  return collectClientData(crypto, {
    type,
    challenge,
    origin,
    androidPackageName: identity.packageName,
  })
}
