import { type ReactElement, useMemo } from "react"
import { observer } from "mobx-react-lite"

import { showErrorToast, showToast } from "@app/components/base/toasts"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { buildResponse, type SessionResponse } from "@core/crossDevice/buildResponse"
import { addKnownBrowser } from "@core/crossDevice/knownBrowsers"
import { type Account, matchAccounts } from "@core/crossDevice/matchAccounts"
import type { CrossDeviceRequest } from "@core/crossDevice/verifyRequestCode"
import { formatTotpCode, generateTotpCode } from "@core/totp/generateTotpCode"
import type { Login } from "@core/vault/model"
import { markItemUsed } from "@core/vault/operations"

import { FailureView } from "./FailureView"
import { MismatchView } from "./MismatchView"
import { ApprovedView, DeniedView, NoAccountView, ProgressView } from "./OutcomeViews"
import { ReviewView } from "./ReviewView"
import { useRelaySession } from "./useRelaySession"

/** A toast does not update, so it shows the code that is valid once the user has typed it. */
const CODE_TYPING_SECONDS = 5
const CODE_TOAST_DURATION_MS = 15_000

interface SessionFlowProps {
  request: CrossDeviceRequest
  onScanAgain: () => void
}

export const SessionFlow = observer(function SessionFlow({
  request,
  onScanAgain,
}: SessionFlowProps): ReactElement {
  const { crypto, clock, device } = useServices()
  const navigation = useAppNavigation()
  const { vault } = useVaultStore()
  const updateVault = useVaultUpdate()
  const match = useMemo(() => matchAccounts(vault, request), [vault, request])
  const { phase, sendDecision, markExpired } = useRelaySession({
    sessionId: request.sessionId,
    isPollingEnabled: match.kind === "ok",
    onSent({ account }) {
      if (request.kind === "send" && account?.method === "password") finishDelivery(account.login)
    },
  })

  function acceptRequest(account: Account): void {
    let response: SessionResponse
    try {
      response = buildResponse(crypto, { request, account, deviceLabel: device.model })
    } catch {
      // The requester's key is already verified, so only the stored private key can be invalid.
      showErrorToast(t("crossDevice.approve.damagedPasskey"))
      return
    }
    // This also stores a passkey's counter, which must not depend on the relay's answer.
    updateVault((latestVault, now) => markItemUsed(latestVault, account.id, now))
    sendDecision({ response, account })
  }

  function denyRequest(): void {
    sendDecision({ response: { action: "deny" }, account: null })
  }

  function finishDelivery({ totp }: Login): void {
    updateVault((latestVault) => addKnownBrowser(crypto, latestVault, request.browserId))
    navigation.popToTop()
    if (totp) {
      const unixTime = clock.getTime() / 1000 + CODE_TYPING_SECONDS
      const code = formatTotpCode(generateTotpCode(crypto, totp, unixTime))
      showToast(t("crossDevice.send.sentWithCode", { code }), CODE_TOAST_DURATION_MS)
    } else {
      showToast(t("crossDevice.send.sent"))
    }
  }

  switch (phase.kind) {
    case "checking":
    case "sending":
      return <ProgressView title={t(`crossDevice.${phase.kind}`)} />
    case "failed":
      return (
        <FailureView
          failure={phase.failure}
          request={request}
          onRetry={phase.retry}
          onScanAgain={onScanAgain}
        />
      )
    case "pending":
      if (match.kind === "mismatch") return <MismatchView request={request} />
      if (match.accounts.length === 0) {
        return <NoAccountView request={request} onDeny={denyRequest} />
      }
      return (
        <ReviewView
          request={request}
          requesterLabel={phase.requesterLabel}
          accounts={match.accounts}
          onAccept={acceptRequest}
          onDeny={denyRequest}
          onExpire={markExpired}
        />
      )
    case "sent": {
      const { account } = phase.decision
      if (!account) return <DeniedView request={request} />
      // A delivery returns to the vault, so this stays only during the transition.
      if (request.kind === "send") return <ProgressView title={t("crossDevice.sending")} />
      return <ApprovedView request={request} account={account} />
    }
  }
})
