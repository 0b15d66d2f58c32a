import type { CameraService } from "@app/services/CameraService"
import type { FakeDevice } from "@dev/services/FakeDevice"

export function createPreviewCameraService(_device: FakeDevice): CameraService {
  return {}
}
