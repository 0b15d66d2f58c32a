import { type ReactElement, useState } from "react"

import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { SetupCodeFlow } from "@app/screens/authenticator/SetupCodeFlow"
import { useSaveTotp } from "@app/screens/authenticator/useSaveTotp"
import { useSetupCodes, useVaultStore } from "@app/stores/storeContexts"
import type { ScannedCode } from "@core/scanner/classifyScannedText"
import type { TotpSecret } from "@core/vault/model"
import { findLogin } from "@core/vault/operations"

import { CodeScanner } from "./CodeScanner"
import { ScanMessage, type ScanRejection } from "./ScanMessage"

/** The scanner behind "Add 2FA", which accepts only a setup code. */
export function TotpScannerScreen({ navigation, route }: ScreenProps<"TotpScanner">): ReactElement {
  const target = route.params
  const setupCodes = useSetupCodes()
  const vaultStore = useVaultStore()
  const saveTotp = useSaveTotp()
  const [rejection, setRejection] = useState<ScanRejection | null>(null)
  const [unassignedTotp, setUnassignedTotp] = useState<TotpSecret | null>(null)

  function acceptTotp(totp: TotpSecret): void {
    if (target.kind === "editor") {
      setupCodes.sendToField(target.fieldId, totp)
      navigation.goBack()
    } else if (findLogin(vaultStore.vault, target.itemId)?.totp) {
      // A link that opened over this screen has given the login a secret.
      setUnassignedTotp(totp)
    } else if (saveTotp(target.itemId, totp)) {
      navigation.goBack()
    }
  }

  function handleScan(code: ScannedCode): void {
    switch (code.kind) {
      case "setup":
        return acceptTotp(code.totp)
      case "approval":
      case "extension":
      case "transfer":
        return setRejection("notSetupCode")
      default:
        return setRejection(code.kind)
    }
  }

  if (unassignedTotp) return <SetupCodeFlow totp={unassignedTotp} />
  return (
    <CodeScanner title={t("authenticator.add")} onScan={handleScan}>
      <ScanMessage hint={t("scanner.setupHint")} rejection={rejection} />
    </CodeScanner>
  )
}
