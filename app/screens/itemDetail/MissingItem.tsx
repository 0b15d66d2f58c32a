import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"

import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"

export function MissingItem(): ReactElement {
  return (
    <Screen header={<Header />}>
      <StateView
        icon={SearchX}
        title={t("item.missing.title")}
        message={t("item.missing.message")}
      />
    </Screen>
  )
}
