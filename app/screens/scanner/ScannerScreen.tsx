import { type ReactElement, useState } from "react"

import { Button } from "@app/components/base/Button"
import { t } from "@app/i18n/translate"
import { SetupCodeFlow } from "@app/screens/authenticator/SetupCodeFlow"
import { TransferPreview } from "@app/screens/authenticator/TransferPreview"
import { CrossDeviceFlow } from "@app/screens/crossDevice/CrossDeviceFlow"
import type { ScannedCode } from "@core/scanner/classifyScannedText"
import { addTransferPart, isTransferComplete, type Transfer } from "@core/totp/transfer"
import type { TotpSecret } from "@core/vault/model"

import { CodeScanner } from "./CodeScanner"
import { ScanMessage, type ScanRejection } from "./ScanMessage"
import { TransferProgress } from "./TransferProgress"

type ScannerState =
  | { kind: "scanning"; rejection: ScanRejection | null; transfer: Transfer | null }
  | { kind: "setup"; totp: TotpSecret }
  | { kind: "transferPreview"; transfer: Transfer }
  | { kind: "crossDevice"; code: string }

const INITIAL_STATE: ScannerState = { kind: "scanning", rejection: null, transfer: null }

/** Each flow is a state of this screen, because a scanned code must not enter a route. */
export function ScannerScreen(): ReactElement {
  const [state, setState] = useState(INITIAL_STATE)

  if (state.kind === "setup") return <SetupCodeFlow totp={state.totp} />
  if (state.kind === "transferPreview") return <TransferPreview transfer={state.transfer} />
  if (state.kind === "crossDevice") {
    return <CrossDeviceFlow code={state.code} onScanAgain={() => setState(INITIAL_STATE)} />
  }

  const { rejection, transfer } = state
  return (
    <CodeScanner
      title={t("scanner.title")}
      onScan={(code) => setState((currentState) => getNextState(currentState, code))}
      footer={
        transfer && (
          <Button
            preset="secondary"
            label={t("authenticator.transfer.continueEarly")}
            onPress={() => setState({ kind: "transferPreview", transfer })}
          />
        )
      }
    >
      {transfer && !rejection ? (
        <TransferProgress transfer={transfer} />
      ) : (
        <ScanMessage hint={t("scanner.hint")} rejection={rejection} />
      )}
    </CodeScanner>
  )
}

function getNextState(state: ScannerState, code: ScannedCode): ScannerState {
  // A second code in the same frame must not replace the flow that the first one started.
  if (state.kind !== "scanning") return state

  switch (code.kind) {
    case "setup":
      return code
    case "approval":
    case "extension":
      return { kind: "crossDevice", code: code.code }
    case "transfer": {
      const transfer = addTransferPart(state.transfer, code.part)
      if (isTransferComplete(transfer)) return { kind: "transferPreview", transfer }
      return { kind: "scanning", rejection: null, transfer }
    }
    default:
      return { ...state, rejection: code.kind }
  }
}
