import Bowser from "bowser"

import { MAX_USER_AGENT_LENGTH } from "@core/crossDevice/relayApi"

const KNOWN_BROWSER_NAMES = new Set(Object.values(Bowser.BROWSER_MAP))

/**
 * Returns a label such as "Chrome on Windows". Bowser names an unknown browser with text from
 * `userAgent`; that is dropped, so that a requester cannot put its own words on the phone's screen.
 */
export function getRequesterLabel(userAgent: string | undefined): string | null {
  if (!userAgent) return null
  const parser = Bowser.getParser(userAgent.slice(0, MAX_USER_AGENT_LENGTH), true)
  const browserName = parser.getBrowserName()
  if (!KNOWN_BROWSER_NAMES.has(browserName)) return null
  const osName = parser.getOSName()
  return osName ? `${browserName} on ${osName}` : browserName
}
