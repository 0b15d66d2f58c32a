import { type ReactElement, useEffect } from "react"
import { StyleSheet, View } from "react-native"
import HeartPulse from "lucide-react-native/icons/heart-pulse"
import Plus from "lucide-react-native/icons/plus"
import { observer } from "mobx-react-lite"

import { Button } from "@app/components/base/Button"
import { Header } from "@app/components/base/Header"
import { ProgressBar } from "@app/components/base/ProgressBar"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { useCheckup } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"

import { CheckupResults } from "./CheckupResults"

export const CheckupScreen = observer(function CheckupScreen({
  navigation,
}: ScreenProps<"Checkup">): ReactElement {
  const checkup = useCheckup()
  const { report } = checkup
  useEffect(() => checkup.start(), [checkup])

  if (!report) {
    return (
      <Screen header={<Header />} title={t("checkup.title")}>
        <StateView icon={HeartPulse} title={t("checkup.checking")} message={t("checkup.privacy")}>
          <View style={styles.progress}>
            <ProgressBar label={t("checkup.checking")} progress={checkup.progress ?? 0} />
          </View>
        </StateView>
      </Screen>
    )
  }

  if (report.loginCount === 0) {
    return (
      <Screen
        header={<Header />}
        title={t("checkup.title")}
        footer={
          <Button
            icon={Plus}
            label={t("vault.add.login")}
            onPress={() => navigation.navigate("LoginEditor")}
          />
        }
      >
        <StateView
          icon={HeartPulse}
          title={t("checkup.empty.title")}
          message={t("checkup.empty.message")}
        />
      </Screen>
    )
  }

  return <CheckupResults report={report} />
})

const styles = StyleSheet.create({ progress: { paddingHorizontal: spacing.xxxl } })
