export function RestoreBackupScreen(): null {
  return null
}
