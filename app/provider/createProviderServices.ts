import type { CredentialRequestService } from "@app/services/CredentialRequestService"
import type { PlatformServices } from "@app/services/PlatformServices"
import type { ProviderServices } from "@core/provider/ProviderServices"

import { publishSuggestionIndex } from "./publishSuggestionIndex"

export function createProviderServices(
  { crypto, keyStore, vaultStorage, clock, clipboard, autofill }: Omit<PlatformServices, "relay">,
  { fetchWellKnownFile }: Pick<CredentialRequestService, "fetchWellKnownFile">
): ProviderServices {
  return {
    crypto,
    keyStore,
    vaultStorage,
    clock,
    fetchWellKnownFile,
    copyCode: clipboard.copySecret,
    async publishChanges(vault) {
      await publishSuggestionIndex(autofill, vault)
    },
  }
}
