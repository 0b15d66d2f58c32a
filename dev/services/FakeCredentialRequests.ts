import { action, makeObservable, observableRef } from "mobx"

import type { CredentialRequestService } from "@app/services/CredentialRequestService"
import privilegedBrowsers from "@core/provider/callers/privilegedBrowsers.json"
import type { CallingApp, CredentialRequest } from "@core/provider/CredentialRequest"
import type { CredentialResponse } from "@core/provider/CredentialResponse"
import type { HttpResponse } from "@core/provider/ProviderServices"

import type { FakeDevice } from "./FakeDevice"

export const CHROME: CallingApp = {
  packageName: "com.android.chrome",
  label: "Chrome",
  certificateHashes: privilegedBrowsers["com.android.chrome"],
}

interface PendingRequest {
  id: string
  json: string
  resolve: (response: CredentialResponse) => void
}

/** Stands in for the Android activity that hosts the sheet, and for the sites that it asks. */
export class FakeCredentialRequests implements CredentialRequestService {
  pendingRequest: PendingRequest | null = null
  /** By URL. Every other URL answers 404. */
  readonly wellKnownFiles = new Map<string, HttpResponse>()
  readonly fetchedUrls: string[] = []
  private readonly backPressListeners = new Set<() => void>()
  private requestCount = 0

  constructor(private readonly device: FakeDevice) {
    makeObservable(this, {
      pendingRequest: observableRef,
      sendRequest: action,
      sendResponse: action,
    })
  }

  /** Opens the sheet, and resolves with its response. */
  sendRequest(request: CredentialRequest): Promise<CredentialResponse> {
    this.pendingRequest?.resolve({ kind: "cancelled" })
    this.requestCount += 1
    return new Promise((resolve) => {
      this.pendingRequest = {
        id: String(this.requestCount),
        json: JSON.stringify(request),
        resolve,
      }
    })
  }

  getRequest(requestId: string): Promise<string> {
    return this.pendingRequest?.id === requestId
      ? Promise.resolve(this.pendingRequest.json)
      : Promise.reject(new Error(`Unknown requestId ${requestId}`))
  }

  sendResponse(requestId: string, response: CredentialResponse): void {
    if (this.pendingRequest?.id !== requestId) return
    this.pendingRequest.resolve(response)
    this.pendingRequest = null
  }

  subscribeToBackPress(listener: () => void): () => void {
    this.backPressListeners.add(listener)
    return () => this.backPressListeners.delete(listener)
  }

  pressBack(): void {
    this.backPressListeners.forEach((listener) => listener())
  }

  readonly fetchWellKnownFile = (url: string): Promise<HttpResponse> => {
    this.fetchedUrls.push(url)
    if (this.device.isOffline) return Promise.reject(new Error(`No network for ${url}`))
    return Promise.resolve(this.wellKnownFiles.get(url) ?? { status: 404, body: "" })
  }
}
