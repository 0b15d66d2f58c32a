import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"

import type { Tone } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

import { Icon } from "./Icon"
import { Tile, TILE_SIZE } from "./Tile"

interface IconTileProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

export function IconTile({
  icon,
  tone = "primary",
  size = TILE_SIZE,
}: IconTileProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Tile size={size} style={{ backgroundColor: colors[`${tone}Container`] }}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </Tile>
  )
}
