import type { ComponentType } from "react"

export type CameraStatus =
  { kind: "ready"; hasTorch: boolean } | { kind: "noPermission" } | { kind: "noCamera" }

export interface CameraViewProps {
  /** The camera is off while this is false. */
  isActive: boolean
  /** Undefined when the camera has no torch. */
  torchMode?: "on" | "off"
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (text: string) => void
  onError: () => void
}

export interface CameraService {
  /** Never shows a dialog. */
  getStatus: () => Promise<CameraStatus>
  /** Shows the permission dialog, unless the system no longer offers it. */
  requestPermission: () => Promise<unknown>
  /** Fills its parent with the rear camera's picture. Render it only when the status is `ready`. */
  CameraView: ComponentType<CameraViewProps>
}
