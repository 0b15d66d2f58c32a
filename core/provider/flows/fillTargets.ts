import { generateTotpCode } from "@core/totp/generateTotpCode"
import type { Login } from "@core/vault/model"

import { identifyRequester, type Requester } from "../callers/Requester"
import type { Caller } from "../CredentialRequest"
import type { CredentialResponse } from "../CredentialResponse"
import { finishWith, type StateOf, type Step, type Transition } from "../FlowState"
import { assignValues } from "../forms/assignValues"
import {
  type CredentialForm,
  getMaxPasswordLength,
  getTypedValue,
  hasRole,
  isPasswordField,
} from "../forms/CredentialForm"
import type { ProviderSession } from "../ProviderSession"

/** Where a chosen login goes. */
export interface FillTarget {
  requester: Requester
  purpose: StateOf<"chooseAccount">["purpose"]
  /** Starts the username of a new login. */
  typedUsername?: string
  /** Limits a generated password. */
  maxPasswordLength?: number
  /** Returns false for a login that has nothing to put there. */
  acceptsLogin: (login: Login) => boolean
  fill: Transition<[Login]>
}

export function createFormTarget(session: ProviderSession, form: CredentialForm): FillTarget {
  const isCodeFocused = form.fields.some(
    ({ isFocused, role }) => isFocused && role === "oneTimeCode"
  )
  const hasPasswordField = form.fields.some(isPasswordField)
  const needsCode = isCodeFocused || (!hasPasswordField && !hasRole(form, "username"))

  return {
    requester: identifyRequester(session.vault, form.caller),
    purpose: needsCode ? "code" : "signIn",
    typedUsername: getTypedValue(form, "username"),
    maxPasswordLength: getMaxPasswordLength(form),
    acceptsLogin({ username, password, totp }) {
      if (needsCode) return totp !== null
      return hasPasswordField ? password !== "" : username !== ""
    },
    fill(login) {
      const values = assignValues(form, {
        username: login.username,
        password: login.password,
        // Sign-in forms also declare a new password, to turn the browser's autofill off.
        newPassword: hasRole(form, "password") ? "" : login.password,
        oneTimeCode: getCurrentCode(session, login),
      })
      if (hasPasswordField && !hasRole(form, "oneTimeCode")) copyCode(session, login)
      return completeFill(session, login, { kind: "form", values })
    },
  }
}

export function createPasswordTarget(session: ProviderSession, caller: Caller): FillTarget {
  return {
    requester: identifyRequester(session.vault, caller),
    purpose: "signIn",
    acceptsLogin: ({ password }) => password !== "",
    fill(login) {
      const { username, password } = login
      copyCode(session, login)
      return completeFill(session, login, { kind: "password", username, password })
    },
  }
}

export function createCodeTarget(session: ProviderSession, caller: Caller): FillTarget {
  return {
    requester: identifyRequester(session.vault, caller),
    purpose: "code",
    acceptsLogin: ({ totp }) => totp !== null,
    fill: (login) =>
      completeFill(session, login, { kind: "text", text: getCurrentCode(session, login) }),
  }
}

/** Returns an empty string for a login without a TOTP secret. */
export function getCurrentCode({ services }: ProviderSession, { totp }: Login): string {
  return totp ? generateTotpCode(services.crypto, totp, services.clock.getTime() / 1000) : ""
}

export function completeFill(
  session: ProviderSession,
  login: Login,
  response: CredentialResponse
): Step {
  session.recordUse(login.id)
  return finishWith(response)
}

/** The site asks for the code next, and pasting it needs no second prompt. */
function copyCode(session: ProviderSession, login: Login): void {
  const code = getCurrentCode(session, login)
  if (code !== "") session.services.copyCode(code, session.vault.settings.clipboardClearSeconds)
}
