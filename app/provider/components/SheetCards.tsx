import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { ValueRow } from "@app/components/base/ValueRow"
import { SiteIcon } from "@app/components/vault/SiteIcon"

import type { SheetDetail, SheetRow } from "../SheetView"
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

interface SheetDetailsProps {
  details: SheetDetail[]
  onPress: (id: string) => void
}

export function SheetDetails({ details, onPress }: SheetDetailsProps): ReactElement {
  return (
    <Card>
      {details.map(({ label, value, button }) => (
        <ValueRow key={label} label={label} value={value}>
          {button && (
            <Button
              preset="text"
              isCompact
              label={button.label}
              onPress={() => onPress(button.id)}
            />
          )}
        </ValueRow>
      ))}
    </Card>
  )
}
