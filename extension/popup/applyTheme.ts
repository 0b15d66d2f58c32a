import { type Colors, darkColors, lightColors } from "@assets/colors"

/** Defines a CSS variable for each of the app's colour tokens. */
export function applyTheme(): void {
  for (const name of Object.keys(lightColors) as (keyof Colors)[]) {
    const color = `light-dark(${lightColors[name]}, ${darkColors[name]})`
    document.documentElement.style.setProperty(`--${name}`, color)
  }
}
