// What the operating system can show while the vault is locked. It holds no secret, and it only
// suggests: each request checks the caller and the match again after the vault has opened.

import type { AppPackage, AssetLink } from "@core/vault/model"

interface Suggestion {
  itemId: string
  /** The account name, or a generic label when names are hidden. Never empty. */
  label: string
  /** The item's title. Empty when names are hidden. */
  title: string
}

interface LoginSuggestion extends Suggestion {
  /** Each matches the same host and its subdomains. */
  domains: string[]
  /** An entry without a `certificateHash` is suggested by name, and the sheet then asks. */
  apps: AppPackage[]
  hasPassword: boolean
  hasCode: boolean
}

interface PasskeySuggestion extends Suggestion {
  rpId: string
  credentialId: string
  userHandle: string
  /** iOS refuses a passkey without this flag, so it is not suggested there. */
  backupEligible: boolean
}

export interface Suggestions {
  logins: LoginSuggestion[]
  passkeys: PasskeySuggestion[]
}

export interface SuggestionIndex extends Suggestions {
  /** The Android apps whose web origins are believed: the bundled list and the user's own. */
  browsers: AppPackage[]
  /** Android apps that a site shares its logins with. `domain` is matched as a requesting host. */
  appLinks: Pick<AssetLink, "domain" | "packageName" | "certificateHash">[]
  /** Regular expression sources, by which Android decides whether a field gets suggestions. */
  fieldPattern: string
  newPasswordPattern: string
  oneTimeCodePattern: string
}
