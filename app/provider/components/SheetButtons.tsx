import { StyleSheet, View } from "react-native"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { spacing } from "@app/theme/tokens"

import type { SheetButton } from "../SheetView"
import { SHEET_ICONS } from "./sheetIcons"

interface SheetButtonsProps {
  buttons: SheetButton[]
  onPress: (id: string) => void
}

export function SheetButtons({ buttons, onPress }: SheetButtonsProps): ReactElement {
  const isRow = buttons.every(({ preset }) => preset === "secondary")
  return (
    <View style={[styles.buttons, isRow && styles.row]}>
      {buttons.map(({ id, label, preset, icon }) => (
        <Button
          key={id}
          label={label}
          preset={preset}
          icon={icon && SHEET_ICONS[icon]}
          style={isRow && styles.rowButton}
          onPress={() => onPress(id)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap" },
  rowButton: { flexGrow: 1 },
})
