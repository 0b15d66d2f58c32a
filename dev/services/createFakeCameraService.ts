import type { CameraService } from "@app/services/CameraService"
import type { FakeDevice } from "@dev/services/FakeDevice"

export function createFakeCameraService(_device: FakeDevice): CameraService {
  return {}
}
