import { type ReactElement, type ReactNode, useState } from "react"
import { StatusBar } from "react-native"
import { useIsFocused } from "@react-navigation/native"
import Flashlight from "lucide-react-native/icons/flashlight"
import Keyboard from "lucide-react-native/icons/keyboard"
import { observer } from "mobx-react-lite"

import { Button } from "@app/components/base/Button"
import { Header } from "@app/components/base/Header"
import { IconButton } from "@app/components/base/IconButton"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { useSession } from "@app/stores/storeContexts"
import { darkTheme, ThemeOverrideContext } from "@app/theme/useTheme"
import type { ScannedCode } from "@core/scanner/classifyScannedText"

import { CameraUnavailable } from "./CameraUnavailable"
import { SecretSheet } from "./SecretSheet"
import { useCameraStatus } from "./useCameraStatus"
import { useScanHandler } from "./useScanHandler"
import { Viewfinder } from "./Viewfinder"

interface CodeScannerProps {
  title: string
  /** Receives each scanned code, and a typed secret as a setup code. */
  onScan: (code: ScannedCode) => void
  /** Replaces the button that opens the secret sheet. */
  footer?: ReactNode
  /** Shown below the viewfinder. */
  children: ReactNode
}

/** The camera with its permission and failure states. It is dark in both themes. */
export const CodeScanner = observer(function CodeScanner(props: CodeScannerProps): ReactElement {
  const { title, onScan, footer, children } = props
  const { CameraView } = useServices().camera
  const { appState } = useSession().autoLock
  const isFocused = useIsFocused()
  const { status, refreshStatus, reportFailure } = useCameraStatus()
  const handleScannedText = useScanHandler(onScan)
  const secretSheet = useDisclosure()
  const [torchMode, setTorchMode] = useState<"on" | "off">("off")
  const hasTorch = status.kind === "ready" && status.hasTorch

  const header = (
    <Header preset="close" title={title}>
      {hasTorch && (
        <IconButton
          icon={Flashlight}
          color={torchMode === "on" ? "warning" : "text"}
          isFilled={torchMode === "on"}
          label={t(torchMode === "on" ? "scanner.turnTorchOff" : "scanner.turnTorchOn")}
          onPress={() => setTorchMode(torchMode === "on" ? "off" : "on")}
        />
      )}
    </Header>
  )
  const action = footer ?? (
    <Button
      preset={status.kind === "noCamera" ? "primary" : "secondary"}
      icon={Keyboard}
      label={t("scanner.enterSecret")}
      onPress={secretSheet.open}
    />
  )

  return (
    <ThemeOverrideContext value={darkTheme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {status.kind === "starting" || status.kind === "ready" ? (
        <Viewfinder header={header} message={children} footer={action}>
          {status.kind === "ready" && (
            <CameraView
              isActive={isFocused && appState === "active" && !secretSheet.isOpen}
              torchMode={hasTorch ? torchMode : undefined}
              onScan={handleScannedText}
              onError={reportFailure}
            />
          )}
        </Viewfinder>
      ) : (
        <CameraUnavailable
          reason={status.kind}
          header={header}
          footer={action}
          onRetry={refreshStatus}
        />
      )}
      <SecretSheet
        isOpen={secretSheet.isOpen}
        onClose={secretSheet.close}
        onSubmit={(totp) => onScan({ kind: "setup", totp })}
      />
    </ThemeOverrideContext>
  )
})
