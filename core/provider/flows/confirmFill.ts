import { findLoginsForHost } from "@core/matching/findItemsForHost"
import { editLogin } from "@core/vault/editLogin"
import type { Login } from "@core/vault/model"

import { hasUnexpectedCertificate, listTrustedBrowsers } from "../callers/apps"
import { refreshAppLinks } from "../callers/assetLinkCache"
import { isMatchingLogin, linkToRequester } from "../callers/matchLogins"
import { isInsecure, type Requester } from "../callers/Requester"
import type { FlowState, Step } from "../FlowState"
import type { ProviderSession } from "../ProviderSession"
import type { FillTarget } from "./fillTargets"
import { showTrustBrowser } from "./showTrustBrowser"

/** Fills `login` if it belongs to the requester, and otherwise asks. Every stored login passes here. */
export async function confirmFill(
  session: ProviderSession,
  { requester, fill }: Pick<FillTarget, "requester" | "fill">,
  login: Login,
  previous: FlowState
): Promise<Step> {
  const isMatch = await verifyMatch(session, requester, login)
  if (isMatch && !isInsecure(requester)) return fill(login)

  async function fillAndRemember(): Promise<Step> {
    await session.saveItem(login, (latest) =>
      editLogin(latest, linkToRequester(latest, requester) ?? {}, session.getTimestamp())
    )
    return fill(login)
  }

  const canRemember = !isMatch && linkToRequester(login, requester) !== null
  const knownApps = [
    ...login.appPackages,
    ...session.vault.assetLinks,
    ...listTrustedBrowsers(session.vault),
  ]
  const state: FlowState = {
    kind: "confirmFill",
    requester,
    login,
    isMatch,
    hasUnexpectedCertificate:
      "app" in requester && hasUnexpectedCertificate(requester.app, knownApps),
    fillOnce: () => fill(login),
    fillAndRemember: canRemember ? fillAndRemember : undefined,
    previous,
  }
  const trustState = showTrustBrowser(session, requester, (site) =>
    confirmFill(session, { requester: site, fill }, login, previous)
  )
  if (trustState) state.trustBrowser = () => ({ ...trustState, previous: state })
  return state
}

/** Asks the sites of `login` about an app that is not known to belong to them. */
async function verifyMatch(
  session: ProviderSession,
  requester: Requester,
  login: Login
): Promise<boolean> {
  if (isMatchingLogin(session.vault, requester, login)) return true

  if (requester.kind === "app") await refreshAppLinks(session, requester.app, login.websites)
  if (
    requester.kind === "webView" &&
    findLoginsForHost([login], requester.origin.host).length > 0
  ) {
    await refreshAppLinks(session, requester.app, [requester.origin.host])
  }
  return isMatchingLogin(session.vault, requester, login)
}
