import { randomUUID } from "node:crypto"

import type { RelayClient, RelayResult } from "@app/services/relay/RelayClient"
import type {
  ApprovalRecord,
  ApproveRequest,
  LinkRequest,
  LinkResponse,
  SessionStatus,
} from "@core/crossDevice/relayApi"

import { type RequestFields, type SignedRequest, signRequestCode } from "./signRequestCode"

const REQUESTER_LABEL = "Chrome on Windows"
const EMPTY_RESULT = { kind: "ok", value: null } as const

export interface InMemorySession extends SignedRequest {
  state: SessionStatus["state"] | "expired"
  body: ApproveRequest | null
}

interface InMemoryAccount {
  identity: LinkResponse
  credentialId: string
  approvals: ApprovalRecord[]
}

/** The relay as the phone sees it. relayClient.test.ts holds it to the real one's behaviour. */
export class InMemoryRelay {
  /** The name of each call that has arrived. */
  readonly calls: (keyof RelayClient)[] = []
  readonly accountsByToken = new Map<string, InMemoryAccount>()
  /** Makes each call time out, before the relay has handled it or after. */
  fault: "requestLost" | "responseLost" | null = null
  /** Each response waits for this promise. */
  responseDelay: Promise<unknown> = Promise.resolve()
  private readonly sessions = new Map<string, InMemorySession>()

  readonly client: RelayClient = {
    getSession: (sessionId) => this.handleCall("getSession", () => this.getStatus(sessionId)),
    approveSession: (sessionId, body) =>
      this.handleCall("approveSession", () => this.completeSession(sessionId, "approved", body)),
    deliverLogin: (sessionId, body) =>
      this.handleCall("deliverLogin", () => this.completeSession(sessionId, "delivered", body)),
    denySession: (sessionId) =>
      this.handleCall("denySession", () => this.completeSession(sessionId, "denied", null)),
    linkAccount: (body) => this.handleCall("linkAccount", () => this.linkAccount(body)),
    unlinkAccount: (token) => this.handleCall("unlinkAccount", () => this.unlinkAccount(token)),
    listApprovals: (token) => this.handleCall("listApprovals", () => this.listApprovals(token)),
  }

  /** Starts a session as a requester would. The result reflects later changes of its state. */
  createSession(fields: RequestFields = {}) {
    const session: InMemorySession = { ...signRequestCode(fields), state: "pending", body: null }
    this.sessions.set(session.payload.sid, session)
    return session
  }

  private async handleCall<Value>(
    name: keyof RelayClient,
    handler: () => RelayResult<Value>
  ): Promise<RelayResult<Value>> {
    if (this.fault === "requestLost") return { kind: "timeout" }
    this.calls.push(name)
    const result = handler()
    await this.responseDelay
    return this.fault === "responseLost" ? { kind: "timeout" } : result
  }

  private getStatus(sessionId: string): RelayResult<SessionStatus> {
    const state = this.sessions.get(sessionId)?.state ?? "expired"
    if (state === "expired") return { kind: "expired" }
    return { kind: "ok", value: { state, requesterLabel: REQUESTER_LABEL } }
  }

  private completeSession(
    sessionId: string,
    state: SessionStatus["state"],
    body: ApproveRequest | null
  ): RelayResult {
    const session = this.sessions.get(sessionId)
    if (!session || session.state === "expired") return { kind: "expired" }
    const acceptedState = session.header.typ === "send+jwt" ? "delivered" : "approved"
    if (state !== "denied" && state !== acceptedState) return { kind: "invalidRequest" }
    if (session.state !== "pending") {
      const isRepeat = session.state === state && session.body?.jwe === body?.jwe
      return isRepeat ? EMPTY_RESULT : { kind: "alreadyUsed" }
    }

    const needsAccount = state === "approved" && session.header.authMethod === "linkedAccount"
    const result = needsAccount ? this.recordApproval(session, body) : EMPTY_RESULT
    if (result.kind === "ok") Object.assign(session, { state, body })
    return result
  }

  private recordApproval(
    { payload }: InMemorySession,
    { linkedAccount }: ApproveRequest
  ): RelayResult {
    const account = this.findAccount(
      ({ credentialId }) => credentialId === linkedAccount.assertion.id
    )
    if (!account) return { kind: "unauthorized" }
    if (payload.acct && payload.acct !== account.identity.handle) return { kind: "accountMismatch" }

    account.approvals.unshift({
      id: randomUUID(),
      origin: payload.origin,
      method: "qrCode",
      requesterLabel: REQUESTER_LABEL,
      deviceLabel: linkedAccount.deviceLabel,
      approvedAt: new Date().toISOString(),
    })
    return EMPTY_RESULT
  }

  private linkAccount({
    handle,
    accessToken,
    credentialId,
  }: LinkRequest): RelayResult<LinkResponse> {
    const account = this.accountsByToken.get(accessToken) ?? createAccount(handle, credentialId)
    const handleOwner = this.findAccount(({ identity }) => identity.handle === handle)
    if (handleOwner && handleOwner !== account) return { kind: "handleTaken" }

    account.identity = { ...account.identity, handle }
    this.accountsByToken.set(accessToken, account)
    return { kind: "ok", value: account.identity }
  }

  private unlinkAccount(accessToken: string) {
    this.accountsByToken.delete(accessToken)
    return EMPTY_RESULT
  }

  private listApprovals(accessToken: string): RelayResult<{ approvals: ApprovalRecord[] }> {
    const account = this.accountsByToken.get(accessToken)
    if (!account) return { kind: "unauthorized" }
    return { kind: "ok", value: { approvals: [...account.approvals] } }
  }

  private findAccount(predicate: (account: InMemoryAccount) => boolean) {
    return [...this.accountsByToken.values()].find(predicate)
  }
}

function createAccount(handle: string, credentialId: string): InMemoryAccount {
  const linkedAt = new Date().toISOString()
  const identity = { accountId: randomUUID(), handle, rpId: "relay.example", linkedAt }
  return { identity, credentialId, approvals: [] }
}
