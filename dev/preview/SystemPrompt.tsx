import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern"
import LockKeyhole from "lucide-react-native/icons/lock-keyhole"
import ScanFace from "lucide-react-native/icons/scan-face"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import type { FakeDevice } from "@dev/services/FakeDevice"

/** Stands in for the phone's biometric and screen lock dialogs. */
export const SystemPrompt = observer(function SystemPrompt({
  device,
}: {
  device: FakeDevice
}): ReactElement | null {
  if (!device.openPrompt) return null
  const { slot, title } = device.openPrompt
  const SensorIcon = device.platform === "ios" ? ScanFace : FingerprintPattern
  return (
    <div className="system-prompt" role="status">
      {slot === "biometric" ? <SensorIcon size={48} /> : <LockKeyhole size={48} />}
      <h2>{title}</h2>
      {slot === "biometric" ? "Simulated biometric prompt" : "Simulated screen lock prompt"}
    </div>
  )
})
