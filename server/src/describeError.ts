/** A failed connection to a host with several addresses is an `AggregateError` with no message. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return describeError(error.errors[0])
  return error instanceof Error ? error.message : String(error)
}
