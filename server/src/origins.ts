import * as z from "zod"

import { parseOrigin } from "@core/matching/parseOrigin"

/** An `https` origin, or an `http` one on loopback. A trailing slash is removed. */
export const secureOriginSchema = z
  .string("is required")
  .transform((text) => text.replace(/\/$/, ""))
  .refine(isSecureOrigin, "must be a lower-case https origin without a path")

/** Returns true when `text` is an `http` or `https` origin, serialised as browsers do. */
export function isWebOrigin(text: string): boolean {
  return parseOrigin(text)?.origin === text
}

function isSecureOrigin(text: string): boolean {
  return isWebOrigin(text) && parseOrigin(text)?.isSecure === true
}
