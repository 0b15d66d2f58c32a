import type { CredentialResponse } from "@core/provider/CredentialResponse"
import type { FetchWellKnownFile } from "@core/provider/ProviderServices"

/** Connects the credential sheet to the Android activity that hosts it. */
export interface CredentialRequestService {
  /** Resolves with a `CredentialRequest` as JSON that is not yet validated. */
  getRequest: (requestId: string) => Promise<string>
  sendResponse: (requestId: string, response: CredentialResponse) => void
  /** Android's Back button. Returns the function that unsubscribes `listener`. */
  subscribeToBackPress: (listener: () => void) => () => void
  fetchWellKnownFile: FetchWellKnownFile
}
