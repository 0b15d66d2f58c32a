import { action, makeObservable, observableRef } from "mobx"

import { encodeBase64Url } from "@core/crypto/bytes"
import { getMatchingDomains } from "@core/matching/domains"
import type { CredentialRequest, ViewField } from "@core/provider/CredentialRequest"
import type { CredentialResponse } from "@core/provider/CredentialResponse"
import { readForms } from "@core/provider/forms/readForms"
import { readSubmission } from "@core/provider/forms/readSubmission"
import { collectClientData } from "@core/webauthn/client/clientData"
import { parseRequestOptions } from "@core/webauthn/client/parseOptions"
import type { FakeServices } from "@dev/services/createFakeServices"
import { CHROME, type FakeCredentialRequests } from "@dev/services/FakeCredentialRequests"

import type { BrowserMessage, PageMessage, PasskeyMessage } from "./bridgeMessages"

export interface Choice {
  label: string
  detail?: string
  select: () => void
}

export interface SystemDialog {
  title: string
  choices: Choice[]
}

interface Page {
  origin: string
  send: (message: BrowserMessage) => void
}

/** Stands in for Chrome and Android's services: it suggests from the index and opens the sheet. */
export class PhoneBrowser {
  suggestions: Choice[] = []
  dialog: SystemDialog | null = null
  private submittedSteps: ViewField[][] = []
  private filledValues: string[] = []

  constructor(
    private readonly services: Pick<FakeServices, "autofill" | "crypto">,
    private readonly requests: FakeCredentialRequests
  ) {
    makeObservable(this, {
      suggestions: observableRef,
      dialog: observableRef,
      handleMessage: action,
      selectChoice: action,
    })
  }

  handleMessage(message: PageMessage, page: Page): void {
    this.suggestions = []
    switch (message.kind) {
      case "focus":
        // Android removes the typed text from a fill request.
        return this.suggestLogins(
          message.fields.map((field) => ({ ...field, webOrigin: page.origin, value: null })),
          page
        )
      case "submit":
        return this.offerSave(message.fields.map((field) => ({ ...field, webOrigin: page.origin })))
      case "createPasskey":
      case "getPasskey":
        return this.startCeremony(message, page)
    }
  }

  selectChoice({ select }: Choice): void {
    this.suggestions = []
    this.dialog = null
    select()
  }

  private suggestLogins(fields: ViewField[], page: Page): void {
    const structure = { app: CHROME, fields }
    const role = readForms(structure)
      .flatMap((form) => form.fields)
      .find(({ isFocused }) => isFocused)?.role
    if (!role) return

    const domains = getMatchingDomains(new URL(page.origin).hostname)
    const accounts = (this.services.autofill.readIndex()?.logins ?? [])
      .filter((login) => login.domains.some((domain) => domains.includes(domain)))
      .filter((login) => (role === "oneTimeCode" ? login.hasCode : login.hasPassword))
      .map(({ itemId, label, title }) => ({
        label,
        detail: title,
        select: () => void this.fillForm({ kind: "fillForm", ...structure, itemId }, page),
      }))
    const generate = {
      label: "Use a strong password",
      select: () => void this.fillForm({ kind: "fillNewPassword", ...structure }, page),
    }
    const search = {
      label: "Search Fernkey",
      select: () => void this.fillForm({ kind: "fillForm", ...structure }, page),
    }
    this.suggestions = [...(role === "newPassword" ? [generate] : []), ...accounts, search]
  }

  private async fillForm(request: CredentialRequest, page: Page): Promise<void> {
    const response = await this.requests.sendRequest(request)
    if (response.kind !== "form") return
    this.filledValues.push(...response.values.map(({ value }) => value))
    page.send({ kind: "fill", values: response.values })
  }

  /** As on Android, the prompt waits for a password and is skipped when nothing was typed. */
  private offerSave(fields: ViewField[]): void {
    this.submittedSteps = [...this.submittedSteps.slice(-1), fields]
    const request = { kind: "saveForm", app: CHROME, steps: this.submittedSteps } as const
    const submission = readSubmission(request)
    if (!submission) return

    const filledValues = ["", ...this.filledValues]
    this.submittedSteps = []
    this.filledValues = []
    if (filledValues.includes(submission.username) && filledValues.includes(submission.password)) {
      return
    }
    this.dialog = {
      title: "Save password to Fernkey?",
      choices: [
        { label: "Save", select: () => void this.requests.sendRequest(request) },
        { label: "Not now", select: () => undefined },
      ],
    }
  }

  /** As in Chrome, the provider gets only the hash of the client data. */
  private startCeremony(message: PasskeyMessage, { origin, send }: Page): void {
    const { challenge, requestedRpId } = parseRequestOptions(message.optionsJson)
    const type = message.kind === "createPasskey" ? "webauthn.create" : "webauthn.get"
    const clientData = collectClientData(this.services.crypto, { type, challenge, origin })
    const respond = (response: CredentialResponse): void =>
      send(convertPasskeyResponse(response, clientData.json))
    const request = {
      ...message,
      caller: { platform: "android", app: CHROME, origin },
      clientDataHash: encodeBase64Url(clientData.hash),
    } as const
    if (message.kind === "createPasskey") {
      return void this.requests.sendRequest(request).then(respond)
    }

    const rpId = requestedRpId ?? new URL(origin).hostname
    const accounts = (this.services.autofill.readIndex()?.passkeys ?? [])
      .filter((passkey) => passkey.rpId === rpId)
      .map(({ itemId, label }) => ({
        label,
        detail: "Passkey · Fernkey",
        select: () =>
          void this.requests.sendRequest({ ...request, kind: "getPasskey", itemId }).then(respond),
      }))
    this.dialog = {
      title: accounts.length > 0 ? `Sign in to ${rpId}` : `No passkey for ${rpId}`,
      choices: [...accounts, { label: "Cancel", select: () => respond({ kind: "cancelled" }) }],
    }
  }
}

function convertPasskeyResponse(
  response: CredentialResponse,
  clientDataJson: Uint8Array
): BrowserMessage {
  if (response.kind === "error") return { kind: "credentialError", name: response.name }
  if (response.kind !== "passkey") return { kind: "credentialError", name: "NotAllowedError" }

  const credential = JSON.parse(response.responseJson) as { response: { clientDataJSON: string } }
  credential.response.clientDataJSON = encodeBase64Url(clientDataJson)
  return { kind: "credential", credentialJson: JSON.stringify(credential) }
}
