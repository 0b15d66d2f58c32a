import type { Colors } from "@assets/colors"

export type ColorName = keyof Colors

/** A colour that has a matching `…Container` background. */
export type Tone = "primary" | "warning" | "danger" | "passkey" | "info"

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const

export const radii = { icon: 12, control: 14, card: 16, sheet: 28, pill: 999 } as const

export const minHeights = { row: 66, control: 52, touchTarget: 48 } as const

/** Each name is both the font's file name (Android) and its PostScript name (iOS). */
export const fonts = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
  mono: "JetBrainsMono-Medium",
} as const

/** WCAG asks for 200%. iOS goes up to 357%, where a row has no room for one word. */
export const MAX_FONT_SCALE = 2

export const MOTION_DURATION_MS = 240
