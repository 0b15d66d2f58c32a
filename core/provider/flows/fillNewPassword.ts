import type { Login } from "@core/vault/model"

import { findMatchingLogins } from "../callers/matchLogins"
import type { FlowState, Step } from "../FlowState"
import { assignValues } from "../forms/assignValues"
import { type CredentialForm, getTypedValue, hasRole } from "../forms/CredentialForm"
import type { ProviderSession } from "../ProviderSession"
import { showLogins } from "./chooseLogin"
import { completeFill, createFormTarget } from "./fillTargets"
import { generateFieldPassword, showGeneratedLogin } from "./newLogin"

const RECENT_CHANGE_MS = 10 * 60 * 1000

/** Generates a password for a form that creates an account, or changes or resets its password. */
export function fillNewPassword(session: ProviderSession, form: CredentialForm): FlowState {
  const isChangeForm =
    hasRole(form, "newPassword") && (hasRole(form, "password") || !hasRole(form, "username"))
  if (!isChangeForm) return showGeneratedLogin(session, createFormTarget(session, form))

  const fields = form.fields.filter(({ role }) => role !== "password")
  const target = createFormTarget(session, { ...form, fields })
  const { requester } = target
  if (!findMatchingLogins(session.vault, requester).some(target.acceptsLogin)) {
    return showGeneratedLogin(session, target)
  }

  const list: FlowState = showLogins(session, {
    ...target,
    purpose: "changePassword",
    fill: (login) => ({
      kind: "updateLogin",
      requester,
      login,
      isGenerated: true,
      update: () =>
        changePassword(
          session,
          form,
          login,
          generateFieldPassword(session, target.maxPasswordLength)
        ),
      saveAsNew: () => showGeneratedLogin(session, target, list),
      previous: list,
    }),
  })
  return list
}

async function changePassword(
  session: ProviderSession,
  form: CredentialForm,
  login: Login,
  newPassword: string
): Promise<Step> {
  await session.updateLogin(login, { password: newPassword })
  // A typed password can be a temporary one, and the site may have just refused the stored one.
  const keepsField = getTypedValue(form, "password") !== "" || wasChangedRecently(session, login)
  const password = keepsField ? "" : login.password
  const values = assignValues(form, { username: login.username, password, newPassword })
  return completeFill(session, login, { kind: "form", values })
}

function wasChangedRecently({ services }: ProviderSession, { history }: Login): boolean {
  const entry = history.find(({ kind }) => kind === "password")
  return !!entry && services.clock.getTime() - Date.parse(entry.replacedAt) < RECENT_CHANGE_MS
}
