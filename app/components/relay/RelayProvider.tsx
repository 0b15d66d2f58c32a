import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import CloudOff from "lucide-react-native/icons/cloud-off"

import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { BackToVaultButton } from "@app/components/vault/BackToVaultButton"
import { t } from "@app/i18n/translate"
import type { Relay } from "@app/services/RelayService"
import { useServices } from "@app/services/ServicesContext"
import { createRequiredContext } from "@app/utils/createRequiredContext"

const [RelayContext, useRelay] = createRequiredContext<Relay>("Relay")

export { useRelay }

/** Gives one screen the relay and a query cache. Locking unmounts it, which empties the cache. */
export function RelayProvider({ children }: { children: ReactNode }): ReactElement {
  const [relay] = useState(useServices().relay.loadRelay)
  const [queryClient] = useState(createQueryClient)
  useEffect(() => () => queryClient.clear(), [queryClient])

  if (!relay) return <NotConfiguredView />
  return (
    <RelayContext value={relay}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RelayContext>
  )
}

function createQueryClient(): QueryClient {
  // A failure is shown at once with "Try again", so no request is paused or repeated unseen.
  const options = { networkMode: "always", retry: false, gcTime: Infinity } as const
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  })
}

function NotConfiguredView(): ReactElement {
  return (
    <Screen header={<Header />} footer={<BackToVaultButton />}>
      <StateView
        icon={CloudOff}
        tone="info"
        title={t("crossDevice.notConfigured.title")}
        message={t("crossDevice.notConfigured.message")}
      />
    </Screen>
  )
}
