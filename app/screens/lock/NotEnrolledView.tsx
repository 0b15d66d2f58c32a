import type { ReactElement, ReactNode } from "react"

import { Button } from "@app/components/base/Button"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { useSensor } from "@app/hooks/useSensor"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"

export function NotEnrolledView({ header }: { header?: ReactNode }): ReactElement {
  const { device } = useServices()
  const sensor = useSensor()
  return (
    <Screen
      header={header}
      footer={
        <Button label={t("lock.notEnrolled.openSettings")} onPress={device.openSecuritySettings} />
      }
    >
      <StateView
        icon={sensor.icon}
        tone="warning"
        title={t("lock.notEnrolled.title")}
        message={t("lock.notEnrolled.message")}
      />
    </Screen>
  )
}
