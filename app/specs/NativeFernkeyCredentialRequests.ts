import { type TurboModule, TurboModuleRegistry } from "react-native"

/** Android only. `requestId` is the only prop of the `FernkeyCredentialSheet` React root. */
export interface Spec extends TurboModule {
  /** Resolves with a `CredentialRequest` as JSON. Rejects when the activity is gone. */
  getRequest(requestId: string): Promise<string>
  /** Takes a `CredentialResponse` as JSON and finishes the activity. Ignores an unknown id. */
  sendResponse(requestId: string, responseJson: string): void
  /**
   * React Native's `fetch` always follows redirects. This HTTPS GET follows none and sends no
   * cookie. It rejects on a network error, after 5 s, and for a body above 256 KB.
   */
  fetchWellKnownFile(url: string): Promise<{ status: number; body: string }>
}

export default TurboModuleRegistry.get<Spec>("FernkeyCredentialRequests")
