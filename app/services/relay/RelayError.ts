import type { RelayFailure, RelayResult } from "./RelayClient"

export class RelayError extends Error {
  constructor(readonly failure: RelayFailure) {
    super(`Relay request failed: ${failure}`)
  }
}

/** Returns the value of `result`, or throws: react-query recognises only a rejection as a failure. */
export function unwrapResult<Value>(result: RelayResult<Value>): Value {
  if (result.kind !== "ok") throw new RelayError(result.kind)
  return result.value
}

export function getRelayFailure(error: Error): RelayFailure {
  return error instanceof RelayError ? error.failure : "unavailable"
}
