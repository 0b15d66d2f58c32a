import { makeAutoObservable } from "mobx"

import type { AppState, Device } from "@app/services/PlatformServices"
import type { KeySlot } from "@core/vault/keys/KeyStore"

/** The phone's persistent storage. A `Map` satisfies it. */
export interface FakeDisk {
  get: (path: string) => Uint8Array | undefined
  set: (path: string, bytes: Uint8Array) => void
  delete: (path: string) => void
}

export type PromptResult = "ok" | "cancelled" | "lockedOut" | "authenticationFailed"

export function getKeyPath(slot: KeySlot): string {
  return `keystore/${slot}`
}

/** The state of a simulated phone. The fake services read it, and tests and the preview set it. */
export class FakeDevice {
  platform: Device["platform"] = "android"
  appState: AppState = "active"
  isEnrolled = true
  biometricResult: PromptResult = "ok"
  screenLockResult: PromptResult = "ok"
  isOffline = false
  isDiskFull = false
  elapsedOffsetMs = 0
  wallClockOffsetMs = 0

  promptDurationMs = 0
  promptCount = 0
  openPrompt: { slot: KeySlot; title: string } | null = null
  clipboard: { text: string; clearAfterSeconds: number | null } | null = null
  hapticCount = 0
  /** The system settings page or URL that the app opened last. */
  openedTarget: string | null = null
  uncaughtErrorCount = 0

  constructor(readonly disk: FakeDisk = new Map()) {
    // `leaveApp` is not an action, so that observers see each of its steps.
    makeAutoObservable(this, { disk: false, leaveApp: false })
  }

  set(changes: Partial<FakeDevice>): void {
    Object.assign(this, changes)
  }

  /** Sends the app to the background and returns to it `seconds` later. */
  leaveApp(seconds: number): void {
    this.set({ appState: "background" })
    this.set({ elapsedOffsetMs: this.elapsedOffsetMs + seconds * 1000 })
    this.set({ appState: "active" })
  }

  changeEnrolledBiometrics(): void {
    this.disk.delete(getKeyPath("biometric"))
  }

  /** Turns the screen lock off and on again, which invalidates both keys. */
  resetScreenLock(): void {
    this.changeEnrolledBiometrics()
    this.disk.delete(getKeyPath("deviceCredential"))
  }
}
