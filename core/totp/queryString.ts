const ESCAPE_SEQUENCES = /(?:%[0-9a-f]{2})+/gi

/** Decodes percent escapes once. A bare `%`, and escapes that are not UTF-8, stay as they are. */
export function decodePercentEscapes(text: string): string {
  return text.replace(ESCAPE_SEQUENCES, (escapes) => {
    try {
      return decodeURIComponent(escapes)
    } catch {
      return escapes
    }
  })
}

/** Returns the first value of each parameter, keyed by its lower-case name. */
export function parseQueryString(query: string): Map<string, string> {
  const parameters = new Map<string, string>()
  // A URI from an HTML template can have escaped ampersands, or line breaks after them.
  for (const pair of query.split(/&(?:amp;)*\s*/)) {
    const [name = "", ...valueParts] = pair.split("=")
    const value = decodePercentEscapes(valueParts.join("=").replace(/\+/g, " "))
    if (!parameters.has(name.toLowerCase())) parameters.set(name.toLowerCase(), value)
  }
  return parameters
}
