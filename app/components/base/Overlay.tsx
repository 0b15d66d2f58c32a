import { Modal } from "react-native"
import type { ReactElement, ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"

import { PrivacyOverlay } from "@app/components/PrivacyOverlay"

interface OverlayProps {
  label: string
  isOpen: boolean
  onClose: () => void
  children: ReactNode
}

/**
 * A transparent modal over the whole window. Its children are mounted only while it is open. iOS
 * cannot present one while another is closing, so change the content of one instead.
 */
export function Overlay({ label, isOpen, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      aria-label={label}
      visible={isOpen}
      onRequestClose={() => onClose()}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
      {/* A modal is above the overlay of the app's root. */}
      <PrivacyOverlay />
    </Modal>
  )
}
