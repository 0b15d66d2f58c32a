import { getRegistrableDomain } from "./domains"
import { parseOrigin } from "./parseOrigin"

const HAS_SCHEME = /^[a-z][a-z0-9+.-]*:\//i
// A website covers its subdomains anyway.
const WILDCARD_LABEL = /^(https?:\/\/)?\*?\./i
const EMAIL_ADDRESS = /^[^/\\?#]*@/

/**
 * Returns the host to store for a website that a user typed or imported, without a leading `www.`.
 * Returns null when `text` is not a web address.
 */
export function parseWebsite(text: string): string | null {
  const address = text.trim().replace(WILDCARD_LABEL, "$1")
  if (EMAIL_ADDRESS.test(address)) return null
  const host = parseOrigin(HAS_SCHEME.test(address) ? address : `https://${address}`)?.host
  if (host === undefined) return null

  // In www.gov.uk, the rest of the host is a public suffix and would match nothing.
  const hasWwwSubdomain = host.startsWith("www.") && getRegistrableDomain(host) !== host
  return hasWwwSubdomain ? host.slice("www.".length) : host
}
