import { createContext, useContext } from "react"
import { useColorScheme } from "react-native"

import { type Colors, darkColors, lightColors } from "@assets/colors"

export interface Theme {
  colors: Colors
  isDark: boolean
}

export const lightTheme: Theme = { colors: lightColors, isDark: false }
export const darkTheme: Theme = { colors: darkColors, isDark: true }

/** Fixes the theme of a subtree, whatever the system's appearance is. */
export const ThemeOverrideContext = createContext<Theme | null>(null)

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === "dark" ? darkTheme : lightTheme
  return useContext(ThemeOverrideContext) ?? systemTheme
}
