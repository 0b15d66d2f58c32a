import { createElement } from "react"
import { AppRegistry } from "react-native"

import { App } from "@app/App"
import { blockScreenCapture } from "@app/services/native/blockScreenCapture"
import { createNativeServices } from "@app/services/native/createNativeServices"

const services = createNativeServices()

AppRegistry.registerComponent("Fernkey", () => {
  blockScreenCapture()
  return () => createElement(App, { services })
})
