// The messages of the port between the popup and the background worker. The port's name is the id
// of the tab. Connecting joins that tab's active session, or else starts one.

export type SessionOutcome =
  | "filled"
  | "denied"
  | "expired"
  | "passwordDiscarded"
  | "pageChanged"
  | "noConnection"
  | "rateLimited"
  | "noLoginForm"
  | "unsupportedPage"
  | "failed"

export interface Countdown {
  expiresAt: number
  totalSeconds: number
}

export interface WaitingState {
  kind: "waiting"
  qrText: string
  countdown: Countdown
  isConnected: boolean
  isSecurePage: boolean
}

/** The first step of a two-step login is filled, and the password is held during `countdown`. */
export interface UsernameFilledState {
  kind: "usernameFilled"
  countdown: Countdown
}

export type SessionState =
  | { kind: "loading" }
  | WaitingState
  | UsernameFilledState
  | { kind: "ended"; outcome: SessionOutcome }

export interface SessionUpdate {
  /** Null for a tab that does not show a web page. */
  origin: string | null
  state: SessionState
}

/** The only message that the popup sends. */
export const DISCARD_PASSWORD_MESSAGE = "discardPassword"
