/** Decodes percent escapes once. Text with a malformed escape is returned unchanged. */
export function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text)
  } catch {
    return text
  }
}

/** Returns the first value of each parameter, keyed by its lower-case name. */
export function parseQueryString(query: string): Map<string, string> {
  const parameters = new Map<string, string>()
  // Some sites escape the URI for HTML before they encode it as a QR code.
  for (const pair of query.split(/&(?:amp;)?/)) {
    const [name = "", ...valueParts] = pair.split("=")
    const value = decodePercentEscapes(valueParts.join("=").replace(/\+/g, " "))
    if (!parameters.has(name.toLowerCase())) parameters.set(name.toLowerCase(), value)
  }
  return parameters
}
