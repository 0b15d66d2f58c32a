import { VisionCamera } from "react-native-vision-camera"

import type { CameraService } from "@app/services/CameraService"

import { NativeCameraView } from "./camera/NativeCameraView"

export function createNativeCameraService(): CameraService {
  return {
    async getStatus() {
      const deviceFactory = await VisionCamera.createDeviceFactory()
      const camera = deviceFactory.getDefaultCamera("back")
      if (!camera) return { kind: "noCamera" }
      // Android reports `not-determined` after a first denial too.
      if (VisionCamera.cameraPermissionStatus !== "authorized") return { kind: "noPermission" }
      return { kind: "ready", hasTorch: camera.hasTorch }
    },
    requestPermission: () => VisionCamera.requestCameraPermission(),
    CameraView: NativeCameraView,
  }
}
