import { StyleSheet, View } from "react-native"
import type { ReactElement } from "react"

import { Icon } from "@app/components/base/Icon"
import { IconTile } from "@app/components/base/IconTile"
import { Text } from "@app/components/base/Text"
import { useIsShortWindow } from "@app/hooks/useIsShortWindow"
import { spacing } from "@app/theme/tokens"

import type { SheetView } from "../SheetView"
import { SHEET_ICONS } from "./sheetIcons"

export function SheetHeading({ view }: { view: SheetView }): ReactElement {
  const { icon, title, status, message, details } = view
  // On a small phone, the origin must fit without scrolling.
  const hasRoomForIcon = !useIsShortWindow() || !details
  const isCentered = icon !== undefined
  return (
    <View aria-live="polite" style={styles.heading}>
      {icon && hasRoomForIcon && (
        <View style={styles.icon}>
          <IconTile icon={SHEET_ICONS[icon.name]} tone={icon.tone} size={72} />
        </View>
      )}
      <Text preset="heading" role="heading" isCentered={isCentered}>
        {title}
      </Text>
      {status && (
        <View style={[styles.status, isCentered && styles.centeredStatus]}>
          <Icon icon={SHEET_ICONS[status.icon.name]} color={status.icon.tone} size={16} />
          <Text preset="secondary" style={styles.statusText}>
            {status.text}
          </Text>
        </View>
      )}
      {message !== undefined && (
        <Text color="textSecondary" isCentered={isCentered}>
          {message}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  icon: { alignItems: "center", paddingBottom: spacing.md },
  status: { flexDirection: "row", alignItems: "center", gap: 6 },
  centeredStatus: { justifyContent: "center" },
  statusText: { flexShrink: 1 },
})
