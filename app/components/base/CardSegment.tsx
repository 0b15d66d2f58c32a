import { View } from "react-native"
import type { ReactElement, ReactNode } from "react"

import { createStyles } from "@app/theme/createStyles"
import { radii } from "@app/theme/tokens"

import { Separator } from "./Separator"

interface CardSegmentProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row of a virtualised list, drawn so that adjacent rows look like a single `Card`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator followsTile />}
      {children}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  segment: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}))
