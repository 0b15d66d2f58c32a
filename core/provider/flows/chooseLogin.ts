import { sortByLastUse } from "@core/vault/accounts"
import { findLogin } from "@core/vault/operations"

import { listLinkedDomains, refreshAppLinks } from "../callers/assetLinkCache"
import { listClaimedDomains } from "../callers/assetStatements"
import { findMatchingLogins } from "../callers/matchLogins"
import type { Requester } from "../callers/Requester"
import type { StateOf, Step } from "../FlowState"
import type { ProviderSession } from "../ProviderSession"
import { confirmFill } from "./confirmFill"
import type { FillTarget } from "./fillTargets"
import { isSuggestionAmbiguous } from "./isSuggestionAmbiguous"
import { showGeneratedLogin } from "./newLogin"
import { showSearch } from "./showSearch"

/** Fills the suggestion that the user tapped, or else lists the requester's logins. */
export async function chooseLogin(
  session: ProviderSession,
  target: FillTarget,
  suggestedItemId?: string | null
): Promise<Step> {
  await refreshRequesterLinks(session, target.requester, !suggestedItemId)
  const list = showLogins(session, target)
  if (isSuggestionAmbiguous(session.vault, list.accounts.length)) return list

  const login = findLogin(session.vault, suggestedItemId)
  return login && target.acceptsLogin(login) ? confirmFill(session, target, login, list) : list
}

/** `otherAccounts` are listed before the logins. */
export function showLogins(
  session: ProviderSession,
  target: FillTarget,
  otherAccounts: StateOf<"chooseAccount">["accounts"] = []
): StateOf<"chooseAccount"> {
  const { requester, purpose } = target
  const logins = sortByLastUse(
    findMatchingLogins(session.vault, requester).filter(target.acceptsLogin)
  )
  const loginAccounts = logins.map((login) => ({
    item: login,
    choose: () => confirmFill(session, target, login, state),
  }))

  const state: StateOf<"chooseAccount"> = {
    kind: "chooseAccount",
    requester,
    purpose,
    accounts: [...otherAccounts, ...loginAccounts],
    search: () =>
      showSearch(session, {
        acceptsLogin: target.acceptsLogin,
        choose: (login, results) => confirmFill(session, target, login, results),
        previous: state,
      }),
  }
  if (purpose !== "code") state.createLogin = () => showGeneratedLogin(session, target, state)
  return state
}

/** Renews an app's expired links. A tapped suggestion does not wait for new ones. */
async function refreshRequesterLinks(
  session: ProviderSession,
  requester: Requester,
  includesNewLinks: boolean
): Promise<void> {
  if (!("app" in requester)) return
  const { app } = requester
  const claimedDomains = includesNewLinks ? listClaimedDomains(app) : []
  await refreshAppLinks(session, app, [...listLinkedDomains(session.vault, app), ...claimedDomains])
}
