import { createElement, createIcon, createOriginText } from "./elements"
import type { PopupActions, StatusContent } from "./statusContents"

export function createStatusView(
  { icon, tone, title, message, button }: StatusContent,
  origin: string | null,
  actions: PopupActions
): HTMLElement[] {
  const status = createElement(
    "section",
    "status",
    createElement("div", `illustration ${tone}`, createIcon(icon)),
    createElement("h2", "", title),
    createElement("p", "message", message)
  )
  if (origin !== null) status.append(createOriginText(origin))

  const buttonElement = createElement("button", button.isSecondary ? "secondary" : "", button.label)
  buttonElement.addEventListener("click", actions[button.action], { once: true })
  return [status, buttonElement]
}
