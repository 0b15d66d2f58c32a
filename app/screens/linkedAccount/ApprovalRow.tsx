import type { ReactElement } from "react"

import { ListRow } from "@app/components/base/ListRow"
import { SiteIcon } from "@app/components/vault/SiteIcon"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import type { ApprovalRecord } from "@core/crossDevice/relayApi"
import { getRegistrableDomain } from "@core/matching/domains"
import { parseOrigin } from "@core/matching/parseOrigin"

export function ApprovalRow({ approval }: { approval: ApprovalRecord }): ReactElement {
  const { clock } = useServices()
  const host = parseOrigin(approval.origin)?.host ?? approval.origin
  const subtitle = t(`linkedAccount.approvals.${approval.method}`, {
    requester: approval.requesterLabel ?? t("crossDevice.unknownRequester"),
    device: approval.deviceLabel || t("linkedAccount.approvals.unknownDevice"),
    time: formatTimeAgo(approval.approvedAt, clock),
  })

  return (
    <ListRow
      leading={<SiteIcon host={host} name={getRegistrableDomain(host) ?? host} />}
      title={host}
      subtitle={subtitle}
    />
  )
}
