import FileText from "lucide-react-native/icons/file-text"
import type { ReactElement } from "react"

import { Card } from "./Card"
import { IconTile } from "./IconTile"
import { ListRow } from "./ListRow"

export function FileCard({ name, details }: { name: string; details: string }): ReactElement {
  return (
    <Card>
      <ListRow leading={<IconTile icon={FileText} tone="info" />} title={name} subtitle={details} />
    </Card>
  )
}
