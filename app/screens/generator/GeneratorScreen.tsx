export function GeneratorScreen(): null {
  return null
}
