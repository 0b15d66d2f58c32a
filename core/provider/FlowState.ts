// Each state holds what the sheet shows, and one function for each thing that the user can do.

import type { WebOrigin } from "@core/matching/parseOrigin"
import type { KeyFailure, KeySlot } from "@core/vault/keys/KeyStore"
import type { Login, Passkey } from "@core/vault/model"

import type { Requester } from "./callers/Requester"
import type { CallingApp } from "./CredentialRequest"
import type { CredentialErrorName, CredentialResponse } from "./CredentialResponse"

export type Step = FlowState | { kind: "finished"; response: CredentialResponse }
export type Transition<Parameters extends unknown[] = []> = (
  ...parameters: Parameters
) => Step | Promise<Step>

export type LoginDraft = Pick<Login, "title" | "username" | "password">
type UnlockFailure = Exclude<KeyFailure["kind"], "cancelled">
export type TextKind = "username" | "password" | "code"

interface StateProperties {
  opening: object
  unlockFailed: { failure: UnlockFailure; unlock: Transition<[KeySlot]> }
  vaultUnavailable: { reason: "noVault" | "keyLost" | "corrupted" | "newerFormat" }
  /** A save failed before there was another state to show the failure in. */
  saveFailed: { retry: Transition }

  chooseAccount: {
    requester: Requester
    purpose: "signIn" | "code" | "changePassword"
    accounts: { item: Login | Passkey; choose: Transition }[]
    search?: Transition
    createLogin?: Transition
  }
  search: {
    query: string
    /** The first of `matchCount` results. */
    logins: Login[]
    matchCount: number
    setQuery: (query: string) => FlowState
    choose: Transition<[Login]>
  }
  confirmFill: {
    requester: Requester
    login: Login
    /** True when the only concern is a plain `http` page. */
    isMatch: boolean
    hasUnexpectedCertificate: boolean
    fillOnce: Transition
    fillAndRemember?: Transition
    trustBrowser?: Transition
  }
  trustBrowser: {
    app: CallingApp
    origin: WebOrigin
    hasUnexpectedCertificate: boolean
    trust: Transition
  }
  chooseText: { login: Login; textKinds: TextKind[]; choose: Transition<[TextKind]> }

  newLogin: {
    requester: Requester
    /** True when the password is generated, and filled after it is saved. */
    isGenerated: boolean
    draft: LoginDraft
    isEdited: boolean
    missingFields: (keyof LoginDraft)[]
    edit: (changes: Partial<LoginDraft>) => FlowState
    save: Transition
  }
  confirmDiscard: { keepEditing: Transition; discard: Transition }
  updateLogin: {
    requester: Requester
    login: Login
    isGenerated: boolean
    update: Transition
    saveAsNew?: Transition
  }

  savePasskey: {
    rpId: string
    userName: string
    login: Login | null
    hasEarlierPasskey: boolean
    save: Transition
    changeLogin?: Transition
  }
  choosePasskeyLogin: { logins: Login[]; choose: Transition<[Login | null]> }
  passkeyUnavailable: { reason: "notFound" | "alreadySaved" | "deviceBound"; rpId: string }
  callerRefused: { requester: Requester; rpId: string }
  siteUnreachable: { requester: Requester; rpId: string; retry: Transition }

  enabled: { finish: Transition }
}

export type StateOf<Kind extends keyof StateProperties> = StateProperties[Kind] & {
  kind: Kind
  /** The state that the back button returns to. */
  previous?: FlowState
  /** The caller receives this error instead of a cancellation when the user closes the sheet. */
  errorName?: CredentialErrorName
}

export type FlowState = { [Kind in keyof StateProperties]: StateOf<Kind> }[keyof StateProperties]

export function getCloseResponse({ errorName }: FlowState): CredentialResponse {
  return errorName ? { kind: "error", name: errorName } : { kind: "cancelled" }
}

export function finishWith(response: CredentialResponse): Step {
  return { kind: "finished", response }
}
