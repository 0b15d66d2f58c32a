import type { ApprovalRecord } from "@core/crossDevice/relayApi"

import type { Database } from "../database/schema"
import { RelayError } from "../http/RelayError"
import { computeHash } from "../tokens"

const MAX_APPROVAL_COUNT = 50

export async function listApprovals(
  database: Database,
  accessToken: string
): Promise<ApprovalRecord[]> {
  const account = await database
    .selectFrom("accounts")
    .select("id")
    .where("accessTokenHash", "=", computeHash(accessToken))
    .executeTakeFirst()
  if (!account) throw new RelayError("unauthorized", "No linked account has this access token")

  const approvals = await database
    .selectFrom("approvals")
    .select(["id", "origin", "method", "requesterLabel", "deviceLabel", "approvedAt"])
    .where("accountId", "=", account.id)
    .orderBy("approvedAt", "desc")
    .limit(MAX_APPROVAL_COUNT)
    .execute()
  return approvals.map((row) => ({ ...row, approvedAt: row.approvedAt.toISOString() }))
}
