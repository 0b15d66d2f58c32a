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
    return this.run(() => this.unlockAndHandleRequest())
  }

  /** Runs a transition of the current state. Never rejects: an error becomes the response. */
  async run(transition: Transition): Promise<void> {
    if (this.isBusy || this.isFinished) return
    this.hasSaveFailed = false
    try {
      let step = this.hasTimedOut() ? this.unlockAndHandleRequest() : transition()
      // A keystroke must apply synchronously, or the text field would lose its cursor.
      if (step instanceof Promise) {
        this.isBusy = true
        this.options.onChange()
        step = await step
      }
      this.enter(step)
    } catch (error) {
      if (error instanceof SaveError) this.hasSaveFailed = true
      else if (error instanceof WebAuthnError) this.finish({ kind: "error", name: error.name })
      else this.finish({ kind: "error", name: "UnknownError" })
    }
    this.isBusy = false
    if (!this.isFinished) this.options.onChange()
  }

  /** Like `cancel`, but asks first when text that the user typed would be lost. */
  close(): void {
    const { state } = this
    if (state.kind === "newLogin" && state.hasTypedText && !this.hasTimedOut()) {
      void this.run(() => ({ kind: "confirmDiscard", keepEditing: () => state, previous: state }))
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
    // The request can be cancelled while the prompt is open.
    if (this.isFinished) this.closeVault()
    return session
  }

  private hasTimedOut(): boolean {
    const idleTime = Math.abs(this.options.services.clock.getTime() - this.lastStepTime)
    return this.session !== null && idleTime > IDLE_TIMEOUT_MS
  }

  private enter(step: Step): void {
    if (step.kind === "finished") return this.finish(step.response)
    if (this.isFinished) return
    this.state = step
    this.lastStepTime = this.options.services.clock.getTime()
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
