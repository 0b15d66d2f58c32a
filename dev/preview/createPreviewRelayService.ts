/// <reference types="vite/client" />

import { createHttpRelayClient } from "@app/services/relay/createHttpRelayClient"
import type { RelayService } from "@app/services/RelayService"
import { createDevelopmentRelayService } from "@dev/services/createDevelopmentRelayService"
import type { FakeDevice } from "@dev/services/FakeDevice"

export function createPreviewRelayService(device: FakeDevice): RelayService {
  const relayUrl = import.meta.env.VITE_RELAY_URL as string | undefined
  if (!relayUrl) return { loadRelay: () => null }
  return createDevelopmentRelayService(device, createHttpRelayClient(relayUrl))
}
