import { AccessibilityInfo } from "react-native"
import Toast from "react-native-toast-message"

export function showToast(message: string, durationMs = 3000): void {
  Toast.show({ type: "success", text1: message, visibilityTime: durationMs })
  AccessibilityInfo.announceForAccessibility(message)
}

export function showErrorToast(message: string): void {
  Toast.show({ type: "error", text1: message, visibilityTime: 5000 })
  AccessibilityInfo.announceForAccessibility(message)
}

export function hideToast(): void {
  Toast.hide()
}
