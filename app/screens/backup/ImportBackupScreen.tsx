export function ImportBackupScreen(): null {
  return null
}
