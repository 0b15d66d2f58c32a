import { createElement } from "react"
import { AppRegistry } from "react-native"

import { App } from "@app/App"
import { CredentialSheetRoot } from "@app/provider/CredentialSheetRoot"
import { blockScreenCapture } from "@app/services/native/blockScreenCapture"
import { createNativeRequestService } from "@app/services/native/createNativeRequestService"
import { createNativeServices } from "@app/services/native/createNativeServices"

const services = createNativeServices()

// Metro evaluates a named import at its first use, so neither root loads the other's screens.
AppRegistry.registerComponent("Fernkey", () => {
  blockScreenCapture()
  return () => createElement(App, { services })
})

AppRegistry.registerComponent("FernkeyCredentialSheet", () => {
  const requests = createNativeRequestService()
  return ({ requestId }: { requestId: string }) =>
    createElement(CredentialSheetRoot, { services, requests, requestId })
})
