import { type ReactElement, useEffect, useState } from "react"
import { StatusBar } from "react-native"

import { ErrorBoundary } from "./components/ErrorBoundary"
import { PrivacyOverlay } from "./components/PrivacyOverlay"
import { RootProviders } from "./components/RootProviders"
import { AppNavigator } from "./navigators/AppNavigator"
import { CrashScreen } from "./screens/lock/CrashScreen"
import type { PlatformServices } from "./services/PlatformServices"
import { CheckupStore } from "./stores/CheckupStore"
import { SessionStore } from "./stores/SessionStore"
import { SetupCodeStore } from "./stores/SetupCodeStore"
import { CheckupContext, SessionContext, SetupCodesContext } from "./stores/storeContexts"
import { useTheme } from "./theme/useTheme"

interface AppProps {
  services: PlatformServices
}

export function App({ services }: AppProps): ReactElement {
  const { isDark } = useTheme()
  const [setupCodes] = useState(() => new SetupCodeStore())

  useEffect(() => services.device.hideSplashScreen(), [services])
  // Outside the error boundary, so that a restart does not open the launch link again.
  useEffect(
    () => services.links.subscribe((url) => setupCodes.receiveLink(url)),
    [services, setupCodes]
  )

  return (
    <RootProviders services={services}>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      <ErrorBoundary
        subscribeToErrors={services.appLifecycle.subscribeToErrors}
        renderFallback={(reset) => <CrashScreen onRestart={reset} />}
      >
        <SetupCodesContext value={setupCodes}>
          <Session services={services} />
        </SetupCodesContext>
      </ErrorBoundary>
    </RootProviders>
  )
}

/** Locks the vault when it unmounts, which is how an unexpected error locks it. */
function Session({ services }: AppProps): ReactElement {
  const [session] = useState(() => new SessionStore(services))
  const [checkup] = useState(() => new CheckupStore(session))

  useEffect(() => {
    const stopAutoLock = session.autoLock.start()
    return () => {
      stopAutoLock()
      session.lock()
    }
  }, [session])

  return (
    <SessionContext value={session}>
      <CheckupContext value={checkup}>
        <AppNavigator />
      </CheckupContext>
      <PrivacyOverlay />
    </SessionContext>
  )
}
