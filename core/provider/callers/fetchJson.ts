import { getRegistrableDomain } from "@core/matching/domains"
import { parseOrigin } from "@core/matching/parseOrigin"
import { parseJson } from "@core/parseJson"

import type { FetchWellKnownFile } from "../ProviderServices"

const TEMPORARY_CLIENT_ERRORS = [408, 429]

/**
 * Returns null when the server gave no definite answer. Otherwise `content` is the parsed file, or
 * undefined for a missing, redirected or malformed one and for a `url` outside the public web.
 */
export async function fetchJson(
  fetchFile: FetchWellKnownFile,
  url: string
): Promise<{ content: unknown } | null> {
  const host = parseOrigin(url)?.host
  if (!host || !url.startsWith(`https://${host}/`) || getRegistrableDomain(host) === null) {
    return { content: undefined }
  }

  const response = await fetchFile(url).catch(() => null)
  if (!response || response.status >= 500 || TEMPORARY_CLIENT_ERRORS.includes(response.status)) {
    return null
  }
  return { content: response.status === 200 ? parseJson(response.body) : undefined }
}
