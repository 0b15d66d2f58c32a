import { encodeBase64Url } from "@core/crypto/bytes"
import { generateUuid } from "@core/crypto/uuid"
import { getMatchingDomains, isHostWithinDomain } from "@core/matching/domains"
import { filterByUsername, sortByLastUse } from "@core/vault/accounts"
import { createPasskey, isLogin, isPasskey } from "@core/vault/items"
import type { Login, Vault } from "@core/vault/model"
import { findLogin } from "@core/vault/operations"
import { createCredential } from "@core/webauthn/client/createCredential"
import { findExcludedCredential } from "@core/webauthn/client/credentialLists"
import type { CreationOptions } from "@core/webauthn/client/parseOptions"

import type { RequestOf } from "../CredentialRequest"
import { finishWith, type FlowState, type Step } from "../FlowState"
import type { ProviderSession } from "../ProviderSession"
import { type VerifiedCeremony, verifyRelyingParty } from "./verifyRelyingParty"

export function registerPasskey(
  session: ProviderSession,
  request: RequestOf<"createPasskey">,
  options: CreationOptions
): Promise<Step> {
  return verifyRelyingParty(session, request, options, (ceremony) =>
    showRegistration(session, options, ceremony)
  )
}

function showRegistration(
  session: ProviderSession,
  { user, rpName, excludedCredentialIds, requestsCredProps }: CreationOptions,
  ceremony: VerifiedCeremony
): FlowState {
  const { rpId } = ceremony
  const passkeys = session.vault.items.filter(isPasskey)
  if (findExcludedCredential(passkeys, rpId, excludedCredentialIds)) {
    return {
      kind: "passkeyUnavailable",
      reason: "alreadySaved",
      rpId,
      errorName: "InvalidStateError",
    }
  }

  // WebAuthn section 6.3.2 overwrites this passkey. It is kept, because the site can still reject
  // the new one, and its PRF secret can be the only key to the user's data.
  const userHandle = encodeBase64Url(user.id)
  const earlierPasskey = passkeys.find(
    (passkey) => passkey.rpId === rpId && passkey.userHandle === userHandle
  )
  const logins = sortByLastUse(findLoginsForRpId(session.vault, rpId))

  async function savePasskey(login: Login | null): Promise<Step> {
    const { crypto } = session.services
    const { credential, response } = createCredential(crypto, {
      ...ceremony,
      user,
      requestsCredProps,
    })
    const passkey = createPasskey({
      ...credential,
      id: generateUuid(crypto),
      title: login?.title ?? (rpName.trim() || rpId),
      createdAt: session.getTimestamp(),
      // Sorts it before an earlier passkey of the same account.
      lastUsedAt: session.getTimestamp(),
      loginId: login?.id ?? null,
    })
    await session.saveItem(passkey)
    return finishWith({ kind: "passkey", responseJson: JSON.stringify(response) })
  }

  function showConfirmation(login: Login | null): FlowState {
    const state: FlowState = {
      kind: "savePasskey",
      rpId,
      userName: user.name || user.displayName,
      login,
      hasEarlierPasskey: earlierPasskey !== undefined,
      save: () => savePasskey(login),
    }
    if (logins.length > 0) {
      state.changeLogin = () => ({
        kind: "choosePasskeyLogin",
        logins,
        choose: showConfirmation,
        previous: state,
      })
    }
    return state
  }

  const previousLogin = findLogin(session.vault, earlierPasskey?.loginId)
  return showConfirmation(previousLogin ?? filterByUsername(logins, user.name)[0] ?? null)
}

/** A passkey also works on the subdomains of its rpId, so their logins count too. */
function findLoginsForRpId({ items }: Vault, rpId: string): Login[] {
  const parentDomains = getMatchingDomains(rpId)
  const isSameSite = (website: string): boolean =>
    parentDomains.includes(website) || (website.endsWith(rpId) && isHostWithinDomain(website, rpId))
  return items.filter(isLogin).filter(({ websites }) => websites.some(isSameSite))
}
