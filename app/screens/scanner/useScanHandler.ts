import { useState } from "react"

import { useAppNavigation } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { classifyScannedText, type ScannedCode } from "@core/scanner/classifyScannedText"

/** A code counts as new once it has been out of view for this long. */
const REPEAT_TIMEOUT_MS = 3000

/** Turns the camera's repeated reports into one haptic and one `onScan` call a code. */
export function useScanHandler(onScan: (code: ScannedCode) => void): (text: string) => void {
  const { clock, crypto, device } = useServices()
  const navigation = useAppNavigation()
  const [lastSeenTimes] = useState(() => new Map<string, number>())

  return (text) => {
    const now = clock.getElapsedTime()
    const isRepeat = now - (lastSeenTimes.get(text) ?? -Infinity) < REPEAT_TIMEOUT_MS
    lastSeenTimes.set(text, now)
    // A frame can still arrive while the screen is closing.
    if (isRepeat || !navigation.isFocused()) return
    device.playHaptic()
    onScan(classifyScannedText(crypto, text))
  }
}
