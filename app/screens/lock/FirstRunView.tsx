import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import CloudOff from "lucide-react-native/icons/cloud-off"
import ScanLine from "lucide-react-native/icons/scan-line"

import { Button } from "@app/components/base/Button"
import { IconTile } from "@app/components/base/IconTile"
import { Illustration } from "@app/components/base/Illustration"
import { ListRow } from "@app/components/base/ListRow"
import { Logo } from "@app/components/base/Logo"
import { Screen } from "@app/components/base/Screen"
import { Text } from "@app/components/base/Text"
import { showErrorToast } from "@app/components/base/ToastHost"
import { useSensor } from "@app/hooks/useSensor"
import { useSystemStatus } from "@app/hooks/useSystemStatus"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { useSession } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"

import { NotEnrolledView } from "./NotEnrolledView"

export function FirstRunView(): ReactElement {
  const session = useSession()
  const sensor = useSensor()
  const biometricStatus = useSystemStatus(useServices().keyStore.getBiometricStatus)
  const [isCreating, setIsCreating] = useState(false)

  async function createVault(): Promise<void> {
    setIsCreating(true)
    try {
      const outcome = await session.create()
      if (outcome !== "ok" && outcome !== "cancelled") showErrorToast(t("lock.promptFailed"))
    } catch {
      showErrorToast(t("lock.firstRun.createFailed"))
    }
    setIsCreating(false)
  }

  if (biometricStatus?.isEnrolled === false) return <NotEnrolledView />

  const features = [
    { name: "noPassword", icon: sensor.icon },
    { name: "noCloud", icon: CloudOff },
    { name: "anyScreen", icon: ScanLine },
  ] as const

  return (
    <Screen
      footer={
        <>
          <Button
            label={t("lock.firstRun.create")}
            isLoading={isCreating}
            onPress={() => void createVault()}
          />
        </>
      }
    >
      <View style={styles.content}>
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
              subtitle={t(`lock.firstRun.${name}Message`)}
              style={styles.feature}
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
})
