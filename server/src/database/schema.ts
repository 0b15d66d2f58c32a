// The tables as Kysely sees them. `CamelCasePlugin` maps these names to snake case.

import type { Generated, Kysely, Selectable } from "kysely"

import type { AuthMethod } from "@core/crossDevice/protocol"
import type { ApprovalRecord, SessionStatus } from "@core/crossDevice/relayApi"

interface SiteTable {
  origin: string
  returnUrl: string
  apiKeyHash: string
}

interface AccountTable {
  id: string
  handle: string
  accessTokenHash: string
  credentialId: string
  publicKey: string
  linkedAt: Generated<Date>
}

interface ApprovalTable {
  id: string
  accountId: string
  origin: string
  method: ApprovalRecord["method"]
  requesterLabel: string | null
  deviceLabel: string | null
  approvedAt: Generated<Date>
}

interface SessionTable {
  id: string
  state: Generated<SessionStatus["state"]>
  expiresAt: Date
  requesterTokenHash: string
  requesterLabel: string | null

  // Both are null for a `send` session, whose origin is signed but not stored.
  siteOrigin: string | null
  authMethod: AuthMethod | null

  // Set only when `authMethod` is `linkedAccount`.
  requestedHandle: string | null
  qrCodeChallenge: string | null
  signInPageChallenge: string | null

  /** Identifies the request that ended the session, so that its retry succeeds. */
  responseHash: string | null
  jwe: string | null
  accountId: string | null
  /** Set by the sign-in page. Reading the result then takes that code, once. */
  codeHash: string | null
  isCodeRedeemed: Generated<boolean>
}

export interface Tables {
  sites: SiteTable
  accounts: AccountTable
  approvals: ApprovalTable
  sessions: SessionTable
}

export type Database = Kysely<Tables>
export type AccountRow = Selectable<AccountTable>
export type SessionRow = Selectable<SessionTable>
