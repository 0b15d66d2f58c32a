import Check from "lucide-react-native/icons/check"
import Info from "lucide-react-native/icons/info"
import TextCursorInput from "lucide-react-native/icons/text-cursor-input"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { Header } from "@app/components/base/Header"
import { Notice } from "@app/components/base/Notice"
import { Screen } from "@app/components/base/Screen"
import { Spinner } from "@app/components/base/Spinner"
import { StateView } from "@app/components/base/StateView"
import { useSensor } from "@app/hooks/useSensor"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"

import { SystemSwitchRow } from "./SystemSwitchRow"
import { type SystemSwitch, useAutofillStatus } from "./useAutofillStatus"

export function AutofillSetupScreen({ navigation }: ScreenProps<"AutofillSetup">): ReactElement {
  const sensor = useSensor()
  const switches = useAutofillStatus()
  const nextSwitch = switches?.find(({ isEnabled }) => !isEnabled)
  const isComplete = switches !== null && !nextSwitch

  return (
    <Screen
      header={<Header />}
      footer={
        nextSwitch ? (
          <Button
            label={t(`autofill.setup.actions.${nextSwitch.setting}`)}
            onPress={nextSwitch.openSettings}
          />
        ) : (
          <Button label={t("common.done")} onPress={() => navigation.goBack()} />
        )
      }
    >
      <StateView
        icon={isComplete ? Check : TextCursorInput}
        hasItemTiles
        title={t(isComplete ? "autofill.setup.doneTitle" : "autofill.setup.title")}
        message={
          isComplete
            ? t("autofill.setup.doneMessage", { sensor: sensor.name })
            : t("autofill.setup.message")
        }
      >
        {switches ? <SetupSteps switches={switches} /> : <Spinner />}
      </StateView>
    </Screen>
  )
}

function SetupSteps({ switches }: { switches: SystemSwitch[] }): ReactElement {
  const isIos = useServices().device.platform === "ios"
  const supportsPasskeys = isIos || switches.some(({ setting }) => setting === "credentialProvider")

  function getInstruction({ setting, isEnabled }: SystemSwitch): string | undefined {
    return isEnabled ? undefined : t(`autofill.setup.steps.${isIos ? "ios" : setting}`)
  }

  return (
    <>
      <Card hasTiles>
        {switches.map((step) => (
          <SystemSwitchRow key={step.setting} {...step} subtitle={getInstruction(step)} />
        ))}
      </Card>
      {!supportsPasskeys && (
        <Notice tone="info" icon={Info}>
          {t("autofill.setup.noPasskeys")}
        </Notice>
      )}
    </>
  )
}
