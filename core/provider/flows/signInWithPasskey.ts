import { sortByLastUse } from "@core/vault/accounts"
import { isPasskey } from "@core/vault/items"
import type { Passkey } from "@core/vault/model"
import { markItemUsed } from "@core/vault/operations"
import { findAllowedCredentials } from "@core/webauthn/client/credentialLists"
import { getCredential } from "@core/webauthn/client/getCredential"
import type { RequestOptions } from "@core/webauthn/client/parseOptions"

import { identifyRequester } from "../callers/Requester"
import type { Caller, RequestOf } from "../CredentialRequest"
import { finishWith, type Step } from "../FlowState"
import { listCredentialItems } from "../listCredentialItems"
import type { ProviderSession } from "../ProviderSession"
import { showLogins } from "./chooseLogin"
import { createPasswordTarget } from "./fillTargets"
import { isSuggestionAmbiguous } from "./isSuggestionAmbiguous"
import { type VerifiedCeremony, verifyRelyingParty } from "./verifyRelyingParty"

export function signInWithPasskey(
  session: ProviderSession,
  request: RequestOf<"getPasskey">,
  options: RequestOptions
): Promise<Step> {
  return verifyRelyingParty(session, request, options, (ceremony) =>
    choosePasskey(session, request, options, ceremony)
  )
}

function choosePasskey(
  session: ProviderSession,
  request: RequestOf<"getPasskey">,
  { allowedCredentialIds }: RequestOptions,
  ceremony: VerifiedCeremony
): Step | Promise<Step> {
  const { vault } = session
  const { rpId } = ceremony
  const caller = addDefaultSite(request.caller, rpId)
  const storedPasskeys = listCredentialItems(vault).filter(isPasskey)
  const passkeys = findAllowedCredentials(storedPasskeys, rpId, allowedCredentialIds)
  // iOS refuses an assertion without the BE flag, and a site refuses one whose flag has changed.
  const usablePasskeys = passkeys.filter(
    ({ backupEligible }) => backupEligible || caller.platform !== "ios"
  )
  const accounts = sortByLastUse(usablePasskeys).map((passkey) => ({
    item: passkey,
    choose: () => signAssertion(session, passkey, ceremony),
  }))

  const suggestion = accounts.find(({ item }) => item.id === request.itemId)
  if (suggestion && !isSuggestionAmbiguous(vault, accounts.length)) return suggestion.choose()

  if (request.acceptsPassword) {
    return showLogins(session, createPasswordTarget(session, caller), accounts)
  }
  if (accounts.length === 0) {
    const reason = passkeys.length > 0 ? "deviceBound" : "notFound"
    return { kind: "passkeyUnavailable", reason, rpId, errorName: "NotAllowedError" }
  }
  const requester = identifyRequester(vault, caller)
  return { kind: "chooseAccount", requester, purpose: "signIn", accounts }
}

/** iOS can name a passkey request by its verified rpId alone. */
function addDefaultSite(caller: Caller, rpId: string): Caller {
  const hasNoSite = caller.platform === "ios" && caller.serviceIdentifiers.length === 0
  return hasNoSite ? { ...caller, serviceIdentifiers: [rpId] } : caller
}

async function signAssertion(
  session: ProviderSession,
  passkey: Passkey,
  { clientData, prf }: VerifiedCeremony
): Promise<Step> {
  const response = getCredential(session.services.crypto, { credential: passkey, clientData, prf })
  if (passkey.signCount === 0) {
    session.recordUse(passkey.id)
  } else {
    // A site treats a repeated counter as a cloned key, so this write must succeed.
    await session.saveChange((vault) => markItemUsed(vault, passkey.id, session.getTimestamp()))
  }
  return finishWith({ kind: "passkey", responseJson: JSON.stringify(response) })
}
