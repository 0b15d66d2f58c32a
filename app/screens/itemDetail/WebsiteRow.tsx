import ExternalLink from "lucide-react-native/icons/external-link"
import type { ReactElement } from "react"

import { Icon } from "@app/components/base/Icon"
import { ListRow } from "@app/components/base/ListRow"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"

export function WebsiteRow({ website }: { website: string }): ReactElement {
  const { device } = useServices()
  return (
    <ListRow
      role="link"
      aria-label={t("item.openWebsite", { website })}
      title={website}
      trailing={<Icon icon={ExternalLink} color="textSecondary" size={20} />}
      onPress={() => device.openUrl(`https://${website}`)}
    />
  )
}
