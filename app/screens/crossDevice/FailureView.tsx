import type { ReactElement } from "react"

import { Button, type ButtonProps } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { ValueRow } from "@app/components/base/ValueRow"
import { describeFailure, type Failure } from "@app/components/relay/describeFailure"
import { BackToVaultButton } from "@app/components/vault/BackToVaultButton"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import type { CrossDeviceRequest } from "@core/crossDevice/verifyRequestCode"

import { OutcomeLayout } from "./OutcomeLayout"

interface FailureViewProps {
  failure: Failure
  /** Absent when the code failed the offline checks, so that unverified text is never shown. */
  request?: CrossDeviceRequest
  onRetry?: () => void
  onScanAgain?: () => void
}

export function FailureView(props: FailureViewProps): ReactElement {
  const { failure, request, onRetry, onScanAgain } = props
  const navigation = useAppNavigation()
  const { isTransient, ...description } = describeFailure(failure)

  function getNextAction(): ButtonProps | undefined {
    if (failure === "unauthorized") {
      const label = t("crossDevice.openLinkedAccount")
      return { label, onPress: () => navigation.replace("LinkedAccount") }
    }
    if (isTransient) return onRetry && { label: t("common.tryAgain"), onPress: onRetry }
    return onScanAgain && { label: t("crossDevice.scanAgain"), onPress: onScanAgain }
  }

  const nextAction = getNextAction()
  return (
    <OutcomeLayout
      {...description}
      actions={
        <>
          {nextAction && <Button {...nextAction} />}
          <BackToVaultButton />
        </>
      }
    >
      {failure === "accountMismatch" && !!request?.requestedAccount && (
        <Card>
          <ValueRow label={t("crossDevice.site")} value={request.site.origin} />
          <ValueRow label={t("crossDevice.requestedAccount")} value={request.requestedAccount} />
        </Card>
      )}
    </OutcomeLayout>
  )
}
