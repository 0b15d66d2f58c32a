import { CaptureProtection } from "react-native-capture-protection"

/** Nearly every screen can show a secret, so capture stays blocked for the life of the process. */
export function blockScreenCapture(): void {
  void CaptureProtection.prevent({ screenshot: true, record: true, appSwitcher: true })
}
