import type { Caller, RequestOf } from "../CredentialRequest"
import { type CredentialForm, getTypedValue } from "./CredentialForm"
import { readForms } from "./readForms"

// Some browsers report the bullets that a password field displays instead of its text.
const MASKED_TEXT = /^[•●*]+.?$/

export interface Submission {
  caller: Caller
  username: string
  password: string
  /** From a change-password form. It identifies the login when the form has no username. */
  previousPassword?: string
}

/** Returns the last password that the user submitted, with its username. */
export function readSubmission({ app, steps }: RequestOf<"saveForm">): Submission | null {
  const newestForms = steps.flatMap((fields) => readForms({ app, fields })).reverse()
  const form = newestForms.find((candidate) => getSubmittedPassword(candidate) !== "")
  if (!form) return null

  const usernames = [form, ...newestForms]
    .filter(({ caller }) => caller.origin === form.caller.origin)
    .map((candidate) => getTypedValue(candidate, "username").trim())
  return {
    caller: form.caller,
    username: usernames.find((username) => username !== "") ?? "",
    password: getSubmittedPassword(form),
    previousPassword: getTypedValue(form, "password") || undefined,
  }
}

function getSubmittedPassword(form: CredentialForm): string {
  const password = getTypedValue(form, "newPassword") || getTypedValue(form, "password")
  return MASKED_TEXT.test(password) ? "" : password
}
