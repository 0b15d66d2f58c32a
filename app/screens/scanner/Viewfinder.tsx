import { ScrollView, useWindowDimensions, View } from "react-native"
import type { ReactElement, ReactNode } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Svg, { G, Path } from "react-native-svg"

import { createStyles } from "@app/theme/createStyles"
import { spacing } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

const MAX_FRAME_SIZE = 260
const MAX_FRAME_HEIGHT_RATIO = 0.32
// The top left corner, in a 100 by 100 view box.
const CORNER_SCRIM_PATH = "M0 0H13A13 13 0 0 0 0 13Z"
const CORNER_BRACKET_PATH = "M1 24V13A12 12 0 0 1 13 1H24"

interface ViewfinderProps {
  header: ReactNode
  message: ReactNode
  footer: ReactNode
  /** The camera view. */
  children: ReactNode
}

/** Dims the camera's picture around a central frame, which is the area that Android decodes. */
export function Viewfinder({ header, message, footer, children }: ViewfinderProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const frameSize = Math.min(MAX_FRAME_SIZE, Math.round(height * MAX_FRAME_HEIGHT_RATIO))

  return (
    <View style={styles.screen}>
      {children}
      <View style={styles.scrim}>
        <View style={{ marginTop: insets.top }}>{header}</View>
      </View>
      <View aria-hidden style={styles.frameRow}>
        <View style={styles.scrim} />
        <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100">
          {[0, 90, 180, 270].map((angle) => (
            <G key={angle} transform={`rotate(${angle} 50 50)`}>
              <Path d={CORNER_SCRIM_PATH} fill={colors.scrim} />
              <Path
                d={CORNER_BRACKET_PATH}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </G>
          ))}
        </Svg>
        <View style={styles.scrim} />
      </View>
      <View style={styles.scrim}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.message}>
          {message}
        </ScrollView>
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  // Taps and pinches reach the camera, which focuses and zooms.
  frameRow: { flexDirection: "row", pointerEvents: "none" },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}))
