import { isIpAddress, normalizeHost } from "./normalizeHost"

export interface WebOrigin {
  /** Serialised as browsers do: `scheme://host`, with the port unless it is the default. */
  origin: string
  host: string
  /** False for plain `http` other than loopback, which needs the user's confirmation. */
  isSecure: boolean
}

// As in browsers, a backslash ends the authority and the last "@" ends the user information.
const SCHEME_AND_AUTHORITY = /^(https?):\/\/([^/\\?#]*)/i
const HOST_AND_PORT = /^(\[[^\]]*\]|[^:]*)(?::(\d{0,5}))?$/
const MAX_PORT = 65_535

/** Returns the origin of an `http` or `https` URL, or null for any other text. */
export function parseOrigin(url: string): WebOrigin | null {
  const [, schemeText = "", authority = ""] = SCHEME_AND_AUTHORITY.exec(url) ?? []
  const hostAndPort = authority.slice(authority.lastIndexOf("@") + 1)
  const [, hostText = "", portText = ""] = HOST_AND_PORT.exec(hostAndPort) ?? []
  const host = normalizeHost(hostText)
  if (host === null || Number(portText) > MAX_PORT) return null

  const scheme = schemeText.toLowerCase()
  const defaultPort = scheme === "https" ? 443 : 80
  const port = portText === "" ? defaultPort : Number(portText)
  return {
    origin: port === defaultPort ? `${scheme}://${host}` : `${scheme}://${host}:${port}`,
    host,
    isSecure: scheme === "https" || isLoopbackHost(host),
  }
}

function isLoopbackHost(host: string): boolean {
  if (isIpAddress(host)) return host === "[::1]" || host.startsWith("127.")
  return host === "localhost" || host.endsWith(".localhost")
}
