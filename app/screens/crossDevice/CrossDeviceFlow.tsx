import { type ReactElement, useState } from "react"

import { RelayProvider, useRelay } from "@app/components/relay/RelayProvider"
import { useServices } from "@app/services/ServicesContext"
import { verifyRequestCode } from "@core/crossDevice/verifyRequestCode"

import { FailureView } from "./FailureView"
import { SessionFlow } from "./SessionFlow"

interface CrossDeviceFlowProps {
  /** The scanned text, which starts with `fernkey:`. */
  code: string
  onScanAgain: () => void
}

/** Approve sign-in and Send to browser, from a scanned code to the outcome. */
export function CrossDeviceFlow(props: CrossDeviceFlowProps): ReactElement {
  return (
    <RelayProvider key={props.code}>
      <CodeVerification {...props} />
    </RelayProvider>
  )
}

/** The relay hears of a code only after it has passed the offline checks. */
function CodeVerification({ code, onScanAgain }: CrossDeviceFlowProps): ReactElement {
  const { crypto, clock } = useServices()
  const { publicKeys } = useRelay()
  const [result] = useState(() =>
    verifyRequestCode(crypto, { code, publicKeys, unixTime: clock.getTime() / 1000 })
  )

  if (result.kind !== "ok") return <FailureView failure={result.kind} onScanAgain={onScanAgain} />
  return <SessionFlow request={result.request} onScanAgain={onScanAgain} />
}
