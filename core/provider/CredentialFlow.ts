import type { OpenedVault } from "@core/vault/lifecycle"
import { WebAuthnError } from "@core/webauthn/WebAuthnError"

import { type CredentialRequest, parseCredentialRequest } from "./CredentialRequest"
import type { CredentialResponse } from "./CredentialResponse"
import { prepareRequest } from "./flows/prepareRequest"
import { unlockVault } from "./flows/unlockVault"
import {
  finishWith,
  type FlowState,
  getCloseResponse,
  type Step,
  type Transition,
} from "./FlowState"
import type { ProviderServices } from "./ProviderServices"
import { ProviderSession, SaveError } from "./ProviderSession"

/** An action after this long without one needs a new prompt. */
const IDLE_TIMEOUT_MS = 120_000

/** Their actions release no stored secret, and starting over would lose the user's text. */
const DRAFT_STATE_KINDS: FlowState["kind"][] = ["newLogin", "confirmDiscard"]

export interface CredentialFlowOptions {
  services: ProviderServices
  requestJson: string
  promptTitle: string
  onChange: () => void
  /** Called exactly once, after the vault is closed. */
  onResponse: (response: CredentialResponse) => void
}

/** Runs one request from its JSON to its response. It uses no timer, since JSContext has none. */
export class CredentialFlow {
  state: FlowState = { kind: "opening" }
  isBusy = false
  hasSaveFailed = false
  private isFinished = false
  private session: ProviderSession | null = null
  private lastStepTime = 0
  private readonly request: CredentialRequest | null

  constructor(private readonly options: CredentialFlowOptions) {
    this.request = parseCredentialRequest(options.requestJson)
    if (this.request?.kind === "configure") {
      this.state = { kind: "enabled", finish: () => finishWith({ kind: "done" }) }
    }
  }

  start(): Promise<void> {
    return this.runTransition(() => this.unlockAndHandleRequest())
  }

  /** Runs a transition of the current state. Never rejects: an error becomes the response. */
  async runTransition(transition: Transition): Promise<void> {
    if (this.isBusy || this.isFinished) return
    this.hasSaveFailed = false
    try {
      const needsPrompt = this.hasTimedOut() && !DRAFT_STATE_KINDS.includes(this.state.kind)
      let step = needsPrompt ? this.unlockAndHandleRequest() : transition()
      // A keystroke must apply synchronously, or the text field would lose its cursor.
      if (step instanceof Promise) {
        this.isBusy = true
        this.options.onChange()
        step = await step
      }
      this.enterStep(step)
    } catch (error) {
      if (error instanceof SaveError) this.showSaveFailure()
      else if (error instanceof WebAuthnError) this.finish({ kind: "error", name: error.name })
      else this.finish({ kind: "error", name: "UnknownError" })
    }
    this.isBusy = false
    if (!this.isFinished) this.options.onChange()
  }

  /** Returns to the previous state, and asks first when that discards an edit. */
  async goBack(): Promise<void> {
    const { previous } = this.state
    if (!previous) return
    if (hasEditedDraft(this.state)) this.confirmDiscard(() => previous)
    else await this.runTransition(() => previous)
  }

  /** Like `cancel`, but asks first when text that the user typed would be lost. */
  close(): void {
    if (hasEditedDraft(this.state) || hasSubmittedPassword(this.state)) {
      this.confirmDiscard(() => finishWith({ kind: "cancelled" }))
    } else {
      this.cancel()
    }
  }

  cancel(): void {
    this.finish(getCloseResponse(this.state))
  }

  private unlockAndHandleRequest(): Step | Promise<Step> {
    if (!this.request) return finishWith({ kind: "error", name: "TypeError" })
    if (this.request.kind === "configure") return this.state

    this.closeVault()
    const { services, promptTitle } = this.options
    const handleRequest = prepareRequest(this.request)
    return unlockVault(services, promptTitle, (openedVault) =>
      handleRequest(this.openSession(openedVault))
    )
  }

  private openSession(openedVault: OpenedVault): ProviderSession {
    const session = new ProviderSession(this.options.services, openedVault)
    this.session = session
    this.lastStepTime = this.options.services.clock.getTime()
    // The request can be cancelled while the prompt is open.
    if (this.isFinished) this.closeVault()
    return session
  }

  private hasTimedOut(): boolean {
    const idleTime = Math.abs(this.options.services.clock.getTime() - this.lastStepTime)
    return this.session !== null && idleTime > IDLE_TIMEOUT_MS
  }

  private enterStep(step: Step): void {
    if (step.kind === "finished") return this.finish(step.response)
    if (this.isFinished) return
    this.state = step
    // Only a prompt ends a timeout.
    if (!this.hasTimedOut()) this.lastStepTime = this.options.services.clock.getTime()
  }

  private confirmDiscard(discard: Transition): void {
    if (this.isBusy) return
    const previous = this.state
    this.hasSaveFailed = false
    this.enterStep({ kind: "confirmDiscard", keepEditing: () => previous, discard, previous })
    this.options.onChange()
  }

  private showSaveFailure(): void {
    if (this.state.kind === "opening") {
      this.enterStep({ kind: "saveFailed", retry: () => this.unlockAndHandleRequest() })
    } else {
      this.hasSaveFailed = true
    }
  }

  private finish(response: CredentialResponse): void {
    if (this.isFinished) return
    this.isFinished = true
    this.closeVault()
    this.options.onResponse(response)
  }

  private closeVault(): void {
    this.session?.close()
    this.session = null
    // A state refers to decrypted items.
    this.state = { kind: "opening" }
  }
}

function hasEditedDraft(state: FlowState): boolean {
  return state.kind === "newLogin" && state.isEdited
}

function hasSubmittedPassword(state: FlowState): boolean {
  return (state.kind === "newLogin" || state.kind === "updateLogin") && !state.isGenerated
}
