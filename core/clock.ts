export interface WallClock {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getTime: () => number
}

/** Returns the current time in the vault's timestamp format. */
export function getTimestamp(clock: WallClock): string {
  return new Date(clock.getTime()).toISOString()
}
