import { ScrollView, StyleSheet } from "react-native"
import Plus from "lucide-react-native/icons/plus"
import Vault from "lucide-react-native/icons/vault"
import type { ReactElement } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Button } from "@app/components/base/Button"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { AutofillReminder } from "@app/screens/autofill/AutofillReminder"
import { spacing } from "@app/theme/tokens"

export function EmptyVault({ onAdd }: { onAdd: () => void }): ReactElement {
  const navigation = useAppNavigation()
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <StateView
        icon={Vault}
        hasItemTiles
        title={t("vault.empty.title")}
        message={t("vault.empty.message")}
      >
        <Button icon={Plus} label={t("vault.empty.add")} onPress={onAdd} style={styles.addButton} />
        <Button
          preset="text"
          label={t("vault.empty.import")}
          onPress={() => navigation.navigate("ImportItems")}
        />
      </StateView>
      <AutofillReminder />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  addButton: { marginHorizontal: spacing.xxxl },
})
