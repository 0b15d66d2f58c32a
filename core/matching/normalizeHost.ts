import { IPv6 } from "ipaddr.js"
import { toASCII } from "tr46"

const MAX_HOST_LENGTH = 253
const NON_ASCII = /[\u0080-\uffff]/
const DOMAIN_NAME = /^[a-z0-9_-]{1,63}(\.[a-z0-9_-]{1,63})*$/
const IPV4_ADDRESS = /^((25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(\.(?!$)|$)){4}$/
const IPV6_LITERAL = /^\[([0-9a-f:.]+)\]$/i
// Browsers read a host with such a last label as an IPv4 address in another notation.
const NUMERIC_LAST_LABEL = /(^|\.)(\d+|0x[0-9a-f]*)$/

/** Returns `host` in lower-case ASCII (IDNA) without a trailing dot, or null when it is invalid. */
export function normalizeHost(host: string): string | null {
  if (host.length > MAX_HOST_LENGTH) return null
  if (host.startsWith("[")) return normalizeIpv6Literal(host)
  const asciiHost = NON_ASCII.test(host)
    ? toASCII(host, { checkBidi: true, checkJoiners: true })
    : host.toLowerCase()
  if (asciiHost === null) return null

  const normalizedHost = asciiHost.endsWith(".") ? asciiHost.slice(0, -1) : asciiHost
  if (DOMAIN_NAME.test(normalizedHost) && !NUMERIC_LAST_LABEL.test(normalizedHost)) {
    return normalizedHost
  }
  return IPV4_ADDRESS.test(normalizedHost) ? normalizedHost : null
}

export function isIpAddress(normalizedHost: string): boolean {
  return IPV4_ADDRESS.test(normalizedHost) || normalizedHost.startsWith("[")
}

/** Returns the shortest notation, which is the one that browsers report. */
function normalizeIpv6Literal(literal: string): string | null {
  const [, address = ""] = IPV6_LITERAL.exec(literal) ?? []
  return IPv6.isValid(address) ? `[${IPv6.parse(address).toRFC5952String()}]` : null
}
