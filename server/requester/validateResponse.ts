import { RequesterError } from "./RequesterError"

/** Runs `validate`, and reports any error that it throws as `invalidResponse`. */
export async function validateResponse<Result>(
  description: string,
  validate: () => Result | Promise<Result>
): Promise<Result> {
  try {
    return await validate()
  } catch (cause) {
    throw new RequesterError("invalidResponse", `${description} is invalid`, { cause })
  }
}

/** Throws unless each field of `expected` has the same value in `actual`. */
export function assertFieldsEqual(
  actual: Record<string, unknown>,
  expected: Record<string, string | undefined>
): void {
  for (const [name, expectedValue] of Object.entries(expected)) {
    if (actual[name] !== expectedValue) {
      throw new Error(`${name} must be ${expectedValue}, received ${String(actual[name])}`)
    }
  }
}
