import { StyleSheet, View } from "react-native"
import EyeOff from "lucide-react-native/icons/eye-off"
import Smartphone from "lucide-react-native/icons/smartphone"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { Header } from "@app/components/base/Header"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Logo } from "@app/components/base/Logo"
import { Screen } from "@app/components/base/Screen"
import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { spacing } from "@app/theme/tokens"

const PRIVACY_FACTS = [
  { name: "local", icon: Smartphone },
  { name: "noTracking", icon: EyeOff },
  { name: "network", icon: WifiOff },
] as const

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
  const { device } = useServices()
  return (
    <Screen header={<Header title={t("settings.about.title")} />}>
      <View style={styles.brand}>
        <Logo size={80} />
        <Text preset="title" style={styles.name}>
          {t("common.appName")}
        </Text>
        <Text preset="secondary">
          {t("settings.about.version", { version: device.appVersion })}
        </Text>
      </View>
      <Card title={t("settings.about.privacy")} hasTiles>
        {PRIVACY_FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`settings.about.${name}Title`)}
            subtitle={t(`settings.about.${name}Message`)}
          />
        ))}
      </Card>
      <Card>
        <ListRow
          title={t("settings.about.licenses")}
          onPress={() => navigation.navigate("Licenses")}
        />
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", paddingVertical: spacing.lg },
  name: { marginTop: spacing.md },
})
