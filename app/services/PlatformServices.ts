import type { WallClock } from "@core/clock"
import type { VaultServices } from "@core/vault/lifecycle"

import type { AutofillService } from "./AutofillService"
import type { CameraService } from "./CameraService"
import type { FileService } from "./FileService"
import type { LinkService } from "./LinkService"
import type { RelayService } from "./RelayService"

export interface Clock extends WallClock {
  /** Milliseconds on a monotonic clock that also advances while the device sleeps. */
  getElapsedTime: () => number
}

export type AppState = "active" | "inactive" | "background"

/** The state of the main screen. The credential provider's sheet does not make it active. */
export interface AppLifecycle {
  getState: () => AppState
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (state: AppState) => void) => () => void
  /** Reports uncaught exceptions, which would otherwise end the process. */
  subscribeToErrors: (listener: () => void) => () => void
}

interface Clipboard {
  copyText: (text: string) => void
  /** Marks the content as sensitive, and clears it even while the app is in the background. */
  copySecret: (text: string, clearAfterSeconds: number) => void
}

export interface Device {
  platform: "android" | "ios"
  model: string
  appVersion: string
  openSecuritySettings: () => void
  openAppSettings: () => void
  openUrl: (url: string) => void
  playHaptic: () => void
  hideSplashScreen: () => void
}

/** Everything that the app needs from the phone. Each entry point passes its own implementation. */
export interface PlatformServices extends VaultServices {
  appLifecycle: AppLifecycle
  clipboard: Clipboard
  clock: Clock
  device: Device
  autofill: AutofillService
  camera: CameraService
  files: FileService
  links: LinkService
  relay: RelayService
}
