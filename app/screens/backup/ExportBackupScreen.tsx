export function ExportBackupScreen(): null {
  return null
}
