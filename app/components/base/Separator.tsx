import { View } from "react-native"
import type { ReactElement } from "react"

import { createStyles } from "@app/theme/createStyles"
import { spacing } from "@app/theme/tokens"

import { TILE_SIZE } from "./Tile"

export function Separator({ followsTile = false }: { followsTile?: boolean }): ReactElement {
  const styles = useStyles()
  return <View style={[styles.separator, followsTile && styles.afterTile]} />
}

const useStyles = createStyles(({ colors }) => ({
  separator: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.separator },
  afterTile: { marginLeft: spacing.lg + TILE_SIZE + spacing.md },
}))
