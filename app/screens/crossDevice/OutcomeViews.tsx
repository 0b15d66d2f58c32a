import Ban from "lucide-react-native/icons/ban"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import UserRoundSearch from "lucide-react-native/icons/user-round-search"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { Spinner } from "@app/components/base/Spinner"
import { ValueRow } from "@app/components/base/ValueRow"
import { BackToVaultButton } from "@app/components/vault/BackToVaultButton"
import { TotpRow } from "@app/components/vault/TotpRow"
import { t } from "@app/i18n/translate"
import type { Account } from "@core/crossDevice/matchAccounts"
import type { CrossDeviceRequest } from "@core/crossDevice/verifyRequestCode"

import { OutcomeLayout } from "./OutcomeLayout"

interface OutcomeProps {
  request: CrossDeviceRequest
}

export function ProgressView({ title }: { title: string }): ReactElement {
  return <OutcomeLayout icon={<Spinner />} title={title} />
}

export function ApprovedView({
  request,
  account,
}: OutcomeProps & { account: Account }): ReactElement {
  const totp = account.method === "password" ? account.login.totp : null
  return (
    <OutcomeLayout
      icon={ShieldCheck}
      title={t("crossDevice.approved.title")}
      message={t("crossDevice.approved.message")}
      actions={<BackToVaultButton preset="primary" />}
    >
      <Card>
        {totp && <TotpRow totp={totp} />}
        <ValueRow label={t("crossDevice.site")} value={request.site.origin} />
        <ValueRow label={t("crossDevice.account")} value={account.name} />
      </Card>
    </OutcomeLayout>
  )
}

export function DeniedView({ request }: OutcomeProps): ReactElement {
  return (
    <OutcomeLayout
      icon={Ban}
      tone="info"
      title={t("crossDevice.denied.title")}
      message={t("crossDevice.denied.message")}
      actions={<BackToVaultButton preset="primary" />}
    >
      <Card>
        <ValueRow label={t("crossDevice.site")} value={request.site.origin} />
      </Card>
    </OutcomeLayout>
  )
}

export function NoAccountView({
  request,
  onDeny,
}: OutcomeProps & { onDeny: () => void }): ReactElement {
  const variant = request.authMethod === "linkedAccount" ? "linkedAccount" : request.kind
  return (
    <OutcomeLayout
      icon={UserRoundSearch}
      tone="warning"
      title={t("crossDevice.noAccount.title")}
      message={t(`crossDevice.noAccount.${variant}`)}
      actions={<Button preset="secondary" label={t("crossDevice.deny")} onPress={onDeny} />}
    >
      <Card>
        <ValueRow label={t("crossDevice.site")} value={request.site.origin} />
      </Card>
    </OutcomeLayout>
  )
}
