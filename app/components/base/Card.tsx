import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"

import { createStyles } from "@app/theme/createStyles"
import { radii, spacing } from "@app/theme/tokens"

import { SectionTitle } from "./SectionTitle"
import { Separator } from "./Separator"

interface CardProps {
  /** A caption above the card. */
  title?: string
  /** Aligns the separators with the text of rows that start with a tile. */
  hasTiles?: boolean
  children: ReactNode
}

/** A group of rows, with a separator between each two direct children. */
export function Card({ title, hasTiles = false, children }: CardProps): ReactElement {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator followsTile={hasTiles} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: "hidden" },
}))
