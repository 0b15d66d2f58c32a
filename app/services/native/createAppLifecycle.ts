import { AppState as NativeAppState } from "react-native"

import type { AppLifecycle, AppState } from "@app/services/PlatformServices"
import nativeDevice from "@app/specs/NativeFernkeyDevice"

export function createAppLifecycle(): AppLifecycle {
  const errorListeners = new Set<() => void>()
  const defaultErrorHandler = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // In a release build, the default handler ends the process after a fatal error.
    if (__DEV__ || !isFatal || errorListeners.size === 0) defaultErrorHandler(error, isFatal)
    if (isFatal) errorListeners.forEach((listener) => listener())
  })

  return {
    getState: () => toMainScreenState(NativeAppState.currentState),

    subscribe(listener) {
      const subscription = NativeAppState.addEventListener("change", (state) =>
        listener(toMainScreenState(state))
      )
      return () => subscription.remove()
    },

    subscribeToErrors(listener) {
      errorListeners.add(listener)
      return () => errorListeners.delete(listener)
    },
  }
}

/** React Native reports `active` for any React activity, the credential provider's included. */
function toMainScreenState(processState: string): AppState {
  if (processState === "active") return nativeDevice.isMainScreenResumed() ? "active" : "background"
  return processState === "background" ? "background" : "inactive"
}
