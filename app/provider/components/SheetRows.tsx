import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { SiteIcon } from "@app/components/vault/SiteIcon"

import type { SheetRow } from "../SheetView"
import { SHEET_ICONS } from "./sheetIcons"

interface SheetRowsProps {
  rows: SheetRow[]
  onPress: (id: string) => void
}

export function SheetRows({ rows, onPress }: SheetRowsProps): ReactElement {
  return (
    <Card hasTiles>
      {rows.map(({ id, title, subtitle, icon, site }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={subtitle}
          isTruncated
          leading={
            icon ? (
              <IconTile icon={SHEET_ICONS[icon.name]} tone={icon.tone} />
            ) : (
              <SiteIcon host={site?.websites[0]} name={site?.title ?? title} />
            )
          }
          onPress={() => onPress(id)}
        />
      ))}
    </Card>
  )
}
