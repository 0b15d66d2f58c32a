import { parseOrigin, type WebOrigin } from "@core/matching/parseOrigin"
import type { Vault } from "@core/vault/model"

import type { Caller, CallingApp } from "../CredentialRequest"
import { isTrustedBrowser } from "./apps"

/** Who would receive a credential. */
export type Requester =
  /** A page that `browser` vouches for, or iOS when that is null. iOS can name several hosts. */
  | { kind: "site"; origin: WebOrigin; hosts: string[]; browser: CallingApp | null }
  /** The native fields of an Android app. */
  | { kind: "app"; app: CallingApp }
  /** A WebView or an unlisted browser. `origin` is only what `app` claims. */
  | { kind: "webView"; app: CallingApp; origin: WebOrigin }
  /** No site was named, so nothing matches and nothing can be remembered. */
  | { kind: "unknown" }

export function identifyRequester(vault: Vault, caller: Caller): Requester {
  if (caller.platform === "ios") return identifyIosRequester(caller.serviceIdentifiers)

  const { app } = caller
  const origin = parseOrigin(caller.origin ?? "")
  if (isTrustedBrowser(vault, app)) {
    return origin
      ? { kind: "site", origin, hosts: [origin.host], browser: app }
      : { kind: "unknown" }
  }
  // Hybrid frameworks serve an app's own screens from localhost.
  if (typeof caller.origin !== "string" || origin?.host === "localhost") return { kind: "app", app }
  return origin ? { kind: "webView", app, origin } : { kind: "unknown" }
}

/** Returns true for a plain `http` page, which anyone on the network can read or imitate. */
export function isInsecure(requester: Requester): boolean {
  return "origin" in requester && !requester.origin.isSecure
}

function identifyIosRequester(serviceIdentifiers: string[]): Requester {
  const origins = serviceIdentifiers.flatMap(
    (identifier) =>
      parseOrigin(identifier.includes("://") ? identifier : `https://${identifier}`) ?? []
  )
  const [origin] = origins
  if (!origin) return { kind: "unknown" }
  return { kind: "site", origin, hosts: origins.map(({ host }) => host), browser: null }
}
