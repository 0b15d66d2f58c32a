import { isValidElement, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { LucideIcon } from "lucide-react-native"

import { spacing, type Tone } from "@app/theme/tokens"

import { Icon } from "./Icon"
import { Illustration } from "./Illustration"
import { Text } from "./Text"

interface StateViewProps {
  /** An icon, or an element such as the logo or a spinner. */
  icon: LucideIcon | ReactElement
  tone?: Tone
  hasItemTiles?: boolean
  title: string
  message?: string
  /** Details or actions below the message. */
  children?: ReactNode
}

/** A centred empty, loading, error or success state. */
export function StateView(props: StateViewProps): ReactElement {
  const { icon, tone = "primary", hasItemTiles, title, message, children } = props
  return (
    <View style={styles.state}>
      <Illustration tone={tone} hasItemTiles={hasItemTiles}>
        {isValidElement(icon) ? icon : <Icon icon={icon} color={tone} size={64} />}
      </Illustration>
      <View aria-live="polite" style={styles.text}>
        <Text preset="heading" role="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {!!children && <View style={styles.details}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, paddingVertical: spacing.lg },
  text: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  details: { gap: spacing.sm },
})
