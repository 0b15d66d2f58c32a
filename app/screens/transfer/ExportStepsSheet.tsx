import { View } from "react-native"
import KeyRound from "lucide-react-native/icons/key-round"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Notice } from "@app/components/base/Notice"
import { Sheet } from "@app/components/base/Sheet"
import { Text } from "@app/components/base/Text"
import type { transfer } from "@app/i18n/en/transfer"
import { t } from "@app/i18n/translate"
import { createStyles } from "@app/theme/createStyles"
import { radii, spacing } from "@app/theme/tokens"

export type SourceApp = keyof typeof transfer.source

/** These apps store passkeys, and leave them out of their export files. */
const APPS_WITHOUT_PASSKEY_EXPORT: SourceApp[] = [
  "apple",
  "chrome",
  "dashlane",
  "lastPass",
  "nordPass",
  "onePassword",
]

interface ExportStepsSheetProps {
  app: SourceApp
  isOpen: boolean
  onClose: () => void
}

export function ExportStepsSheet({ app, ...sheetProps }: ExportStepsSheetProps): ReactElement {
  const styles = useStyles()
  const { name, steps } = t(`transfer.source.${app}`, { returnObjects: true })
  return (
    <Sheet
      {...sheetProps}
      title={t("transfer.import.hintTitle", { name })}
      footer={<Button preset="secondary" label={t("common.done")} onPress={sheetProps.onClose} />}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <Text preset="caption" weight="bold" color="primary">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
      {APPS_WITHOUT_PASSKEY_EXPORT.includes(app) && (
        <Notice tone="passkey" icon={KeyRound}>
          {t("transfer.import.noPasskeys", { name })}
        </Notice>
      )}
    </Sheet>
  )
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md, padding: spacing.xs },
  number: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 26,
    minHeight: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, paddingTop: spacing.xxs },
}))
