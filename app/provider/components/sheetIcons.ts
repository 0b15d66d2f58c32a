import type { LucideIcon } from "lucide-react-native"
import Check from "lucide-react-native/icons/check"
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern"
import KeyRound from "lucide-react-native/icons/key-round"
import LockKeyhole from "lucide-react-native/icons/lock-keyhole"
import Plus from "lucide-react-native/icons/plus"
import RectangleEllipsis from "lucide-react-native/icons/rectangle-ellipsis"
import ScanFace from "lucide-react-native/icons/scan-face"
import Search from "lucide-react-native/icons/search"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import ShieldX from "lucide-react-native/icons/shield-x"
import Smartphone from "lucide-react-native/icons/smartphone"
import Timer from "lucide-react-native/icons/timer"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import User from "lucide-react-native/icons/user"
import WifiOff from "lucide-react-native/icons/wifi-off"

import type { SheetIconName } from "../SheetView"

export const SHEET_ICONS: Record<SheetIconName, LucideIcon> = {
  add: Plus,
  app: Smartphone,
  blocked: ShieldX,
  check: Check,
  code: Timer,
  face: ScanFace,
  fingerprint: FingerprintPattern,
  lock: LockKeyhole,
  offline: WifiOff,
  passkey: KeyRound,
  password: RectangleEllipsis,
  search: Search,
  user: User,
  verified: ShieldCheck,
  warning: TriangleAlert,
}
