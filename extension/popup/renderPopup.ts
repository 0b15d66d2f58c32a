import { SESSION_LIFETIME_SECONDS } from "@core/crossDevice/protocol"

import { PASSWORD_LIFETIME_SECONDS, type SessionState, type SessionUpdate } from "../sessionState"
import { createCodeView } from "./createCodeView"
import { createCountdown } from "./createCountdown"
import { createStatusView } from "./createStatusView"
import { type PopupActions, STATUS_CONTENTS } from "./statusContents"

function createView({ origin, state }: SessionUpdate, actions: PopupActions): HTMLElement[] {
  switch (state.kind) {
    case "loading":
      return createCodeView(null, origin)
    case "waiting":
      return createCodeView(state, origin)
    case "usernameFilled":
      return createStatusView(STATUS_CONTENTS.usernameFilled, origin, actions)
    case "ended":
      return createStatusView(STATUS_CONTENTS[state.outcome], origin, actions)
  }
}

function createHeaderItems(state: SessionState): HTMLElement[] {
  if (state.kind === "waiting") return [createCountdown(state.expiresAt, SESSION_LIFETIME_SECONDS)]
  if (state.kind === "usernameFilled") {
    return [createCountdown(state.expiresAt, PASSWORD_LIFETIME_SECONDS)]
  }
  return []
}

export function renderPopup(update: SessionUpdate, actions: PopupActions): void {
  document.getElementById("countdown")?.replaceChildren(...createHeaderItems(update.state))
  document.getElementById("content")?.replaceChildren(...createView(update, actions))
}
