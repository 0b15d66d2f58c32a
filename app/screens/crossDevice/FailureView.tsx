import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { ValueRow } from "@app/components/base/ValueRow"
import { BackToVaultButton } from "@app/components/relay/BackToVaultButton"
import { describeFailure, type Failure } from "@app/components/relay/describeFailure"
import { t } from "@app/i18n/translate"
import type { CrossDeviceRequest } from "@core/crossDevice/verifyRequestCode"

import { OutcomeLayout } from "./OutcomeLayout"

interface FailureViewProps {
  failure: Failure
  /** Absent when the code failed the offline checks, so that unverified text is never shown. */
  request?: CrossDeviceRequest
  onRetry?: () => void
  onScanAgain?: () => void
}

export function FailureView({
  failure,
  request,
  onRetry,
  onScanAgain,
}: FailureViewProps): ReactElement {
  const { isTransient, ...description } = describeFailure(failure)
  return (
    <OutcomeLayout
      {...description}
      actions={
        <>
          {isTransient && onRetry && <Button label={t("common.tryAgain")} onPress={onRetry} />}
          {!isTransient && onScanAgain && (
            <Button label={t("crossDevice.scanAgain")} onPress={onScanAgain} />
          )}
          <BackToVaultButton />
        </>
      }
    >
      {request && (
        <Card>
          <ValueRow label={t("crossDevice.site")} value={request.site.origin} />
          {failure === "accountMismatch" && request.requestedAccount !== null && (
            <ValueRow label={t("crossDevice.requestedAccount")} value={request.requestedAccount} />
          )}
        </Card>
      )}
    </OutcomeLayout>
  )
}
