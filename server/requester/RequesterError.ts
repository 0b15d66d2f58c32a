import type { RelayErrorCode } from "@core/crossDevice/relayApi"

/** The relay's own code, or a failure that the requester detected. */
export type RequesterErrorCode = RelayErrorCode | "unreachable" | "invalidResponse"

export class RequesterError extends Error {
  override readonly name = "RequesterError"

  constructor(
    readonly code: RequesterErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options)
  }
}
