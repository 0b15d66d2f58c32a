import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
    <Screen footer={<Button label={t("common.crash.restart")} onPress={onRestart} />}>
      <StateView
        icon={TriangleAlert}
        tone="warning"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      />
    </Screen>
  )
}
