import {
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  startAuthentication,
  startRegistration,
} from "@simplewebauthn/browser"

import { postJson } from "./postJson"
import { showState } from "./showState"

export async function registerPasskey(): Promise<void> {
  showState("pending")
  try {
    const response = await postJson("/passkeys/registration/options")
    const optionsJSON = (await response.json()) as PublicKeyCredentialCreationOptionsJSON
    await postJson("/passkeys/registration", await startRegistration({ optionsJSON }))
    showState("added")
  } catch (error) {
    const isDuplicate = error instanceof Error && error.name === "InvalidStateError"
    showState(isDuplicate ? "duplicate" : "failed")
  }
}

export async function signInWithPasskey(): Promise<void> {
  showState("pending")
  try {
    const response = await postJson("/passkeys/authentication/options")
    const optionsJSON = (await response.json()) as PublicKeyCredentialRequestOptionsJSON
    await postJson("/passkeys/authentication", await startAuthentication({ optionsJSON }))
    location.assign("/account")
  } catch (error) {
    const isCancelled = error instanceof Error && error.name === "NotAllowedError"
    showState(isCancelled ? "cancelled" : "failed")
  }
}
