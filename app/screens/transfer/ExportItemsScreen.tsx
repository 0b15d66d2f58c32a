export function ExportItemsScreen(): null {
  return null
}
