import { generatePassword } from "@core/passwords/generatePassword"
import type { Login } from "@core/vault/model"

import { findMatchingLogins } from "../callers/matchLogins"
import type { FlowState, Step } from "../FlowState"
import { assignValues } from "../forms/assignValues"
import { type CredentialForm, getTypedValue, hasRole } from "../forms/readForms"
import type { ProviderSession } from "../ProviderSession"
import { showLogins } from "./chooseLogin"
import { completeFill, createFormTarget } from "./fillTargets"
import { showGeneratedLogin } from "./newLogin"

/** Generates a password for a sign-up form or a change-password form. */
export function fillNewPassword(session: ProviderSession, form: CredentialForm): FlowState {
  const isChangeForm = hasRole(form, "password") && hasRole(form, "newPassword")
  if (!isChangeForm) return showGeneratedLogin(session, createFormTarget(session, form))

  const fields = form.fields.filter(({ role }) => role !== "password")
  const target = createFormTarget(session, { ...form, fields })
  const { requester } = target
  if (!findMatchingLogins(session.vault, requester).some(target.accepts)) {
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
      update: () => changePassword(session, form, login),
      saveAsNew: () => showGeneratedLogin(session, target, list),
      previous: list,
    }),
  })
  return list
}

async function changePassword(
  session: ProviderSession,
  form: CredentialForm,
  login: Login
): Promise<Step> {
  const newPassword = generatePassword(session.services.crypto, session.vault.settings.generator)
  await session.updateLogin(login, { password: newPassword })
  // A typed current password can be a temporary one from the site.
  const password = getTypedValue(form, "password") === "" ? login.password : ""
  const values = assignValues(form, { username: login.username, password, newPassword })
  return completeFill(session, login, { kind: "form", values })
}
