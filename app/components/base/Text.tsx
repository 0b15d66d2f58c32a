import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import type { ReactElement } from "react"

import { type ColorName, fonts, MAX_FONT_SCALE } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

export interface TextProps extends NativeTextProps {
  /** `inline` inherits its font from the enclosing `Text`. */
  preset?: keyof typeof presets
  weight?: keyof typeof fonts
  color?: ColorName
  isCentered?: boolean
}

export function Text({
  preset = "body",
  weight,
  color = preset === "secondary" || preset === "caption" ? "textSecondary" : "text",
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        presets[preset],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  )
}

const presets = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  mono: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 22 },
  monoLarge: { fontFamily: fonts.mono, fontSize: 22, lineHeight: 30 },
  inline: {},
})
