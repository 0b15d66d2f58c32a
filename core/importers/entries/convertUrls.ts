import { parseWebsite } from "@core/matching/parseWebsite"
import type { AppPackage } from "@core/vault/model"

import { FIELD_NAMES } from "./customFields"
import type { ImportEntry } from "./ImportEntry"
import type { Remainder } from "./Remainder"

// The hash in Chrome's `android://hash@package/` is SHA-512, while callers are verified by SHA-256.
const ANDROID_URL = /^android(?:app)?:\/\/(?:[^@]*@)?([^/]*)/i
const PACKAGE_NAME = /^[a-z][\w.]{0,254}$/i
const SHA256_HASH = /^[\w-]{43}$/
const EMPTY_URL = /^(https?:\/\/)?$/i
const PORT_OR_USER_INFO = /^(?:https?:\/\/)?[^/?#]*(?:@|:\d{1,5}(?:[/?#]|$))/i

export function convertUrls(
  entry: ImportEntry,
  remainder: Remainder
): { websites: string[]; appPackages: AppPackage[] } {
  const websites = new Set<string>()
  const apps = [...(entry.appPackages ?? [])]
  const excludedUrls = new Set(entry.excludedUrls)
  for (const text of entry.urls ?? []) {
    if (excludedUrls.has(text)) continue
    const url = text.trim()
    const website = parseWebsite(url)
    if (website !== null) {
      websites.add(website)
      // The host alone does not lead back to such a site.
      if (PORT_OR_USER_INFO.test(url)) remainder.keepInNotes(FIELD_NAMES.website, url)
      continue
    }

    const packageName = ANDROID_URL.exec(url)?.[1]
    if (packageName !== undefined) apps.push({ packageName, certificateHash: null })
    else if (!EMPTY_URL.test(url)) remainder.keepInNotes(FIELD_NAMES.website, url, "websiteInNotes")
  }
  return { websites: [...websites], appPackages: validateApps(apps, remainder) }
}

function validateApps(apps: AppPackage[], remainder: Remainder): AppPackage[] {
  const validApps: AppPackage[] = []
  const packageNames = new Set<string>()
  for (const { packageName, certificateHash: hash } of apps) {
    const certificateHash = SHA256_HASH.test(hash ?? "") ? hash : null
    if (!PACKAGE_NAME.test(packageName)) {
      remainder.keepInNotes(FIELD_NAMES.app, packageName, "websiteInNotes")
    } else if (certificateHash !== null || !packageNames.has(packageName)) {
      validApps.push({ packageName, certificateHash })
      packageNames.add(packageName)
    }
  }
  return validApps
}
