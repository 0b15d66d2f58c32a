import type {
  ApprovalList,
  ApproveRequest,
  DeliverRequest,
  LinkRequest,
  LinkResponse,
  SessionStatus,
} from "@core/crossDevice/relayApi"

/** The request may or may not have taken effect. Repeating it is safe. */
const TRANSIENT_FAILURES = ["offline", "rateLimited", "timeout", "unavailable"] as const

/** The relay has answered, and would give the same answer again. */
type Refusal =
  "accountMismatch" | "alreadyUsed" | "expired" | "handleTaken" | "invalidRequest" | "unauthorized"

export type RelayFailure = (typeof TRANSIENT_FAILURES)[number] | Refusal

export type RelayResult<Value = null> = { kind: "ok"; value: Value } | { kind: RelayFailure }

/** The phone's calls to the relay. They report a failure in their result and never reject. */
export interface RelayClient {
  getSession: (sessionId: string) => Promise<RelayResult<SessionStatus>>
  approveSession: (sessionId: string, body: ApproveRequest) => Promise<RelayResult>
  deliverLogin: (sessionId: string, body: DeliverRequest) => Promise<RelayResult>
  denySession: (sessionId: string) => Promise<RelayResult>
  linkAccount: (body: LinkRequest) => Promise<RelayResult<LinkResponse>>
  unlinkAccount: (accessToken: string) => Promise<RelayResult>
  listApprovals: (accessToken: string) => Promise<RelayResult<ApprovalList>>
}

export function isTransientFailure(failure: string): boolean {
  return TRANSIENT_FAILURES.some((transientFailure) => transientFailure === failure)
}
