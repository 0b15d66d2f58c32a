export function CheckupScreen(): null {
  return null
}
