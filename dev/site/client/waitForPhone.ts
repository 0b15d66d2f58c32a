import { postJson } from "./postJson"
import { showState } from "./showState"

/** Counts down in `countdown` until the phone answers the session that its data names. */
export async function waitForPhone(countdown: HTMLElement): Promise<void> {
  const expiresAt = Date.now() + Number(countdown.dataset.remainingMs)
  const updateCountdown = (): void => {
    const seconds = Math.max(0, Math.ceil((expiresAt - Date.now()) / 1000))
    countdown.textContent = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
  }
  updateCountdown()
  const interval = setInterval(updateCountdown, 1000)

  try {
    const response = await postJson("/fernkey/result", { sid: countdown.dataset.sid })
    const { state } = (await response.json()) as { state: string }
    if (state === "approved") location.replace("/account")
    else showState(state)
  } catch {
    showState("unavailable")
  } finally {
    clearInterval(interval)
  }
}
