import type { RelayService } from "@app/services/RelayService"
import type { FakeDevice } from "@dev/services/FakeDevice"

export function createPreviewRelayService(_device: FakeDevice): RelayService {
  return {}
}
