import { isLogin } from "@core/vault/items"
import type { Login } from "@core/vault/model"
import { buildSearchIndex, searchItems } from "@core/vault/search/searchIndex"

import type { FlowState, Transition } from "../FlowState"
import type { ProviderSession } from "../ProviderSession"

const MAX_RESULT_COUNT = 30

interface SearchOptions {
  acceptsLogin: (login: Login) => boolean
  /** `results` is the state to return to. */
  choose: Transition<[login: Login, results: FlowState]>
  previous?: FlowState
}

export function showSearch(
  session: ProviderSession,
  { acceptsLogin, choose, previous }: SearchOptions
): FlowState {
  const index = buildSearchIndex(session.vault.items.filter(isLogin).filter(acceptsLogin))

  function showResults(query: string): FlowState {
    const logins = searchItems(index, query)
    const state: FlowState = {
      kind: "search",
      query,
      logins: logins.slice(0, MAX_RESULT_COUNT),
      matchCount: logins.length,
      setQuery: showResults,
      choose: (login) => choose(login, state),
      previous,
    }
    return state
  }

  return showResults("")
}
