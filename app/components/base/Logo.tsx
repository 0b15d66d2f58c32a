import { View } from "react-native"
import type { ReactElement } from "react"
import Svg, { Circle, Path, Rect } from "react-native-svg"

import { lightColors } from "@assets/colors"

const LEAF_PATH = "M3 0C5-11 14-16 26-15 24-4 15 1 3 0z"
const WHITE = "#FFFFFF"
const PALE_GREEN = "#BDE8C4"

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={27} fill={lightColors.primary} />
        <Circle cx={48} cy={70} r={10} fill="none" stroke={WHITE} strokeWidth={6} />
        <Path d="M48 60V28" stroke={WHITE} strokeWidth={5} strokeLinecap="round" />
        <Path d="M48 30c-6-6-5-13 0-18 5 5 6 12 0 18z" fill={WHITE} />
        <Path d={LEAF_PATH} transform="translate(48 55)" fill={WHITE} />
        <Path d={LEAF_PATH} transform="translate(48 55) scale(-1 1)" fill={PALE_GREEN} />
        <Path d={LEAF_PATH} transform="translate(48 42) scale(0.76)" fill={WHITE} />
        <Path d={LEAF_PATH} transform="translate(48 42) scale(-0.76 0.76)" fill={PALE_GREEN} />
      </Svg>
    </View>
  )
}
