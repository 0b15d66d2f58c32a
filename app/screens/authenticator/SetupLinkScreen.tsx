import { type ReactElement, useEffect, useState } from "react"
import TimerOff from "lucide-react-native/icons/timer-off"

import { Button } from "@app/components/base/Button"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { useSetupCodes } from "@app/stores/storeContexts"
import { parseTotpInput } from "@core/totp/parseTotpInput"

import { SetupCodeFlow } from "./SetupCodeFlow"

/** Consumes the pending `otpauth://` link. */
export function SetupLinkScreen({ navigation }: ScreenProps<"SetupLink">): ReactElement {
  const setupCodes = useSetupCodes()
  const [result] = useState(() => parseTotpInput(setupCodes.pendingLink ?? ""))
  useEffect(() => setupCodes.clearLink(), [setupCodes])

  if (result.kind === "ok") return <SetupCodeFlow totp={result.totp} />
  return (
    <Screen
      header={<Header preset="close" />}
      footer={
        <Button preset="secondary" label={t("common.done")} onPress={() => navigation.goBack()} />
      }
    >
      <StateView
        icon={TimerOff}
        tone="danger"
        title={t(`authenticator.error.${result.kind}`)}
        message={t("authenticator.linkError")}
      />
    </Screen>
  )
}
