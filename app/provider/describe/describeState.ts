import type { FlowState } from "@core/provider/FlowState"

import {
  describeChooseAccount,
  describeChooseText,
  describeConfirmFill,
  describeSearch,
  describeTrustBrowser,
} from "./describeFillStates"
import {
  describeCallerRefused,
  describeChoosePasskeyLogin,
  describePasskeyUnavailable,
  describeSavePasskey,
  describeSiteUnreachable,
} from "./describePasskeyStates"
import {
  describeConfirmDiscard,
  describeNewLogin,
  describeSaveFailed,
  describeUpdateLogin,
} from "./describeSaveStates"
import {
  describeEnabled,
  describeOpening,
  describeUnlockFailed,
  describeVaultUnavailable,
} from "./describeVaultStates"
import type { SheetContent, SheetContext } from "./SheetContent"

/** Chooses the wording and the controls of `state`, for both platforms. */
export function describeState(state: FlowState, context: SheetContext): SheetContent {
  switch (state.kind) {
    case "opening":
      return describeOpening(context)
    case "unlockFailed":
      return describeUnlockFailed(state, context)
    case "vaultUnavailable":
      return describeVaultUnavailable(state, context)
    case "saveFailed":
      return describeSaveFailed(state)
    case "chooseAccount":
      return describeChooseAccount(state, context)
    case "search":
      return describeSearch(state)
    case "confirmFill":
      return describeConfirmFill(state)
    case "trustBrowser":
      return describeTrustBrowser(state, context)
    case "chooseText":
      return describeChooseText(state)
    case "newLogin":
      return describeNewLogin(state)
    case "confirmDiscard":
      return describeConfirmDiscard(state)
    case "updateLogin":
      return describeUpdateLogin(state)
    case "savePasskey":
      return describeSavePasskey(state, context)
    case "choosePasskeyLogin":
      return describeChoosePasskeyLogin(state)
    case "passkeyUnavailable":
      return describePasskeyUnavailable(state, context)
    case "callerRefused":
      return describeCallerRefused(state, context)
    case "siteUnreachable":
      return describeSiteUnreachable(state)
    case "enabled":
      return describeEnabled(state)
  }
}
