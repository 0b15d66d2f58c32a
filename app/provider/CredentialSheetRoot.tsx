import { type ReactElement, useEffect, useState } from "react"

import { ErrorBoundary } from "@app/components/ErrorBoundary"
import { RootProviders } from "@app/components/RootProviders"
import type { CredentialRequestService } from "@app/services/CredentialRequestService"
import type { PlatformServices } from "@app/services/PlatformServices"

import { CredentialSheet } from "./components/CredentialSheet"
import { createProviderServices } from "./createProviderServices"
import { SheetController } from "./SheetController"

interface CredentialSheetRootProps {
  services: PlatformServices
  requests: CredentialRequestService
  requestId: string
}

/** The second React root. It shares no store with the main app, so it never unlocks that. */
export function CredentialSheetRoot(props: CredentialSheetRootProps): ReactElement {
  const { services } = props
  return (
    <RootProviders services={services}>
      <ErrorBoundary
        subscribeToErrors={services.appLifecycle.subscribeToErrors}
        renderFallback={() => null}
      >
        <RequestSheet {...props} />
      </ErrorBoundary>
    </RootProviders>
  )
}

/** Cancels the request when it unmounts, which is how an unexpected error closes the vault. */
function RequestSheet({
  services,
  requests,
  requestId,
}: CredentialSheetRootProps): ReactElement | null {
  const [controller, setController] = useState<SheetController | null>(null)

  useEffect(() => {
    createController({ services, requests, requestId }).then(setController, () =>
      requests.sendResponse(requestId, { kind: "error", name: "UnknownError" })
    )
  }, [services, requests, requestId])

  useEffect(() => {
    void controller?.start()
    return () => controller?.cancel()
  }, [controller])

  useEffect(
    () => requests.subscribeToBackPress(() => controller?.handleBackPress()),
    [requests, controller]
  )

  return controller && <CredentialSheet controller={controller} />
}

async function createController({
  services,
  requests,
  requestId,
}: CredentialSheetRootProps): Promise<SheetController> {
  const [requestJson, { sensor }] = await Promise.all([
    requests.getRequest(requestId),
    services.keyStore.getBiometricStatus(),
  ])
  return new SheetController({
    services: createProviderServices(services, requests),
    sensor,
    requestJson,
    onResponse: (response) => requests.sendResponse(requestId, response),
  })
}
