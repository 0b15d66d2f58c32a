import { generateUuid } from "@core/crypto/uuid"
import { getRegistrableDomain } from "@core/matching/domains"
import { generatePassword, MIN_PASSWORD_LENGTH } from "@core/passwords/generatePassword"
import { createLogin } from "@core/vault/items"
import type { Login } from "@core/vault/model"

import { getAppName } from "../callers/apps"
import { linkToRequester } from "../callers/matchLogins"
import type { Requester } from "../callers/Requester"
import {
  finishWith,
  type FlowState,
  type LoginDraft,
  type Step,
  type Transition,
} from "../FlowState"
import type { ProviderSession } from "../ProviderSession"
import type { FillTarget } from "./fillTargets"

interface NewLoginOptions {
  requester: Requester
  username: string
  password: string
  isGenerated: boolean
  /** Runs once the login is stored. */
  onSave: Transition<[Login]>
  previous?: FlowState
}

/** Shows an editable login that will be linked to the requester. */
export function showNewLogin(session: ProviderSession, options: NewLoginOptions): FlowState {
  const { requester, username, password, isGenerated, onSave, previous } = options
  const id = generateUuid(session.services.crypto)
  const initialDraft = { title: getDefaultTitle(requester), username, password }

  function showDraft(draft: LoginDraft, showsErrors: boolean): FlowState {
    const missingFields = findMissingFields(draft)
    return {
      kind: "newLogin",
      requester,
      isGenerated,
      draft,
      isEdited: draft !== initialDraft,
      missingFields: showsErrors ? missingFields : [],
      edit: (changes) => showDraft({ ...draft, ...changes }, showsErrors),
      save: () => (missingFields.length > 0 ? showDraft(draft, true) : saveDraft(draft)),
      previous,
    }
  }

  async function saveDraft(draft: LoginDraft): Promise<Step> {
    const unlinkedLogin = createLogin({
      id,
      createdAt: session.getTimestamp(),
      title: draft.title.trim(),
      username: draft.username.trim(),
      password: draft.password,
    })
    const login = { ...unlinkedLogin, ...linkToRequester(unlinkedLogin, requester) }
    await session.saveItem(login)
    return onSave(login)
  }

  return showDraft(initialDraft, false)
}

/** The login is stored before it is filled, so a site never has a password that the vault lacks. */
export function showGeneratedLogin(
  session: ProviderSession,
  { requester, typedUsername = "", maxPasswordLength, acceptsLogin, fill }: FillTarget,
  previous?: FlowState
): FlowState {
  return showNewLogin(session, {
    requester,
    username: typedUsername,
    password: generateFieldPassword(session, maxPasswordLength),
    isGenerated: true,
    // A login without a username has nothing for a form without a password field.
    onSave: (login) => (acceptsLogin(login) ? fill(login) : finishWith({ kind: "cancelled" })),
    previous,
  })
}

/** A field truncates longer text, and the site would then have another password than the vault. */
export function generateFieldPassword(session: ProviderSession, maxLength = Infinity): string {
  const options = session.vault.settings.generator
  const length = Math.max(MIN_PASSWORD_LENGTH, Math.min(options.length, maxLength))
  return generatePassword(session.services.crypto, { ...options, length }).slice(0, maxLength)
}

function findMissingFields({ title, password }: LoginDraft): (keyof LoginDraft)[] {
  const missingFields: (keyof LoginDraft)[] = []
  if (title.trim() === "") missingFields.push("title")
  if (password === "") missingFields.push("password")
  return missingFields
}

function getDefaultTitle(requester: Requester): string {
  if (requester.kind === "unknown") return ""
  if (requester.kind === "app") return getAppName(requester.app)
  return getRegistrableDomain(requester.origin.host) ?? requester.origin.host
}
