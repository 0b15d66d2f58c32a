import type { ReactElement } from "react"
import Svg, { Path } from "react-native-svg"

import { Text } from "@app/components/base/Text"
import { Tile, TILE_SIZE } from "@app/components/base/Tile"
import { useTheme } from "@app/theme/useTheme"

import { resolveSiteIcon } from "./resolveSiteIcon"

interface SiteIconProps {
  /** A normalised host. */
  host: string | undefined
  /** Supplies the monogram. */
  name: string
  size?: number
}

export function SiteIcon({ host, name, size = TILE_SIZE }: SiteIconProps): ReactElement {
  const { colors, isDark } = useTheme()
  const { icon, monogram, tone } = resolveSiteIcon(host, name)

  if (icon) {
    const border = isDark && { borderWidth: 1, borderColor: "rgba(255, 255, 255, 0.1)" }
    return (
      <Tile size={size} style={[{ backgroundColor: icon.background }, border]}>
        <Svg width={size * 0.56} height={size * 0.56} viewBox="0 0 24 24">
          <Path d={icon.path} fill={icon.foreground} />
        </Svg>
      </Tile>
    )
  }

  return (
    <Tile size={size} style={{ backgroundColor: colors[`${tone}Container`] }}>
      <Text
        weight="bold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {monogram}
      </Text>
    </Tile>
  )
}
