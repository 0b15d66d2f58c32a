import { StyleSheet } from "react-native"
import type { ReactElement } from "react"

import { spacing } from "@app/theme/tokens"

import { Overlay } from "./Overlay"
import { SheetPanel, type SheetPanelProps } from "./SheetPanel"
import { Text } from "./Text"

export interface SheetProps extends Omit<SheetPanelProps, "header"> {
  isOpen: boolean
  title: string
  message?: string
}

export function Sheet({ isOpen, title, message, children, ...props }: SheetProps): ReactElement {
  return (
    <Overlay label={title} isOpen={isOpen} onClose={props.onClose}>
      <SheetPanel
        {...props}
        header={
          <Text preset="heading" role="heading" numberOfLines={3}>
            {title}
          </Text>
        }
      >
        {message !== undefined && (
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
        )}
        {children}
      </SheetPanel>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
})
