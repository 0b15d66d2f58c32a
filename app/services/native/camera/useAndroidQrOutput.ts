import { useState } from "react"
import { type CameraOutput, CommonResolutions, useFrameOutput } from "react-native-vision-camera"
import { createSynchronizable, scheduleOnRN } from "react-native-worklets"

import { useServices } from "@app/services/ServicesContext"
import { cropLuminancePlane, type LuminanceImage } from "@core/scanner/cropLuminancePlane"
import { decodeQrCode } from "@core/scanner/decodeQrCode"

/** The viewfinder covers about 600 pixels of a 1920 by 1080 frame. */
const CROP_SIZE = 780
/** The JavaScript thread is free for this long between two frames. */
const FRAME_INTERVAL_MS = 200

/** Crops a few frames a second on the camera's thread, and decodes them on the JavaScript thread. */
export function useAndroidQrOutput(onScan: (text: string) => void): CameraOutput {
  const { crypto } = useServices()
  const [isDecoderBusy] = useState(() => createSynchronizable(false))

  function decodeImage(image: LuminanceImage): void {
    const text = decodeQrCode(crypto, image)
    setTimeout(() => isDecoderBusy.setBlocking(false), FRAME_INTERVAL_MS)
    if (text !== null) onScan(text)
  }

  return useFrameOutput({
    // A transfer code can be 133 modules wide, and the decoder needs about 4 pixels a module.
    targetResolution: CommonResolutions.FHD_16_9,
    pixelFormat: "yuv",
    onFrame(frame) {
      "worklet"
      try {
        if (isDecoderBusy.getBlocking()) return
        const [luminancePlane] = frame.getPlanes()
        if (!luminancePlane) return
        const plane = {
          data: new Uint8Array(luminancePlane.getPixelBuffer()),
          bytesPerRow: luminancePlane.bytesPerRow,
          // The plane's own width and height are derived from its padded rows.
          width: frame.width,
          height: frame.height,
        }
        const image = cropLuminancePlane(plane, CROP_SIZE)
        isDecoderBusy.setBlocking(true)
        scheduleOnRN(decodeImage, image)
      } finally {
        frame.dispose()
      }
    },
  })
}
