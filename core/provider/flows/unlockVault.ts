import type { KeySlot } from "@core/vault/keys/KeyStore"
import { type OpenedVault, openVault, type OpenVaultServices } from "@core/vault/lifecycle"

import { finishWith, type Step, type Transition } from "../FlowState"

/** Shows the biometric prompt at once, and offers the screen lock when that fails. */
export function unlockVault(
  services: OpenVaultServices,
  promptTitle: string,
  onOpen: Transition<[OpenedVault]>
): Promise<Step> {
  async function attemptUnlock(slot: KeySlot, stepOnCancel: Step): Promise<Step> {
    const result = await openVault(services, slot, promptTitle)
    if (result.kind === "ok") return onOpen(result)

    const { kind } = result
    if (kind === "cancelled") return stepOnCancel
    if (kind === "noVault" || kind === "corrupted" || kind === "newerFormat") {
      return { kind: "vaultUnavailable", reason: kind, errorName: "NotAllowedError" }
    }
    if (kind === "keyInvalidated" && slot === "deviceCredential") {
      return { kind: "vaultUnavailable", reason: "keyLost", errorName: "NotAllowedError" }
    }

    const state: Step = {
      kind: "unlockFailed",
      failure: kind,
      unlock: (nextSlot) => attemptUnlock(nextSlot, state),
    }
    return state
  }

  return attemptUnlock("biometric", finishWith({ kind: "cancelled" }))
}
