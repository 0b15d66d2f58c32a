import { useEffect, useState } from "react"

import { useServices } from "@app/services/ServicesContext"

/**
 * Reads a status that the user can change in the system settings: on mount, and on each return to
 * the app. Returns null until a read has succeeded. `readStatus` must be a stable function.
 */
export function useSystemStatus<Status>(readStatus: () => Promise<Status>): Status | null {
  const { appLifecycle } = useServices()
  const [status, setStatus] = useState<Status | null>(null)

  useEffect(() => {
    const refreshStatus = (): void => void readStatus().then(setStatus, () => setStatus(null))
    refreshStatus()
    return appLifecycle.subscribe((state) => {
      if (state === "active") refreshStatus()
    })
  }, [appLifecycle, readStatus])

  return status
}
