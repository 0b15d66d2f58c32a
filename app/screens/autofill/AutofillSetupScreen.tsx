export function AutofillSetupScreen(): null {
  return null
}
