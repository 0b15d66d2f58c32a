import { BackHandler } from "react-native"

import type { CredentialRequestService } from "@app/services/CredentialRequestService"
import androidRequests from "@app/specs/NativeFernkeyCredentialRequests"

export function createNativeRequestService(): CredentialRequestService {
  const requests = androidRequests
  if (!requests) throw new Error("FernkeyCredentialRequests exists only on Android")
  return {
    getRequest: (requestId) => requests.getRequest(requestId),
    sendResponse: (requestId, response) =>
      requests.sendResponse(requestId, JSON.stringify(response)),
    fetchWellKnownFile: (url) => requests.fetchWellKnownFile(url),

    subscribeToBackPress(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener()
        // Keeps the event from the main app's navigator.
        return true
      })
      return () => subscription.remove()
    },
  }
}
