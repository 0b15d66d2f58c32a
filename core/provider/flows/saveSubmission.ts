import { filterByUsername, sortByLastUse } from "@core/vault/accounts"
import type { Login } from "@core/vault/model"

import { findMatchingLogins } from "../callers/matchLogins"
import { identifyRequester } from "../callers/Requester"
import { finishWith, type FlowState, type Step } from "../FlowState"
import type { Submission } from "../forms/readSubmission"
import type { ProviderSession } from "../ProviderSession"
import { showNewLogin } from "./newLogin"

/** Offers to save or update what the user typed. Only the requester's own logins can change. */
export function saveSubmission(
  session: ProviderSession,
  submission: Submission
): Step | Promise<Step> {
  const { caller, username, password, previousPassword } = submission
  const requester = identifyRequester(session.vault, caller)
  const logins = sortByLastUse(findMatchingLogins(session.vault, requester))
  const finishRequest = (): Step => finishWith({ kind: "done" })

  function showNew(previous?: FlowState): FlowState {
    const options = { requester, username, password, previous }
    return showNewLogin(session, { ...options, isGenerated: false, onSave: finishRequest })
  }

  function showUpdate(login: Login, previous?: FlowState): FlowState {
    const state: FlowState = {
      kind: "updateLogin",
      requester,
      login,
      isGenerated: false,
      update: () => session.updateLogin(login, { password }).then(finishRequest),
      saveAsNew: () => showNew(state),
      previous,
    }
    return state
  }

  const candidates = username === "" ? logins : filterByUsername(logins, username)
  if (candidates.some((login) => login.password === password)) return finishRequest()

  // Android hides typed text from a fill request, so a generated login can lack its username.
  const generatedLogin = filterByUsername(logins, "").find((login) => login.password === password)
  if (generatedLogin) return session.updateLogin(generatedLogin, { username }).then(finishRequest)
  if (candidates.length === 0) return showNew()

  const login =
    candidates.length === 1
      ? candidates[0]
      : candidates.find((candidate) => candidate.password === previousPassword)
  if (login) return showUpdate(login)

  const list: FlowState = {
    kind: "chooseAccount",
    requester,
    purpose: "changePassword",
    accounts: candidates.map((item) => ({ item, choose: () => showUpdate(item, list) })),
    createLogin: () => showNew(list),
  }
  return list
}
