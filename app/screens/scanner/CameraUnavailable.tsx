import Camera from "lucide-react-native/icons/camera"
import CameraOff from "lucide-react-native/icons/camera-off"
import type { ReactElement, ReactNode } from "react"

import { Button } from "@app/components/base/Button"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"

interface CameraUnavailableProps {
  reason: "noPermission" | "noCamera" | "failed"
  header: ReactNode
  footer: ReactNode
  onRetry: () => void
}

export function CameraUnavailable(props: CameraUnavailableProps): ReactElement {
  const { reason, header, footer, onRetry } = props
  const { device } = useServices()
  return (
    <Screen
      header={header}
      footer={
        <>
          {reason === "noPermission" && (
            <Button label={t("scanner.openSettings")} onPress={device.openAppSettings} />
          )}
          {reason === "failed" && <Button label={t("common.tryAgain")} onPress={onRetry} />}
          {footer}
        </>
      }
    >
      <StateView
        icon={reason === "noPermission" ? Camera : CameraOff}
        tone={reason === "noPermission" ? "primary" : "warning"}
        title={t(`scanner.unavailable.${reason}.title`)}
        message={t(`scanner.unavailable.${reason}.message`)}
      />
    </Screen>
  )
}
