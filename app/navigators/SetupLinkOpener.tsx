import { useEffect } from "react"
import { StackActions, useNavigation } from "@react-navigation/native"
import { observer } from "mobx-react-lite"

import { useSession, useSetupCodes } from "@app/stores/storeContexts"

/** Opens the pending `otpauth://` link over the current screen, once the vault is unlocked. */
export const SetupLinkOpener = observer(function SetupLinkOpener(): null {
  const navigation = useNavigation()
  const { autoLock, vaultStore } = useSession()
  const { pendingLink } = useSetupCodes()
  // A link arrives before the app is active, and so before auto-lock has decided.
  const canOpenLink = pendingLink !== null && vaultStore !== null && autoLock.appState === "active"

  useEffect(() => {
    if (canOpenLink) navigation.dispatch(StackActions.push("SetupLink"))
  }, [canOpenLink, navigation])

  return null
})
