import type { LucideIcon } from "lucide-react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Hourglass from "lucide-react-native/icons/hourglass"
import QrCode from "lucide-react-native/icons/qr-code"
import ShieldX from "lucide-react-native/icons/shield-x"
import TimerOff from "lucide-react-native/icons/timer-off"
import Unlink from "lucide-react-native/icons/unlink"
import WifiOff from "lucide-react-native/icons/wifi-off"

import { t } from "@app/i18n/translate"
import { isTransientFailure, type RelayFailure } from "@app/services/relay/RelayClient"
import type { Tone } from "@app/theme/tokens"

export type Failure = RelayFailure | "invalidSignature" | "unsupported"

interface FailureAppearance {
  icon: LucideIcon
  tone: Tone
}

interface FailureDescription extends FailureAppearance {
  title: string
  message: string
  isTransient: boolean
}

const APPEARANCES: Record<Failure, FailureAppearance> = {
  accountMismatch: { icon: ShieldX, tone: "danger" },
  alreadyUsed: { icon: QrCode, tone: "warning" },
  expired: { icon: TimerOff, tone: "warning" },
  handleTaken: { icon: CircleAlert, tone: "warning" },
  invalidRequest: { icon: CircleAlert, tone: "danger" },
  invalidSignature: { icon: ShieldX, tone: "danger" },
  offline: { icon: WifiOff, tone: "warning" },
  rateLimited: { icon: Hourglass, tone: "warning" },
  timeout: { icon: Hourglass, tone: "warning" },
  unauthorized: { icon: Unlink, tone: "danger" },
  unavailable: { icon: CloudOff, tone: "warning" },
  unsupported: { icon: QrCode, tone: "warning" },
}

export function describeFailure(failure: Failure): FailureDescription {
  return {
    ...APPEARANCES[failure],
    title: t(`crossDevice.failure.${failure}.title`),
    message: t(`crossDevice.failure.${failure}.message`),
    isTransient: isTransientFailure(failure),
  }
}
