import type { Login } from "@core/vault/model"

import type { FlowState, TextKind } from "../FlowState"
import type { ProviderSession } from "../ProviderSession"
import { completeFill, getCurrentCode } from "./fillTargets"
import { showSearch } from "./showSearch"

/** The AutoFill entry of the iOS edit menu. Like pasting, it names no site. */
export function insertText(session: ProviderSession): FlowState {
  return showSearch(session, {
    acceptsLogin: (login) => listTextKinds(login).length > 0,
    choose: (login, results) => ({
      kind: "chooseText",
      login,
      textKinds: listTextKinds(login),
      choose(textKind) {
        const text = textKind === "code" ? getCurrentCode(session, login) : login[textKind]
        return completeFill(session, login, { kind: "text", text })
      },
      previous: results,
    }),
  })
}

function listTextKinds({ username, password, totp }: Login): TextKind[] {
  const textKinds: TextKind[] = []
  if (username !== "") textKinds.push("username")
  if (password !== "") textKinds.push("password")
  if (totp) textKinds.push("code")
  return textKinds
}
