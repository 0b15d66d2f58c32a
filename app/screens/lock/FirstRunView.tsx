import { StyleSheet, View } from "react-native"
import CloudOff from "lucide-react-native/icons/cloud-off"
import ScanLine from "lucide-react-native/icons/scan-line"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { IconTile } from "@app/components/base/IconTile"
import { Illustration } from "@app/components/base/Illustration"
import { ListRow } from "@app/components/base/ListRow"
import { Logo } from "@app/components/base/Logo"
import { Screen } from "@app/components/base/Screen"
import { Text } from "@app/components/base/Text"
import { useIsShortWindow } from "@app/hooks/useIsShortWindow"
import { useSensor } from "@app/hooks/useSensor"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { spacing } from "@app/theme/tokens"

import { NotEnrolledView } from "./NotEnrolledView"
import { useCreateVault } from "./useCreateVault"

export function FirstRunView(): ReactElement {
  const navigation = useAppNavigation()
  const sensor = useSensor()
  const isShortWindow = useIsShortWindow()
  const { createVault, isCreating, needsEnrolment } = useCreateVault()
  if (needsEnrolment) return <NotEnrolledView />

  const features = [
    { name: "noPassword", icon: sensor.icon },
    { name: "noCloud", icon: CloudOff },
    { name: "anyScreen", icon: ScanLine },
  ] as const

  return (
    <Screen
      footer={
        <>
          <Button label={t("lock.firstRun.create")} isLoading={isCreating} onPress={createVault} />
          <Button
            preset="text"
            label={t("lock.restore")}
            onPress={() => navigation.navigate("RestoreBackup")}
          />
        </>
      }
    >
      <View style={[styles.content, isShortWindow && styles.shortContent]}>
        <Illustration hasItemTiles>
          <Logo size={88} />
        </Illustration>
        <Text preset="title" role="heading" isCentered>
          {t("lock.firstRun.title")}
        </Text>
        <View>
          {features.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`lock.firstRun.${name}Title`)}
              subtitle={
                isShortWindow && name !== "noPassword"
                  ? undefined
                  : t(`lock.firstRun.${name}Message`)
              }
              style={[styles.feature, isShortWindow && styles.shortFeature]}
            />
          ))}
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, paddingTop: spacing.md },
  feature: { minHeight: 62, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  shortContent: { gap: spacing.md },
  shortFeature: { minHeight: 0 },
})
