import type { AppPackage, Vault } from "@core/vault/model"

import type { CallingApp } from "../CredentialRequest"
// Package names and release certificate hashes from Google's list of privileged apps, as of
// 2026-12-21: https://www.gstatic.com/gpm-passkeys-privileged-apps/apps.json
import privilegedBrowsers from "./privilegedBrowsers.json"

const LOGIN_RELATION = "delegate_permission/common.get_login_creds"
const URL_RELATION = "delegate_permission/common.handle_all_urls"
const MAX_NAME_LENGTH = 40
const WHITESPACE_AND_BIDI_CONTROLS = /[\s\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g

/** Returns the app's label as one short line, so that it cannot rewrite the text around it. */
export function getAppName({ label, packageName }: CallingApp): string {
  const name = (label ?? "").replace(WHITESPACE_AND_BIDI_CONTROLS, " ").trim()
  return Array.from(name).slice(0, MAX_NAME_LENGTH).join("") || packageName
}

/** Any app can take a package name, so the certificate must match too. */
export function isSameApp(app: CallingApp, { packageName, certificateHash }: AppPackage): boolean {
  return (
    packageName === app.packageName &&
    certificateHash !== null &&
    app.certificateHashes.includes(certificateHash)
  )
}

/** Returns true when `app` has the package name of one of `knownApps`, but not its certificate. */
export function hasUnexpectedCertificate(app: CallingApp, knownApps: AppPackage[]): boolean {
  const sameNameApps = knownApps.filter(
    ({ packageName, certificateHash }) =>
      packageName === app.packageName && certificateHash !== null
  )
  return sameNameApps.length > 0 && !sameNameApps.some((knownApp) => isSameApp(app, knownApp))
}

/** Returns null when the certificate is unreadable, because nothing can be bound to such an app. */
export function getAppIdentity({
  packageName,
  certificateHashes: [certificateHash],
}: CallingApp): { packageName: string; certificateHash: string } | null {
  return certificateHash === undefined ? null : { packageName, certificateHash }
}

export function listTrustedBrowsers(vault: Vault): AppPackage[] {
  const bundledBrowsers = Object.entries(privilegedBrowsers).flatMap(([packageName, hashes]) =>
    hashes.map((certificateHash) => ({ packageName, certificateHash }))
  )
  return [...bundledBrowsers, ...vault.trustedBrowsers]
}

export function isTrustedBrowser(vault: Vault, app: CallingApp): boolean {
  return listTrustedBrowsers(vault).some((browser) => isSameApp(app, browser))
}

/** `relations` are those that a site's Digital Asset Links grant to an app. */
export function sharesLogins(relations: readonly string[]): boolean {
  return relations.includes(LOGIN_RELATION)
}

/** Some large sites publish only the URL relation for apps that use their passkeys. */
export function sharesPasskeys(relations: readonly string[]): boolean {
  return sharesLogins(relations) || relations.includes(URL_RELATION)
}
