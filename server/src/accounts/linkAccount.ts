import { DatabaseError } from "pg"

import type { LinkRequest } from "@core/crossDevice/relayApi"

import type { AccountRow, Database } from "../database/schema"
import { RelayError } from "../http/RelayError"
import { isP256PublicKey } from "../p256"
import { computeHash, generateRandomId } from "../tokens"

const UNIQUE_VIOLATION = "23505"

/** Creates an account, or returns the one that an earlier attempt with the same secrets created. */
export async function linkAccount(
  database: Database,
  { handle, accessToken, credentialId, publicKey }: LinkRequest
): Promise<AccountRow> {
  if (!isP256PublicKey(publicKey)) {
    throw new RelayError("invalidRequest", "publicKey must be a point on P-256")
  }

  const accessTokenHash = computeHash(accessToken)
  const account = await database
    .insertInto("accounts")
    .values({ id: generateRandomId(), handle, accessTokenHash, credentialId, publicKey })
    .onConflict((conflict) =>
      conflict
        .column("accessTokenHash")
        .doUpdateSet({ handle })
        .where("accounts.credentialId", "=", credentialId)
        .where("accounts.publicKey", "=", publicKey)
    )
    .returningAll()
    .executeTakeFirst()
    .catch(translateUniqueViolation)
  if (!account) throw new RelayError("invalidRequest", "accessToken belongs to another passkey")
  return account
}

function translateUniqueViolation(error: unknown): never {
  if (!(error instanceof DatabaseError) || error.code !== UNIQUE_VIOLATION) throw error
  throw error.constraint === "accounts_handle_unique"
    ? new RelayError("handleTaken", "handle belongs to another account")
    : new RelayError("invalidRequest", "credentialId belongs to another account")
}
