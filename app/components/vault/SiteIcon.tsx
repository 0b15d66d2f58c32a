import type { ReactElement } from "react"
import Svg, { Path } from "react-native-svg"

import { Text } from "@app/components/base/Text"
import { Tile, TILE_SIZE } from "@app/components/base/Tile"
import type { Tone } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"
import siteIcons from "@assets/siteIcons.json"
import { getMatchingDomains } from "@core/matching/domains"

const MONOGRAM_TONES: Tone[] = ["primary", "info", "danger", "warning", "passkey"]

const iconsByDomain = new Map(
  siteIcons.flatMap((icon) => icon.domains.map((domain) => [domain, icon] as const))
)

interface SiteIconProps {
  /** A normalised host. It alone selects a bundled icon, so a title cannot imitate a brand. */
  host: string | undefined
  /** Supplies the monogram. */
  name: string
  size?: number
}

export function SiteIcon({ host, name, size = TILE_SIZE }: SiteIconProps): ReactElement {
  const { colors, isDark } = useTheme()
  const domains = host === undefined ? [] : getMatchingDomains(host)
  const icon = domains.map((domain) => iconsByDomain.get(domain)).find(Boolean)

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

  const tone = selectTone(host ?? name)
  const [monogram = ""] = name.trim().toUpperCase()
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

function selectTone(text: string): Tone {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return MONOGRAM_TONES[checksum % MONOGRAM_TONES.length] ?? "primary"
}
