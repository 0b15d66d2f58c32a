/** Returns the relay's origin. Only a development build may use a relay without TLS. */
export function parseRelayUrl(relayUrl: string | undefined, mode: string): string {
  const protocols = mode === "development" ? ["https:", "http:"] : ["https:"]
  const url = relayUrl && URL.canParse(relayUrl) ? new URL(relayUrl) : null
  if (!url || !protocols.includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `RELAY_URL must be an origin such as https://relay.example, received ${JSON.stringify(relayUrl)}`
    )
  }
  return url.origin
}
