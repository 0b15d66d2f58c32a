import { useEffect, useState } from "react"

import { loadStrengthEstimator, type PasswordStrength } from "@core/passwords/loadStrengthEstimator"

// Keeps the estimate out of typing and out of the screen transition.
const DEBOUNCE_MS = 150

/** Returns null for an empty password and until the first estimate is ready. */
export function usePasswordStrength(password: string): PasswordStrength | null {
  const [strength, setStrength] = useState<PasswordStrength | null>(null)

  useEffect(() => {
    if (password === "") return
    const timer = setTimeout(() => {
      void loadStrengthEstimator().then((estimate) => setStrength(estimate(password)))
    }, DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [password])

  return password === "" ? null : strength
}
