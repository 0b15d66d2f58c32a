import Timer from "lucide-react-native/icons/timer"
import type { ReactElement } from "react"

import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { t } from "@app/i18n/translate"

export function AddTotpRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={Timer} tone="info" />}
      title={t("authenticator.add")}
      subtitle={t("authenticator.addHint")}
      onPress={onPress}
    />
  )
}
