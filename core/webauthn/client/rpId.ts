import { getRegistrableDomain, isHostWithinDomain } from "@core/matching/domains"
import { isIpAddress, normalizeHost } from "@core/matching/normalizeHost"
import type { WebOrigin } from "@core/matching/parseOrigin"

import { WebAuthnError } from "../WebAuthnError"

/**
 * Returns the well-formed rpId of a request, which defaults to the host of `origin`. `origin` is
 * null for an app. The caller must still prove that the requester may use the result: with
 * `isRpIdValidForOrigin`, the site's related origins or its Digital Asset Links.
 */
export function resolveRpId(requestedRpId: string | null, origin: WebOrigin | null): string {
  if (origin && (!origin.isSecure || isIpAddress(origin.host))) {
    throw new WebAuthnError(
      "SecurityError",
      `origin must be secure and have a domain name, received ${origin.origin}`
    )
  }

  const rpId = requestedRpId ?? origin?.host ?? ""
  // The signature covers the exact text of rpId, so another spelling cannot be normalised.
  if (normalizeHost(rpId) !== rpId || isIpAddress(rpId)) {
    throw new WebAuthnError(
      "SecurityError",
      `rpId must be a lower-case ASCII domain name, received "${rpId}"`
    )
  }
  if (rpId !== origin?.host && getRegistrableDomain(rpId) === null) {
    throw new WebAuthnError("SecurityError", `rpId must not be a public suffix, received ${rpId}`)
  }
  return rpId
}

/** Returns true when `rpId` is the host of a secure `origin` or a registrable suffix of it. */
export function isRpIdValidForOrigin(rpId: string, { host, isSecure }: WebOrigin): boolean {
  return isSecure && !isIpAddress(host) && isHostWithinDomain(host, rpId)
}
