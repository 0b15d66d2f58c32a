import { Platform } from "react-native"
import { CaptureProtection } from "react-native-capture-protection"

/** Nearly every screen can show a secret, so capture stays blocked for the life of the process. */
export function blockScreenCapture(): void {
  // Each Android activity sets FLAG_SECURE itself, before any JavaScript runs.
  if (Platform.OS !== "ios") return
  void CaptureProtection.prevent({ screenshot: true })
}
