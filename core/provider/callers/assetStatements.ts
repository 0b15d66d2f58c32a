// The Digital Asset Links statement list, which both a site and an app's manifest publish.

import { hexToBytes } from "@noble/ciphers/utils.js"
import * as z from "zod"

import { encodeBase64Url } from "@core/crypto/bytes"
import { parseOrigin } from "@core/matching/parseOrigin"
import { parseJson } from "@core/parseJson"

import type { CallingApp } from "../CredentialRequest"
import type { FetchWellKnownFile } from "../ProviderServices"
import { isSameApp } from "./apps"
import { fetchJson } from "./fetchJson"

const MAX_INCLUDE_COUNT = 5

const fingerprintSchema = z
  .string()
  .regex(/^[0-9a-f]{2}(:[0-9a-f]{2}){31}$/i)
  .transform((fingerprint) => encodeBase64Url(hexToBytes(fingerprint.replace(/:/g, ""))))

const includeSchema = z.object({ include: z.string() })
const siteStatementSchema = z.object({ target: z.object({ site: z.string() }) })
const appStatementSchema = z.object({
  relation: z.array(z.string()),
  target: z.object({
    namespace: z.literal("android_app"),
    package_name: z.string(),
    sha256_cert_fingerprints: z.array(z.unknown()),
  }),
})

/** Returns the hosts that the app's manifest claims. Only a site's own file can confirm one. */
export function listClaimedDomains({ assetStatements }: CallingApp): string[] {
  const statements = parseJson(assetStatements ?? "")
  const urls = [
    ...parseEntries(includeSchema, statements).map(({ include }) => include),
    ...parseEntries(siteStatementSchema, statements).map(({ target }) => target.site),
  ]
  return urls.flatMap((url) => parseOrigin(url)?.host ?? [])
}

/** Returns the relations that `domain` grants to `app`, or null when the site is unreachable. */
export async function fetchAppRelations(
  fetchFile: FetchWellKnownFile,
  domain: string,
  app: CallingApp
): Promise<string[] | null> {
  const rootFile = await fetchJson(fetchFile, `https://${domain}/.well-known/assetlinks.json`)
  const includedFiles = await Promise.all(
    parseEntries(includeSchema, rootFile?.content)
      .slice(0, MAX_INCLUDE_COUNT)
      .map(({ include }) => fetchJson(fetchFile, include))
  )

  const files = [rootFile, ...includedFiles]
  const relations = files
    .flatMap((file) => parseEntries(appStatementSchema, file?.content))
    .filter(({ target }) =>
      parseEntries(fingerprintSchema, target.sha256_cert_fingerprints).some((certificateHash) =>
        isSameApp(app, { packageName: target.package_name, certificateHash })
      )
    )
    .flatMap(({ relation }) => relation)
  return relations.length === 0 && files.includes(null) ? null : [...new Set(relations)]
}

/** Skips the entries that do not fit `schema`, because one list mixes several kinds. */
function parseEntries<Entry>(schema: z.ZodType<Entry>, list: unknown): Entry[] {
  return Array.isArray(list) ? list.flatMap((entry) => schema.safeParse(entry).data ?? []) : []
}
