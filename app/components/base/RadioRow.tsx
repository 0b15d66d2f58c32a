import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"

import { Icon } from "./Icon"
import { ListRow, type ListRowProps } from "./ListRow"

interface RadioRowProps extends Omit<ListRowProps, "trailing"> {
  isSelected: boolean
  onPress: () => void
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? "primary" : "outline"} />
      }
    />
  )
}
