import * as z from "zod"

import type { Database } from "../database/schema"
import { secureOriginSchema } from "../origins"
import { parseOperatorInput } from "../parseOperatorInput"
import { computeHash, generateToken } from "../tokens"

const siteRegistrationSchema = z.object({ origin: secureOriginSchema, returnUrl: z.url() })
export type SiteRegistration = z.infer<typeof siteRegistrationSchema>

/** Returns the site's new API key. Registering an origin again revokes its previous key. */
export async function registerSite(database: Database, site: SiteRegistration): Promise<string> {
  const { origin, returnUrl } = parseOperatorInput(siteRegistrationSchema, site)
  if (new URL(returnUrl).origin !== origin) {
    throw new Error(`returnUrl: must have the origin ${origin}, received ${returnUrl}`)
  }

  const apiKey = generateToken()
  const values = { origin, returnUrl, apiKeyHash: computeHash(apiKey) }
  await database
    .insertInto("sites")
    .values(values)
    .onConflict((conflict) => conflict.column("origin").doUpdateSet(values))
    .execute()
  return apiKey
}

export async function removeSite(database: Database, origin: string): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom("sites")
    .where("origin", "=", origin)
    .executeTakeFirst()
  if (numDeletedRows === 0n) throw new Error(`origin: ${origin} is not registered`)
}
