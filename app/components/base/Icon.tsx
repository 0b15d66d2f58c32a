import { View } from "react-native"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"

import type { ColorName } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

export interface IconProps {
  icon: LucideIcon
  color?: ColorName
  size?: number
  isFilled?: boolean
}

export function Icon({
  icon: Glyph,
  color = "text",
  size = 22,
  isFilled = false,
}: IconProps): ReactElement {
  const tint = useTheme().colors[color]
  return (
    <View aria-hidden>
      <Glyph size={size} color={tint} fill={isFilled ? tint : "none"} strokeWidth={1.9} />
    </View>
  )
}
