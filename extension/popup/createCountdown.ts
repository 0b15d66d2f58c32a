import type { Countdown } from "../sessionState"
import { createElement, createIcon } from "./elements"
import { text } from "./text"

const WARNING_SECONDS = 10
const UPDATE_INTERVAL_MS = 250
const CIRCLE_ATTRIBUTES = { cx: 12, cy: 12, r: 10, pathLength: 1 }

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
}

/** Returns a ring and a clock that update themselves until they leave the document. */
export function createCountdown({ expiresAt, totalSeconds }: Countdown): HTMLElement {
  const clock = createElement("span", "")
  const ring = createIcon([
    ["circle", { ...CIRCLE_ATTRIBUTES, class: "track" }],
    ["circle", { ...CIRCLE_ATTRIBUTES, class: "arc" }],
  ])
  const countdown = createElement("div", "countdown", clock, ring)
  countdown.role = "timer"

  function updateCountdown(): void {
    const remainingSeconds = Math.max(0, Math.ceil((expiresAt - Date.now()) / 1000))
    clock.textContent = formatDuration(remainingSeconds)
    countdown.ariaLabel = text.formatSecondsLeft(remainingSeconds)
    countdown.classList.toggle("expiring", remainingSeconds <= WARNING_SECONDS)
    countdown.style.setProperty("--elapsedFraction", String(1 - remainingSeconds / totalSeconds))
  }

  updateCountdown()
  const timer = setInterval(() => {
    if (countdown.isConnected) updateCountdown()
    else clearInterval(timer)
  }, UPDATE_INTERVAL_MS)
  return countdown
}
