import { type ReactElement, type ReactNode, useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import type { PlatformServices } from "@app/services/PlatformServices"
import { ServicesContext } from "@app/services/ServicesContext"
import { TickerContext } from "@app/stores/storeContexts"
import { Ticker } from "@app/stores/Ticker"

import { ToastHost } from "./base/ToastHost"

interface RootProvidersProps {
  services: PlatformServices
  children: ReactNode
}

/** The contexts that both React roots need. */
export function RootProviders({ services, children }: RootProvidersProps): ReactElement {
  const [ticker] = useState(() => new Ticker(services.clock))
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <TickerContext value={ticker}>{children}</TickerContext>
          </ServicesContext>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
