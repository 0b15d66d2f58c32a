import { action, makeObservable, observable } from "mobx"

import { hasSetupCodeScheme } from "@core/totp/parseTotpInput"
import type { TotpSecret } from "@core/vault/model"

type TotpListener = (totp: TotpSecret) => void

/** Passes 2FA secrets between screens, because routes must not carry them. */
export class SetupCodeStore {
  /** An `otpauth://` link that waits for the vault to be unlocked. */
  pendingLink: string | null = null
  private readonly fieldListeners = new Map<string, TotpListener>()

  constructor() {
    makeObservable(this, { pendingLink: observable, receiveLink: action, clearLink: action })
  }

  /** Ignores every other scheme: only the camera starts a cross-device flow. */
  receiveLink(url: string): void {
    if (hasSetupCodeScheme(url)) this.pendingLink = url
  }

  clearLink(): void {
    this.pendingLink = null
  }

  /** Registers an editor's 2FA field, and returns the function that unregisters it. */
  registerField(fieldId: string, listener: TotpListener): () => void {
    this.fieldListeners.set(fieldId, listener)
    return () => this.fieldListeners.delete(fieldId)
  }

  sendToField(fieldId: string, totp: TotpSecret): void {
    this.fieldListeners.get(fieldId)?.(totp)
  }
}
