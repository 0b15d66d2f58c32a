import { useEffect } from "react"

import type { CameraService, CameraViewProps } from "@app/services/CameraService"
import { decodeQrCode } from "@core/scanner/decodeQrCode"
import type { FakeDevice } from "@dev/services/FakeDevice"

export interface RgbaImage {
  data: Uint8Array | Uint8ClampedArray
  width: number
  height: number
}

export interface FakeCameraState {
  /** `notAsked` becomes `allowed` at the permission dialog, and `denied` stays. */
  access: "notAsked" | "allowed" | "denied" | "noCamera"
  /** The props of the camera view while the camera is on. */
  activeView: CameraViewProps | null
}

export interface FakeCameraService extends CameraService {
  state: FakeCameraState
  /** Delivers one frame with a QR code of `text`, if the camera is on. */
  showText: (text: string) => void
  /** Decodes `image` as Android does. Returns false when it has no readable QR code. */
  showImage: (image: RgbaImage) => boolean
}

const utf8Decoder = { decodeUtf8: (bytes: Uint8Array) => new TextDecoder().decode(bytes) }

export function createFakeCameraService(device: FakeDevice): FakeCameraService {
  const state: FakeCameraState = { access: "notAsked", activeView: null }

  function CameraView(props: CameraViewProps): null {
    useEffect(() => {
      if (!props.isActive) return
      state.activeView = props
      return () => {
        state.activeView = null
      }
    })
    return null
  }

  return {
    state,
    CameraView,

    getStatus() {
      if (state.access === "allowed") return Promise.resolve({ kind: "ready", hasTorch: true })
      return Promise.resolve({ kind: state.access === "noCamera" ? "noCamera" : "noPermission" })
    },

    requestPermission() {
      // Android reports its permission dialog as the app being in the background.
      device.leaveApp(1)
      if (state.access === "notAsked") state.access = "allowed"
      return Promise.resolve()
    },

    showText: (text) => state.activeView?.onScan(text),

    showImage({ data, width, height }) {
      // The green channel approximates luminance.
      const luminance = new Uint8Array(data.filter((_value, index) => index % 4 === 1))
      const text = decodeQrCode(utf8Decoder, { data: luminance, width, height })
      if (text !== null) state.activeView?.onScan(text)
      return text !== null
    },
  }
}
