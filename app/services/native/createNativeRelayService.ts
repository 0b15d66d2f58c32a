import type { RelayService } from "@app/services/RelayService"

export function createNativeRelayService(): RelayService {
  return {}
}
