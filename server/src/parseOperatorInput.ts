import type * as z from "zod"

/** Throws an error with a line for each invalid field. It omits the values, which may be secret. */
export function parseOperatorInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`)
  throw new Error(lines.join("\n"))
}
