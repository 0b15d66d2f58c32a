import { StyleSheet, View } from "react-native"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { useIsShortWindow } from "@app/hooks/useIsShortWindow"
import { useSensor } from "@app/hooks/useSensor"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"

interface ReviewActionsProps {
  confirmLabel: string
  isConfirming: boolean
  onConfirm: () => void
  onDeny: () => void
}

/** On a small phone the buttons share a row, which keeps the warning above them in view. */
export function ReviewActions(props: ReviewActionsProps): ReactElement {
  const { confirmLabel, isConfirming, onConfirm, onDeny } = props
  const sensor = useSensor()
  const isShortWindow = useIsShortWindow()
  return (
    <View style={[styles.actions, isShortWindow && styles.row]}>
      <Button
        label={confirmLabel}
        icon={sensor.icon}
        isLoading={isConfirming}
        onPress={onConfirm}
        style={isShortWindow && styles.rowButton}
      />
      <Button
        preset="secondary"
        label={t("crossDevice.deny")}
        isDisabled={isConfirming}
        onPress={onDeny}
        style={isShortWindow && styles.rowButton}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: "row-reverse", flexWrap: "wrap" },
  rowButton: { flexGrow: 1 },
})
