import { Config } from "react-native-config"

import { parseRelayConfig } from "@app/config/parseRelayConfig"
import { createHttpRelayClient } from "@app/services/relay/createHttpRelayClient"
import type { RelayService } from "@app/services/RelayService"

import { createQuickCrypto } from "./createQuickCrypto"

export function createNativeRelayService(): RelayService {
  return {
    loadRelay() {
      const buildConfig = { variables: Config, isRelease: !__DEV__ }
      const config = parseRelayConfig(createQuickCrypto(), buildConfig)
      return config && { client: createHttpRelayClient(config.url), publicKeys: config.publicKeys }
    },
  }
}
