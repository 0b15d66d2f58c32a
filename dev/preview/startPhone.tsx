/// <reference types="vite/client" />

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
import { expireClipboardSecrets } from "./expireClipboardSecrets"
import { openBrowserDisk } from "./openBrowserDisk"
import { Panels, PanelsPopover } from "./panels/Panels"
import type { PreviewHandle } from "./PreviewHandle"
import { SystemLayers } from "./SystemLayers"

const PROMPT_DURATION_MS = 900
// Tests run a production build. They wait for no prompt, and their screenshots show only the app.
const IS_INTERACTIVE = import.meta.env.DEV

/** The development entry point: renders the real `App` with fake services. */
export async function startPhone(pageWindow: Window): Promise<void> {
  const disk = await openBrowserDisk()
  const device = new FakeDevice(disk)
  device.set({
    platform: new URLSearchParams(location.search).get("platform") === "ios" ? "ios" : "android",
    promptDurationMs: IS_INTERACTIVE ? PROMPT_DURATION_MS : 0,
  })

  expireClipboardSecrets(device)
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
    pageLocation: pageWindow.location,
    flushDisk: disk.flush,
    clearDisk: disk.clear,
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
  const panelsRoot = pageWindow.document.getElementById("panels-root")
  if (pageWindow !== window) renderRoot(panelsRoot, <Panels preview={preview} />)
  else if (IS_INTERACTIVE) renderRoot(panelsRoot, <PanelsPopover preview={preview} />)
}

function updateAppVisibility(device: FakeDevice): void {
  device.set({ appState: isBrowserShown() ? "background" : "active" })
  document.getElementById("app-root")?.classList.toggle("in-background", isBrowserShown())
}

function renderRoot(container: HTMLElement | null, content: ReactNode): void {
  if (container) createRoot(container).render(content)
}
