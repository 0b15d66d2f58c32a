/** Splits `issuer:account`. A non-empty `issuer` has precedence, and can contain a colon. */
export function splitLabel(text: string, issuer: string): { issuer: string; label: string } {
  const separatorIndex = text.startsWith(`${issuer}:`) ? issuer.length : text.search(/:(?!\/\/)/)
  if (separatorIndex === -1) return { issuer, label: text }
  return { issuer: issuer || text.slice(0, separatorIndex), label: text.slice(separatorIndex + 1) }
}
