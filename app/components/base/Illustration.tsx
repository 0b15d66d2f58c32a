import { View } from "react-native"
import KeyRound from "lucide-react-native/icons/key-round"
import StickyNote from "lucide-react-native/icons/sticky-note"
import Timer from "lucide-react-native/icons/timer"
import type { ReactElement, ReactNode } from "react"

import { useIsShortWindow } from "@app/hooks/useIsShortWindow"
import { createStyles } from "@app/theme/createStyles"
import { radii, type Tone } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

import { IconTile } from "./IconTile"

const OUTER_SIZE = 208
const COMPACT_SCALE = 0.62

interface IllustrationProps {
  tone?: Tone
  /** Adds a passkey, a code and a note on the outer ring. */
  hasItemTiles?: boolean
  children: ReactNode
}

/** Two concentric circles around an icon or the logo. It shrinks on short screens. */
export function Illustration({
  tone = "primary",
  hasItemTiles = false,
  children,
}: IllustrationProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const isCompact = useIsShortWindow()
  return (
    <View aria-hidden style={[styles.circle, styles.outer, isCompact && styles.compact]}>
      <View style={[styles.circle, styles.inner, { backgroundColor: colors[`${tone}Container`] }]}>
        {children}
      </View>
      {hasItemTiles && (
        <>
          <View style={styles.passkeyTile}>
            <IconTile icon={KeyRound} tone="passkey" size={44} />
          </View>
          <View style={styles.codeTile}>
            <IconTile icon={Timer} tone="info" size={44} />
          </View>
          <View style={styles.noteTile}>
            <IconTile icon={StickyNote} tone="warning" size={44} />
          </View>
        </>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  outer: {
    alignSelf: "center",
    width: OUTER_SIZE,
    height: OUTER_SIZE,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  compact: {
    transform: [{ scale: COMPACT_SCALE }],
    marginVertical: (OUTER_SIZE * (COMPACT_SCALE - 1)) / 2,
  },
  inner: { width: 152, height: 152 },
  passkeyTile: { position: "absolute", left: -6, top: 34 },
  codeTile: { position: "absolute", right: -12, top: 62 },
  noteTile: { position: "absolute", left: 38, bottom: -10 },
}))
