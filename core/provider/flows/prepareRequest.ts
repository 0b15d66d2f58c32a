import { parseCreationOptions, parseRequestOptions } from "@core/webauthn/client/parseOptions"
import { WebAuthnError } from "@core/webauthn/WebAuthnError"

import type { CredentialRequest } from "../CredentialRequest"
import type { Transition } from "../FlowState"
import { isPasswordField } from "../forms/CredentialForm"
import { readFocusedForm } from "../forms/readForms"
import { readSubmission } from "../forms/readSubmission"
import type { ProviderSession } from "../ProviderSession"
import { chooseLogin } from "./chooseLogin"
import { fillNewPassword } from "./fillNewPassword"
import { createCodeTarget, createFormTarget, createPasswordTarget } from "./fillTargets"
import { insertText } from "./insertText"
import { registerPasskey } from "./registerPasskey"
import { saveSubmission } from "./saveSubmission"
import { signInWithPasskey } from "./signInWithPasskey"

/**
 * Returns the step that follows the unlock. Throws `WebAuthnError` for a request that no vault
 * could satisfy, so that the user sees no prompt for it.
 */
export function prepareRequest(
  request: Exclude<CredentialRequest, { kind: "configure" }>
): Transition<[ProviderSession]> {
  switch (request.kind) {
    case "fillForm": {
      const form = readFocusedForm(request) ?? rejectRequest("fields has no focused field")
      return (session) => chooseLogin(session, createFormTarget(session, form), request.itemId)
    }
    case "fillNewPassword": {
      const form = readFocusedForm(request)
      if (!form?.fields.some(isPasswordField)) rejectRequest("fields has no focused password form")
      return (session) => fillNewPassword(session, form)
    }
    case "saveForm": {
      const submission = readSubmission(request) ?? rejectRequest("steps has no password value")
      return (session) => saveSubmission(session, submission)
    }
    case "savePassword":
      return (session) => saveSubmission(session, request)
    case "getPassword":
      return (session) =>
        chooseLogin(session, createPasswordTarget(session, request.caller), request.itemId)
    case "getOneTimeCode":
      return (session) =>
        chooseLogin(session, createCodeTarget(session, request.caller), request.itemId)
    case "createPasskey": {
      const options = parseCreationOptions(request.optionsJson)
      return (session) => registerPasskey(session, request, options)
    }
    case "getPasskey": {
      const options = parseRequestOptions(request.optionsJson)
      return (session) => signInWithPasskey(session, request, options)
    }
    case "insertText":
      return insertText
  }
}

function rejectRequest(message: string): never {
  throw new WebAuthnError("TypeError", message)
}
