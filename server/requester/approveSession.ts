// A site's side of "Sign in with Fernkey".

import {
  approvalCredentialSchema,
  type Assertion,
  type AuthMethod,
} from "@core/crossDevice/protocol"
import { MAX_USER_AGENT_LENGTH, type SessionResult } from "@core/crossDevice/relayApi"

import { computeApprovalChallenge } from "./computeApprovalChallenge"
import { createSession, type RequesterSession } from "./createSession"
import { decryptResponse } from "./decryptResponse"
import { RequesterError } from "./RequesterError"
import { waitForResult, type WaitOptions } from "./waitForResult"

export interface ApproveSessionOptions {
  relayUrl: string
  apiKey: string
  /** The origin that `apiKey` is registered for. */
  origin: string
  authMethod: AuthMethod
  acct?: string
  userAgent?: string
}

export interface ApproveSession extends RequesterSession {
  authMethod: AuthMethod
}

/** The site must still verify a password or an assertion. The relay verified a linked account. */
export type SignInCredential =
  | { type: "password"; username: string; password: string }
  | { type: "passkey"; assertion: Assertion; expectedChallenge: string }
  | { type: "linkedAccount"; accountId: string; handle: string }

export type ApproveOutcome =
  { state: "approved"; credential: SignInCredential } | { state: "denied" } | { state: "expired" }

export async function createApproveSession(
  options: ApproveSessionOptions
): Promise<ApproveSession> {
  const { relayUrl, apiKey, origin, authMethod, acct } = options
  const userAgent = options.userAgent?.slice(0, MAX_USER_AGENT_LENGTH)
  const session = await createSession(
    { relayUrl, apiKey },
    { kind: "approve", origin, authMethod, acct, userAgent }
  )
  return { ...session, authMethod }
}

export async function waitForApproval(
  session: ApproveSession,
  options: WaitOptions = {}
): Promise<ApproveOutcome> {
  const result = await waitForResult(session, options)
  if (result === null) return { state: "expired" }
  if (result.state === "denied") return { state: "denied" }
  const credential =
    session.authMethod === "linkedAccount"
      ? await readLinkedAccount(session, result)
      : await readSiteCredential(session, result)
  return { state: "approved", credential }
}

async function readSiteCredential(
  session: ApproveSession,
  { jwe }: SessionResult
): Promise<SignInCredential> {
  const credential = await decryptResponse(session, jwe, approvalCredentialSchema)
  switch (credential.type) {
    case "password":
      return credential
    case "passkey":
      return { ...credential, expectedChallenge: await computeApprovalChallenge(session.jws) }
    case "linkedAccount":
      // Anyone who sees the QR code can encrypt to `pk`, so this claim alone proves nothing.
      throw new RequesterError("invalidResponse", "type must be password or passkey")
  }
}

async function readLinkedAccount(
  session: ApproveSession,
  { jwe, account }: SessionResult
): Promise<SignInCredential> {
  if (account === null) throw new RequesterError("invalidResponse", "account must not be null")
  if (jwe !== null) {
    const credential = await decryptResponse(session, jwe, approvalCredentialSchema)
    if (credential.type !== "linkedAccount" || credential.accountId !== account.accountId) {
      throw new RequesterError("invalidResponse", "accountId differs between jwe and account")
    }
  }
  return { type: "linkedAccount", ...account }
}
