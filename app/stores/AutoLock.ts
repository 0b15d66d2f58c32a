import { action, makeObservable, observable, runInAction } from "mobx"

import type { AppState, PlatformServices } from "@app/services/PlatformServices"

/** How long a system prompt, picker or dialog can hold off an immediate lock. */
const SYSTEM_UI_TIMEOUT_SECONDS = 60

interface AutoLockOptions {
  getTimeoutSeconds: () => number
  onTimeout: () => void
  /** Called on each return to the foreground, after `onTimeout` if that is due. */
  onForeground: () => void
}

/** Tracks the app's state and reports when it has been in the background for too long. */
export class AutoLock {
  appState: AppState
  systemUiCount = 0
  /** On the elapsed-time clock. Timers stop in the background, so this is checked on return. */
  private deadline: number | null = null

  constructor(
    private readonly services: Pick<PlatformServices, "appLifecycle" | "clock">,
    private readonly options: AutoLockOptions
  ) {
    this.appState = services.appLifecycle.getState()
    makeObservable<this, "handleAppState">(this, {
      appState: observable,
      systemUiCount: observable,
      handleAppState: action,
    })
  }

  /** True when the app switcher may be showing the app. */
  get isObscured(): boolean {
    return this.appState === "background" || (this.appState === "inactive" && !this.systemUiCount)
  }

  /** Returns the function that stops tracking. */
  start(): () => void {
    this.handleAppState(this.services.appLifecycle.getState())
    return this.services.appLifecycle.subscribe((state) => this.handleAppState(state))
  }

  /** Runs a task that opens system UI, which Android reports as the app being in the background. */
  async runWithSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    runInAction(() => (this.systemUiCount += 1))
    try {
      return await task()
    } finally {
      runInAction(() => (this.systemUiCount -= 1))
    }
  }

  /** Restarts a running timeout. An unlock can complete before the app is active again. */
  restartAfterUnlock(): void {
    if (this.deadline !== null) this.deadline = this.computeDeadline(SYSTEM_UI_TIMEOUT_SECONDS)
  }

  private handleAppState(state: AppState): void {
    if (state === "background") {
      this.deadline ??= this.computeDeadline(this.systemUiCount ? SYSTEM_UI_TIMEOUT_SECONDS : 0)
    }
    if (this.deadline !== null && this.services.clock.getElapsedTime() >= this.deadline) {
      this.options.onTimeout()
    }
    if (state === "active") {
      this.deadline = null
      this.options.onForeground()
    }
    this.appState = state
  }

  private computeDeadline(minTimeoutSeconds: number): number {
    const timeoutSeconds = Math.max(this.options.getTimeoutSeconds(), minTimeoutSeconds)
    return this.services.clock.getElapsedTime() + timeoutSeconds * 1000
  }
}
