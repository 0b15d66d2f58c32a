import type { FileService } from "@app/services/FileService"
import type { FakeDevice } from "@dev/services/FakeDevice"

export function createPreviewFileService(_device: FakeDevice): FileService {
  return {}
}
