import { type ReactElement, useState } from "react"
import { Platform, StyleSheet } from "react-native"
import { Camera } from "react-native-vision-camera"

import type { CameraViewProps } from "@app/services/CameraService"

import { useAndroidQrOutput } from "./useAndroidQrOutput"
import { useIosQrOutput } from "./useIosQrOutput"

// vision-camera's own QR plugin links ML Kit, which reports usage to Google.
const useQrOutput = Platform.OS === "ios" ? useIosQrOutput : useAndroidQrOutput

export function NativeCameraView(props: CameraViewProps): ReactElement {
  const { isActive, torchMode, onScan, onError } = props
  const qrOutput = useQrOutput(onScan)
  const [isRunning, setIsRunning] = useState(false)

  function handleError(error: Error): void {
    // CameraX cancels a torch request when the camera stops or a newer request arrives.
    if (!error.message.includes("OperationCanceledException")) onError()
  }

  return (
    <Camera
      device="back"
      outputs={[qrOutput]}
      isActive={isActive}
      // The torch can be set only on a running camera, and turns off when the camera stops.
      torchMode={isRunning ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  )
}
