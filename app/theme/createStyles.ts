import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native"

import { darkTheme, lightTheme, type Theme, useTheme } from "./useTheme"

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStyles<Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme))
  const darkStyles = StyleSheet.create(buildStyles(darkTheme))
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
