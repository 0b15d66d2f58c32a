import { reaction } from "mobx"

import type { FakeDevice } from "@dev/services/FakeDevice"

/** Clears a copied secret after its timeout, as the phone does. The next copy cancels that. */
export function expireClipboardSecrets(device: FakeDevice): void {
  let timer: ReturnType<typeof setTimeout> | undefined
  reaction(
    () => device.clipboard,
    (clipboard) => {
      clearTimeout(timer)
      if (!clipboard?.clearAfterSeconds) return
      timer = setTimeout(() => device.set({ clipboard: null }), clipboard.clearAfterSeconds * 1000)
    }
  )
}
