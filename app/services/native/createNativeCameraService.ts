import type { CameraService } from "@app/services/CameraService"

export function createNativeCameraService(): CameraService {
  return {}
}
