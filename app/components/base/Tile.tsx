import { StyleSheet, View, type ViewProps } from "react-native"
import type { ReactElement } from "react"

import { radii } from "@app/theme/tokens"

export const TILE_SIZE = 40

/** A decorative rounded square that centres its content. */
export function Tile({ size, style, children }: ViewProps & { size: number }): ReactElement {
  const borderRadius = (radii.icon * size) / TILE_SIZE
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius }, style]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } })
