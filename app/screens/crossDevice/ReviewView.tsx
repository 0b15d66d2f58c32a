import { type ReactElement, useState } from "react"
import { observer } from "mobx-react-lite"

import { ConfirmSheet } from "@app/components/base/ConfirmSheet"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { CountdownRing } from "@app/components/vault/CountdownRing"
import { useConfirmUser } from "@app/hooks/useConfirmUser"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import type { Account } from "@core/crossDevice/matchAccounts"
import type { CrossDeviceRequest } from "@core/crossDevice/verifyRequestCode"

import { ReviewActions } from "./ReviewActions"
import { ApproveDetails, SendDetails } from "./ReviewDetails"
import { SiteHeading } from "./SiteHeading"
import { COUNTDOWN_SECONDS, useCountdown } from "./useCountdown"

interface ReviewViewProps {
  request: CrossDeviceRequest
  requesterLabel: string | null
  accounts: Account[]
  /** Called after the biometric confirmation, and only within the countdown. */
  onAccept: (account: Account) => void
  onDeny: () => void
  onExpire: () => void
}

export const ReviewView = observer(function ReviewView(props: ReviewViewProps): ReactElement {
  const { request, requesterLabel, accounts, onAccept, onDeny, onExpire } = props
  const { kind, site } = request
  const confirmUser = useConfirmUser()
  const insecureSiteSheet = useDisclosure()
  const countdown = useCountdown(request.expiresAt, onExpire)
  const [selectedId, setSelectedId] = useState(accounts[0]?.id)
  const [isConfirming, setIsConfirming] = useState(false)
  const selectedAccount = accounts.find(({ id }) => id === selectedId)
  const Details = kind === "approve" ? ApproveDetails : SendDetails

  async function confirmRequest(): Promise<void> {
    setIsConfirming(true)
    const isConfirmed = await confirmUser(t(`crossDevice.${kind}.prompt`, { host: site.host }))
    setIsConfirming(false)
    if (isConfirmed && selectedAccount && countdown.isRunning()) onAccept(selectedAccount)
  }

  return (
    <Screen
      header={
        <Header preset="close" title={t(`crossDevice.${kind}.title`)}>
          <CountdownRing
            remainingSeconds={countdown.remainingSeconds}
            totalSeconds={COUNTDOWN_SECONDS}
            size={36}
          />
        </Header>
      }
      footer={
        <ReviewActions
          confirmLabel={t(`crossDevice.${kind}.confirm`)}
          isConfirming={isConfirming}
          onConfirm={site.isSecure ? () => void confirmRequest() : insecureSiteSheet.open}
          onDeny={onDeny}
        />
      }
    >
      <SiteHeading lead={t(`crossDevice.${kind}.lead`)} site={site} />
      <Details
        request={request}
        requesterLabel={requesterLabel}
        accounts={accounts}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <ConfirmSheet
        isOpen={insecureSiteSheet.isOpen}
        onClose={insecureSiteSheet.close}
        title={t("crossDevice.insecure.title")}
        message={t("crossDevice.insecure.message")}
        confirmLabel={t("crossDevice.insecure.confirm")}
        onConfirm={() => void confirmRequest()}
      />
    </Screen>
  )
})
