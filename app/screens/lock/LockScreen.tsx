import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { useSession } from "@app/stores/storeContexts"

import { FirstRunView } from "./FirstRunView"
import { KeyInvalidatedView } from "./KeyInvalidatedView"
import { UnlockView } from "./UnlockView"
import { CorruptedView, NewerFormatView } from "./UnreadableVaultViews"

/** The screen for every state in which the vault is not open. */
export const LockScreen = observer(function LockScreen(): ReactElement | null {
  const { state } = useSession()
  switch (state.kind) {
    case "noVault":
      return <FirstRunView />
    case "locked":
      return <UnlockView promptsOnOpen={state.promptsOnOpen} />
    case "keyInvalidated":
      return <KeyInvalidatedView />
    case "corrupted":
      return <CorruptedView />
    case "newerFormat":
      return <NewerFormatView />
    case "unlocked":
      return null
  }
})
