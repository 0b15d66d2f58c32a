import { useCallback, useEffect, useState } from "react"

import type { CameraStatus } from "@app/services/CameraService"
import { useServices } from "@app/services/ServicesContext"
import { useSession } from "@app/stores/storeContexts"

type ScannerCameraStatus = CameraStatus | { kind: "starting" } | { kind: "failed" }

interface CameraStatusControls {
  status: ScannerCameraStatus
  refreshStatus: () => void
  reportFailure: () => void
}

/** Asks for the camera permission once, and checks it again on each return to the app. */
export function useCameraStatus(): CameraStatusControls {
  const { camera, appLifecycle } = useServices()
  const { autoLock } = useSession()
  const [status, setStatus] = useState<ScannerCameraStatus>({ kind: "starting" })
  const reportFailure = useCallback(() => setStatus({ kind: "failed" }), [])
  const refreshStatus = useCallback(
    () => void camera.getStatus().then(setStatus, reportFailure),
    [camera, reportFailure]
  )

  useEffect(() => {
    async function requestMissingPermission(): Promise<void> {
      const { kind } = await camera.getStatus()
      if (kind === "noPermission") await autoLock.runWithSystemUi(camera.requestPermission)
    }

    requestMissingPermission().then(refreshStatus, reportFailure)
    return appLifecycle.subscribe((state) => {
      if (state === "active") refreshStatus()
    })
  }, [appLifecycle, autoLock, camera, refreshStatus, reportFailure])

  return { status, refreshStatus, reportFailure }
}
