export function LinkedAccountScreen(): null {
  return null
}
