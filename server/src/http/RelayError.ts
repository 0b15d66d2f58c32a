import {
  ERROR_STATUS_CODES,
  errorResponseSchema,
  type RelayErrorCode,
} from "@core/crossDevice/relayApi"

/** An error whose code and message are sent to the client. */
export class RelayError extends Error {
  override readonly name = "RelayError"

  constructor(
    readonly code: RelayErrorCode,
    message: string
  ) {
    super(message)
  }
}

/** Returns a route's error responses by status: `codes`, and those that any route can send. */
export function getErrorSchemas(...codes: RelayErrorCode[]): object {
  const allCodes: RelayErrorCode[] = [...codes, "rateLimited", "unavailable"]
  return Object.fromEntries(
    allCodes.map((code) => [ERROR_STATUS_CODES[code], errorResponseSchema.describe(code)])
  )
}
