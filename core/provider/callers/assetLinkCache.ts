import type { AssetLink, Vault } from "@core/vault/model"

import type { CallingApp } from "../CredentialRequest"
import type { ProviderSession } from "../ProviderSession"
import { getAppIdentity, isSameApp, sharesLogins } from "./apps"
import { fetchAppRelations } from "./assetStatements"

const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000
const MAX_DOMAIN_COUNT = 5

/** Returns the domains that are known to share their logins with `app`. */
export function listLinkedDomains(vault: Vault, app: CallingApp): string[] {
  return vault.assetLinks
    .filter((link) => isSameApp(app, link) && sharesLogins(link.relations))
    .map(({ domain }) => domain)
}

/**
 * Returns the relations that `domain` grants to `app`, and updates the cache. An expired entry
 * stays in use while the site is unreachable. Returns null when there is no answer at all.
 */
export async function loadAppRelations(
  session: ProviderSession,
  app: CallingApp,
  domain: string
): Promise<string[] | null> {
  const identity = getAppIdentity(app)
  if (!identity) return []

  const { clock, fetchWellKnownFile } = session.services
  const isRequestedLink = (link: AssetLink): boolean =>
    link.domain === domain && isSameApp(app, link)
  const cachedLink = session.vault.assetLinks.find(isRequestedLink)
  if (cachedLink && Math.abs(clock.getTime() - Date.parse(cachedLink.fetchedAt)) < MAX_AGE_MS) {
    return cachedLink.relations
  }

  const relations = await fetchAppRelations(fetchWellKnownFile, domain, app)
  if (relations === null) return cachedLink?.relations ?? null
  if (relations.length === 0 && !cachedLink) return relations

  await session.saveCache((vault) => {
    const assetLinks = vault.assetLinks.filter((link) => !isRequestedLink(link))
    if (relations.length > 0) {
      assetLinks.push({ domain, ...identity, relations, fetchedAt: session.getTimestamp() })
    }
    return { ...vault, assetLinks }
  })
  return relations
}

export async function refreshAppLinks(
  session: ProviderSession,
  app: CallingApp,
  domains: readonly string[]
): Promise<void> {
  const uniqueDomains = [...new Set(domains)].slice(0, MAX_DOMAIN_COUNT)
  await Promise.all(uniqueDomains.map((domain) => loadAppRelations(session, app, domain)))
}
