import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { ValueRow } from "@app/components/base/ValueRow"

import type { SheetDetail } from "../SheetView"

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
