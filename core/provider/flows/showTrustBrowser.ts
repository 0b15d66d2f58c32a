import { getAppIdentity, hasUnexpectedCertificate, listTrustedBrowsers } from "../callers/apps"
import { identifyRequester, type Requester } from "../callers/Requester"
import type { StateOf, Transition } from "../FlowState"
import type { ProviderSession } from "../ProviderSession"

/**
 * Asks whether to believe the web origins of an unlisted browser, bound to its certificate.
 * Returns null when `requester` claims no origin or has no readable certificate.
 */
export function showTrustBrowser(
  session: ProviderSession,
  requester: Requester,
  onTrust: Transition<[site: Requester]>
): StateOf<"trustBrowser"> | null {
  if (requester.kind !== "webView") return null
  const { app, origin } = requester
  const identity = getAppIdentity(app)
  if (!identity) return null

  return {
    kind: "trustBrowser",
    app,
    origin,
    hasUnexpectedCertificate: hasUnexpectedCertificate(app, listTrustedBrowsers(session.vault)),
    async trust() {
      await session.saveChange((vault) => ({
        ...vault,
        trustedBrowsers: [...vault.trustedBrowsers, identity],
      }))
      return onTrust(
        identifyRequester(session.vault, { platform: "android", app, origin: origin.origin })
      )
    },
  }
}
