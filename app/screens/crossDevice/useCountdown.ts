import { useEffect, useRef, useState } from "react"

import { useTicker } from "@app/stores/storeContexts"

export const COUNTDOWN_SECONDS = 60

interface Countdown {
  remainingSeconds: number
  /** False after the deadline or an unmount. It reads the clock, since a prompt can stop timers. */
  isRunning: () => boolean
}

/** Counts down 60 s, or to `expiresAt` if that is sooner. The caller must be an `observer`. */
export function useCountdown(expiresAt: number, onExpire: () => void): Countdown {
  const ticker = useTicker()
  const [deadline] = useState(() => Math.min(ticker.unixTime + COUNTDOWN_SECONDS, expiresAt))
  const remainingSeconds = Math.max(0, deadline - ticker.unixTime)
  const isMounted = useRef(false)

  useEffect(() => {
    isMounted.current = true
    return () => {
      isMounted.current = false
    }
  }, [])

  useEffect(() => {
    if (remainingSeconds === 0) onExpire()
  }, [remainingSeconds, onExpire])

  return { remainingSeconds, isRunning: () => isMounted.current && ticker.unixTime < deadline }
}
