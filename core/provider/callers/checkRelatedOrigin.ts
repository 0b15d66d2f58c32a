import * as z from "zod"

import { getRegistrableDomain } from "@core/matching/domains"
import { parseOrigin, type WebOrigin } from "@core/matching/parseOrigin"

import type { FetchWellKnownFile } from "../ProviderServices"
import { fetchJson } from "./fetchJson"

const MAX_LABEL_COUNT = 5

const fileSchema = z.object({ origins: z.array(z.string()) })

/** Validates a related origin (WebAuthn section 5.11.1). Returns null when `rpId` is unreachable. */
export async function checkRelatedOrigin(
  fetchFile: FetchWellKnownFile,
  rpId: string,
  callerOrigin: WebOrigin
): Promise<boolean | null> {
  const file = await fetchJson(fetchFile, `https://${rpId}/.well-known/webauthn`)
  if (!file) return null

  const labels = new Set<string>()
  for (const url of fileSchema.safeParse(file.content).data?.origins ?? []) {
    const origin = parseOrigin(url)
    const label = origin && getRegistrableDomain(origin.host)?.split(".")[0]
    if (!label || (labels.size >= MAX_LABEL_COUNT && !labels.has(label))) continue
    if (origin.origin === callerOrigin.origin) return true
    labels.add(label)
  }
  return false
}
