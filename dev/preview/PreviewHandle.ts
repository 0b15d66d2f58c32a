import type { PlatformServices } from "@app/services/PlatformServices"
import type { Vault } from "@core/vault/model"
import type { FakeServices } from "@dev/services/createFakeServices"
import type { FakeCredentialRequests } from "@dev/services/FakeCredentialRequests"
import type { FakeDevice } from "@dev/services/FakeDevice"

/** What the device controls and the end-to-end tests use to operate the simulated phone. */
export interface PreviewHandle {
  device: FakeDevice
  services: PlatformServices & Pick<FakeServices, "autofill" | "camera" | "links">
  requests: FakeCredentialRequests
  /** Brings the browser with the example site to the front, or returns to the app. */
  showBrowser: (isShown: boolean) => void
  /** Replaces the stored vault, by default with the sample one. Reload the page afterwards. */
  installVault: (fields?: Partial<Vault>) => Promise<void>
  /** Resolves once every write has reached IndexedDB. */
  flushDisk: () => Promise<unknown>
  /** Deletes everything that the phone stores. Reload the page afterwards. */
  clearDisk: () => Promise<void>
  /** The location of the page around the phone, or of the phone itself on a narrow window. */
  pageLocation: Location
}

declare global {
  interface Window {
    fernkey: PreviewHandle
  }
}
