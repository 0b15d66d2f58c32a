import { createAtom } from "mobx"

import type { Clock } from "@app/services/PlatformServices"

/** The one timer behind every countdown. It runs only while a component observes `unixTime`. */
export class Ticker {
  private timer: ReturnType<typeof setTimeout> | undefined
  private readonly atom = createAtom(
    "Ticker",
    () => this.scheduleTick(),
    () => clearTimeout(this.timer)
  )

  constructor(private readonly clock: Clock) {}

  /** Whole seconds since the Unix epoch. */
  get unixTime(): number {
    this.atom.reportObserved()
    return Math.floor(this.clock.getTime() / 1000)
  }

  private scheduleTick(): void {
    const delayToNextSecond = 1000 - (this.clock.getTime() % 1000)
    this.timer = setTimeout(() => this.handleTick(), delayToNextSecond)
  }

  private handleTick(): void {
    this.scheduleTick()
    this.atom.reportChanged()
  }
}
