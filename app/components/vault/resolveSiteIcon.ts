import type { Tone } from "@app/theme/tokens"
import siteIcons from "@assets/siteIcons.json"
import { getMatchingDomains } from "@core/matching/domains"

const MONOGRAM_TONES: Tone[] = ["primary", "info", "danger", "warning", "passkey"]

const iconsByDomain = new Map(
  siteIcons.flatMap((icon) => icon.domains.map((domain) => [domain, icon] as const))
)

export interface ResolvedSiteIcon {
  icon: (typeof siteIcons)[number] | undefined
  monogram: string
  tone: Tone
}

/** Only `host` selects a bundled icon, so a title cannot imitate a brand. */
export function resolveSiteIcon(host: string | undefined, name: string): ResolvedSiteIcon {
  const domains = host === undefined ? [] : getMatchingDomains(host)
  const icon = domains.map((domain) => iconsByDomain.get(domain)).find(Boolean)
  const [monogram = ""] = name.trim().toUpperCase()
  return { icon, monogram, tone: selectTone(host ?? name) }
}

function selectTone(text: string): Tone {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return MONOGRAM_TONES[checksum % MONOGRAM_TONES.length] ?? "primary"
}
