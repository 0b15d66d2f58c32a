import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { RelayProvider } from "@app/components/relay/RelayProvider"
import { useVaultStore } from "@app/stores/storeContexts"

import { AccountView } from "./AccountView"
import { LinkView } from "./LinkView"

export const LinkedAccountScreen = observer(function LinkedAccountScreen(): ReactElement {
  const { linkedAccount } = useVaultStore().vault
  return (
    <RelayProvider>
      {linkedAccount ? <AccountView account={linkedAccount} /> : <LinkView />}
    </RelayProvider>
  )
})
