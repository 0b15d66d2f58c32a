import type { LucideIcon } from "lucide-react-native"
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern"
import ScanFace from "lucide-react-native/icons/scan-face"

import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"

import { useSystemStatus } from "./useSystemStatus"

/** Returns the icon of the biometric sensor, and its name as it reads after "Use". */
export function useSensor(): { icon: LucideIcon; name: string } {
  const { keyStore, device } = useServices()
  const commonSensor = device.platform === "ios" ? "faceId" : "fingerprint"
  const sensor = useSystemStatus(keyStore.getBiometricStatus)?.sensor ?? commonSensor
  return {
    icon: sensor === "faceId" || sensor === "face" ? ScanFace : FingerprintPattern,
    name: t(`lock.sensor.${sensor}`),
  }
}
