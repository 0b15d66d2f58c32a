import { type ReactElement, useSyncExternalStore } from "react"
import { observer } from "mobx-react-lite"

import { CredentialSheetRoot } from "@app/provider/CredentialSheetRoot"

import { isBrowserShown, subscribeToBrowser } from "./browser/browserVisibility"
import { BrowserWindow } from "./browser/BrowserWindow"
import type { PreviewHandle } from "./PreviewHandle"
import { SystemPrompt } from "./SystemPrompt"

/** What the phone draws over the app, from back to front. */
export const SystemLayers = observer(function SystemLayers({
  preview,
}: {
  preview: PreviewHandle
}): ReactElement {
  const { device, services, requests } = preview
  const requestId = requests.pendingRequest?.id
  const hasBrowser = useSyncExternalStore(subscribeToBrowser, isBrowserShown)
  return (
    <>
      {hasBrowser && <BrowserWindow preview={preview} />}
      {requestId !== undefined && (
        <div key={requestId} className="layer" role="dialog" aria-label="Credential sheet">
          <CredentialSheetRoot services={services} requests={requests} requestId={requestId} />
        </div>
      )}
      <SystemPrompt device={device} />
    </>
  )
})
