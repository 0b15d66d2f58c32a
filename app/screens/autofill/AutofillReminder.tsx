export function AutofillReminder(): null {
  return null
}
