import { findLoginsForHost } from "@core/matching/findItemsForHost"
import { parseWebsite } from "@core/matching/parseWebsite"
import type { Login, Vault, VaultItem } from "@core/vault/model"

import type { CallingApp } from "../CredentialRequest"
import { getAppIdentity, isSameApp } from "./apps"
import { listLinkedDomains } from "./assetLinkCache"
import type { Requester } from "./Requester"

type LoginLinks = Pick<Login, "websites" | "appPackages">

/** Returns the logins that belong to `requester`. It reads cached Asset Links and fetches none. */
export function findMatchingLogins(vault: Vault, requester: Requester): Login[] {
  const { items } = vault
  switch (requester.kind) {
    case "site":
      return [...new Set(requester.hosts.flatMap((host) => findLoginsForHost(items, host)))]
    case "app": {
      const siteLogins = listLinkedDomains(vault, requester.app).flatMap((domain) =>
        findLoginsForHost(items, domain)
      )
      return [...new Set([...findLoginsForApp(items, requester.app), ...siteLogins])]
    }
    case "webView": {
      // Both the page and the app around it can read what is filled, so both must match.
      const { app, origin } = requester
      const siteLogins = findLoginsForHost(items, origin.host)
      const isLinked = listLinkedDomains(vault, app).includes(origin.host)
      return isLinked ? siteLogins : findLoginsForApp(siteLogins, app)
    }
    case "unknown":
      return []
  }
}

export function isMatchingLogin(vault: Vault, requester: Requester, login: Login): boolean {
  return findMatchingLogins({ ...vault, items: [login] }, requester).length > 0
}

/** Returns the links of `login` with those added that make it match, or null when none can. */
export function linkToRequester(login: Login, requester: Requester): LoginLinks | null {
  if (requester.kind === "unknown") return null

  let { websites, appPackages } = login
  if ("origin" in requester && findLoginsForHost([login], requester.origin.host).length === 0) {
    websites = [...websites, parseWebsite(requester.origin.origin) ?? requester.origin.host]
  }
  if ("app" in requester && findLoginsForApp([login], requester.app).length === 0) {
    const identity = getAppIdentity(requester.app)
    if (!identity) return null
    // An imported entry has no certificate, and the verified one supersedes it.
    const otherApps = appPackages.filter(
      (app) => app.packageName !== identity.packageName || app.certificateHash !== null
    )
    appPackages = [...otherApps, identity]
  }
  return { websites, appPackages }
}

function findLoginsForApp(items: readonly VaultItem[], app: CallingApp): Login[] {
  return items.filter(
    (item): item is Login =>
      item.type === "login" && item.appPackages.some((savedApp) => isSameApp(app, savedApp))
  )
}
