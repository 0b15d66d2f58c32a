import type { ReactNode } from "react"
import { createRoot } from "react-dom/client"

import { App } from "@app/App"
import { createSampleItems } from "@dev/sampleVault/createSampleItems"
import { createFakeServices } from "@dev/services/createFakeServices"
import { FakeCredentialRequests } from "@dev/services/FakeCredentialRequests"
import { FakeDevice } from "@dev/services/FakeDevice"
import { installVault } from "@dev/services/installVault"

import { isBrowserShown, showBrowser, subscribeToBrowser } from "./browser/browserVisibility"
import { browserCrypto } from "./browserCrypto"
import { createPreviewCameraService } from "./createPreviewCameraService"
import { createPreviewFileService } from "./createPreviewFileService"
import { createPreviewRelayService } from "./createPreviewRelayService"
import { DeviceControls } from "./DeviceControls"
import { openBrowserDisk } from "./openBrowserDisk"
import type { PreviewHandle } from "./PreviewHandle"
import { SystemLayers } from "./SystemLayers"

const PROMPT_DURATION_MS = 600

/** The development entry point: renders the real `App` with fake services. */
export async function startPhone(): Promise<void> {
  const isFramed = window.parent !== window
  document.body.classList.toggle("framed", isFramed)

  const disk = await openBrowserDisk()
  const device = new FakeDevice(disk)
  device.set({
    platform: new URLSearchParams(location.search).get("platform") === "ios" ? "ios" : "android",
    promptDurationMs: isFramed ? PROMPT_DURATION_MS : 0,
  })

  const services = {
    ...createFakeServices(device, browserCrypto),
    camera: createPreviewCameraService(device),
    files: createPreviewFileService(device),
    relay: createPreviewRelayService(device),
  }
  const preview: PreviewHandle = {
    device,
    services,
    requests: new FakeCredentialRequests(device),
    showBrowser,
    flushDisk: disk.flush,
    async installVault(fields = { items: createSampleItems(browserCrypto) }) {
      await installVault(services, fields)
      await disk.flush()
    },
  }
  window.fernkey = preview
  updateAppVisibility(device)
  subscribeToBrowser(() => updateAppVisibility(device))

  renderRoot(document.getElementById("app-root"), <App services={services} />)
  renderRoot(document.getElementById("system-root"), <SystemLayers preview={preview} />)
  renderRoot(parent.document.getElementById("controls-root"), <DeviceControls preview={preview} />)
}

function updateAppVisibility(device: FakeDevice): void {
  device.set({ appState: isBrowserShown() ? "background" : "active" })
  document.getElementById("app-root")?.classList.toggle("in-background", isBrowserShown())
}

function renderRoot(container: HTMLElement | null, content: ReactNode): void {
  if (container) createRoot(container).render(content)
}
