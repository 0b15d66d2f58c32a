import type { SessionUpdate } from "../sessionState"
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

export function renderPopup(update: SessionUpdate, actions: PopupActions): void {
  const countdown = "countdown" in update.state ? createCountdown(update.state.countdown) : ""
  document.getElementById("countdown")?.replaceChildren(countdown)
  document.getElementById("content")?.replaceChildren(...createView(update, actions))
}
