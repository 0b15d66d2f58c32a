import type { LinkService } from "@app/services/LinkService"
import type { FakeDevice } from "@dev/services/FakeDevice"

export function createFakeLinkService(_device: FakeDevice): LinkService {
  return {}
}
