export function ImportItemsScreen(): null {
  return null
}
