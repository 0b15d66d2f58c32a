import { reaction } from "mobx"

import type { PlatformServices } from "@app/services/PlatformServices"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"

import { version } from "../../package.json"
import { createFakeAutofillService, type FakeAutofillService } from "./createFakeAutofillService"
import { createFakeCameraService, type FakeCameraService } from "./createFakeCameraService"
import { createFakeFileService, type FakeFileService } from "./createFakeFileService"
import { createFakeKeyStore } from "./createFakeKeyStore"
import { createFakeLinkService, type FakeLinkService } from "./createFakeLinkService"
import { createFakeVaultStorage } from "./createFakeVaultStorage"
import type { FakeDevice } from "./FakeDevice"

/** A fake can have controls beyond its service interface. */
export interface FakeServices extends Omit<PlatformServices, "relay"> {
  autofill: FakeAutofillService
  camera: FakeCameraService
  files: FakeFileService
  links: FakeLinkService
}

/** Services that need no phone. They run in Node, in Jest and in the browser preview. */
export function createFakeServices(device: FakeDevice, crypto: CryptoProvider): FakeServices {
  return {
    crypto,
    autofill: createFakeAutofillService(device),
    camera: createFakeCameraService(device),
    files: createFakeFileService(device),
    links: createFakeLinkService(device),
    keyStore: createFakeKeyStore(device),
    vaultStorage: createFakeVaultStorage(device),
    appLifecycle: {
      getState: () => device.appState,
      subscribe: (listener) => reaction(() => device.appState, listener),
      subscribeToErrors: (listener) => reaction(() => device.uncaughtErrorCount, listener),
    },
    clipboard: {
      copyText: (text) => device.set({ clipboard: { text, clearAfterSeconds: null } }),
      copySecret: (text, clearAfterSeconds) =>
        device.set({ clipboard: { text, clearAfterSeconds } }),
    },
    clock: {
      getTime: () => Date.now() + device.wallClockOffsetMs,
      getElapsedTime: () => performance.now() + device.elapsedOffsetMs,
    },
    device: {
      platform: device.platform,
      model: device.platform === "ios" ? "iPhone 16" : "Pixel 9",
      appVersion: version,
      openSecuritySettings: () => device.set({ openedTarget: "Security settings" }),
      openAppSettings: () => device.set({ openedTarget: "App settings" }),
      openUrl: (url) => device.set({ openedTarget: url }),
      playHaptic: () => device.set({ hapticCount: device.hapticCount + 1 }),
      hideSplashScreen: () => undefined,
    },
  }
}
