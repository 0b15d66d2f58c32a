import { useState } from "react"
import { useMutation, useQuery } from "@tanstack/react-query"

import { useRelay } from "@app/components/relay/RelayProvider"
import type { RelayClient, RelayFailure, RelayResult } from "@app/services/relay/RelayClient"
import { getRelayFailure, unwrapResult } from "@app/services/relay/RelayError"
import type { SessionResponse } from "@core/crossDevice/buildResponse"
import type { Account } from "@core/crossDevice/matchAccounts"
import type { SessionStatus } from "@core/crossDevice/relayApi"

const POLL_INTERVAL_MS = 5000

interface Decision {
  response: SessionResponse
  /** Null for a denial. */
  account: Account | null
}

type SessionPhase =
  | { kind: "checking" }
  | { kind: "pending"; requesterLabel: string | null }
  | { kind: "sending" }
  | { kind: "sent"; decision: Decision }
  | { kind: "failed"; failure: RelayFailure; retry?: () => void }

interface RelaySessionOptions {
  sessionId: string
  /** Polling notices that another phone has answered while the user decides. */
  isPollingEnabled: boolean
  /** Not called after the screen has closed or the vault has locked. */
  onSent: (decision: Decision) => void
}

interface RelaySession {
  phase: SessionPhase
  sendDecision: (decision: Decision) => void
  markExpired: () => void
}

/** Follows one session on the relay, and sends the user's decision to it. */
export function useRelaySession(options: RelaySessionOptions): RelaySession {
  const { sessionId, isPollingEnabled, onSent } = options
  const { client } = useRelay()
  const [isExpired, setIsExpired] = useState(false)

  const mutation = useMutation({
    mutationFn: ({ response }: Decision) =>
      postResponse(client, sessionId, response).then(unwrapResult),
  })
  const query = useQuery({
    queryKey: ["session", sessionId],
    queryFn: () => fetchStatus(client, sessionId),
    enabled: mutation.isIdle && !isExpired,
    refetchInterval: ({ state: { data } }) =>
      isPollingEnabled && data?.state === "pending" ? POLL_INTERVAL_MS : false,
  })

  function sendDecision(decision: Decision): void {
    mutation.mutate(decision, { onSuccess: () => onSent(decision) })
  }

  function getPhase(): SessionPhase {
    if (mutation.isPending) return { kind: "sending" }
    if (mutation.isSuccess) return { kind: "sent", decision: mutation.variables }
    if (mutation.isError) {
      return toFailedPhase(mutation.error, () => sendDecision(mutation.variables))
    }

    // A failed poll keeps the last status, so it does not interrupt the user.
    const { data: status, error, refetch } = query
    if (!status) return error ? toFailedPhase(error, () => void refetch()) : { kind: "checking" }
    if (isExpired || status.state === "expired") return { kind: "failed", failure: "expired" }
    if (status.state !== "pending") return { kind: "failed", failure: "alreadyUsed" }
    return { kind: "pending", requesterLabel: status.requesterLabel }
  }

  return { phase: getPhase(), sendDecision, markExpired: () => setIsExpired(true) }
}

function toFailedPhase(error: Error, retry: () => void): SessionPhase {
  return { kind: "failed", failure: getRelayFailure(error), retry }
}

async function fetchStatus(
  client: RelayClient,
  sessionId: string
): Promise<SessionStatus | { state: "expired" }> {
  const result = await client.getSession(sessionId)
  return result.kind === "expired" ? { state: "expired" } : unwrapResult(result)
}

function postResponse(
  client: RelayClient,
  sessionId: string,
  response: SessionResponse
): Promise<RelayResult> {
  switch (response.action) {
    case "approve":
      return client.approveSession(sessionId, response.body)
    case "deliver":
      return client.deliverLogin(sessionId, response.body)
    case "deny":
      return client.denySession(sessionId)
  }
}
