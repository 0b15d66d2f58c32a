import {
  Ban,
  Check,
  CircleAlert,
  Hourglass,
  type IconNode,
  SearchX,
  ShieldAlert,
  ShieldCheck,
  ShieldX,
  TimerOff,
  UserRoundCheck,
  WifiOff,
} from "lucide"

import type { SessionOutcome } from "../sessionState"

export interface PopupActions {
  restartSession: () => void
  discardPassword: () => void
  closePopup: () => void
}

export interface StatusContent {
  icon: IconNode
  tone: "primary" | "info" | "warning" | "danger"
  title: string
  message: string
  button: { label: string; action: keyof PopupActions; isSecondary?: boolean }
}

const NEW_CODE_BUTTON = { label: "New code", action: "restartSession" } as const
const RETRY_BUTTON = { label: "Try again", action: "restartSession" } as const

export const STATUS_CONTENTS: Record<SessionOutcome | "usernameFilled", StatusContent> = {
  filled: {
    icon: Check,
    tone: "primary",
    title: "Login filled",
    message: "Finish signing in on the page. Fernkey keeps no copy in this browser.",
    button: { label: "Done", action: "closePopup" },
  },
  usernameFilled: {
    icon: UserRoundCheck,
    tone: "primary",
    title: "Username filled",
    message: "Continue on the page. Your password is filled as soon as the site asks for it.",
    button: { label: "Discard password", action: "discardPassword", isSecondary: true },
  },
  passwordDiscarded: {
    icon: ShieldCheck,
    tone: "info",
    title: "Password discarded",
    message: "It was never filled. Scan a new code when the site asks for it.",
    button: NEW_CODE_BUTTON,
  },
  denied: {
    icon: ShieldX,
    tone: "danger",
    title: "Request denied",
    message: "Your phone sent nothing to this browser.",
    button: NEW_CODE_BUTTON,
  },
  expired: {
    icon: TimerOff,
    tone: "warning",
    title: "Code expired",
    message: "A code lasts two minutes. Get a new one when your phone is ready.",
    button: NEW_CODE_BUTTON,
  },
  pageChanged: {
    icon: ShieldAlert,
    tone: "warning",
    title: "The page changed",
    message: "This tab left the login form, so your password was not filled.",
    button: RETRY_BUTTON,
  },
  noConnection: {
    icon: WifiOff,
    tone: "warning",
    title: "No connection — try again",
    message: "Fernkey needs the internet to reach your phone.",
    button: RETRY_BUTTON,
  },
  rateLimited: {
    icon: Hourglass,
    tone: "warning",
    title: "Too many codes",
    message: "This network has asked for a lot of codes. Wait a minute, then try again.",
    button: RETRY_BUTTON,
  },
  noLoginForm: {
    icon: SearchX,
    tone: "info",
    title: "No login form here",
    message: "Open this site’s sign-in form first. Forms embedded from other sites aren’t filled.",
    button: { label: "Look again", action: "restartSession" },
  },
  unsupportedPage: {
    icon: Ban,
    tone: "info",
    title: "This page can’t be filled",
    message: "Go to the website you want to sign in to, then open Fernkey again.",
    button: { label: "Close", action: "closePopup", isSecondary: true },
  },
  failed: {
    icon: CircleAlert,
    tone: "danger",
    title: "Something went wrong",
    message: "Your password was not filled. Scan a new code to start over.",
    button: NEW_CODE_BUTTON,
  },
}
