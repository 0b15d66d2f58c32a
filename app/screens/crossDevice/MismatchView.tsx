import { type ReactElement, useEffect } from "react"
import { useMutation } from "@tanstack/react-query"

import { useRelay } from "@app/components/relay/RelayProvider"
import { isTransientFailure } from "@app/services/relay/RelayClient"
import { getRelayFailure, unwrapResult } from "@app/services/relay/RelayError"
import type { CrossDeviceRequest } from "@core/crossDevice/verifyRequestCode"

import { FailureView } from "./FailureView"

const MAX_RETRY_COUNT = 3

/** Denies the session without asking. If the relay stays unreachable, the session expires. */
export function MismatchView({ request }: { request: CrossDeviceRequest }): ReactElement {
  const { client } = useRelay()
  const { mutate: denySession } = useMutation({
    mutationFn: () => client.denySession(request.sessionId).then(unwrapResult),
    retry: (retryCount, error) =>
      retryCount < MAX_RETRY_COUNT && isTransientFailure(getRelayFailure(error)),
  })
  useEffect(() => denySession(), [denySession])

  return <FailureView failure="accountMismatch" request={request} />
}
