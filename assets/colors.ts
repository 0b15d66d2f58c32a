// The colour tokens of the app, the browser extension and the relay's page.

export const lightColors = {
  background: "#F4F6F4",
  surface: "#FFFFFF",
  surfaceVariant: "#E9EDE9",
  separator: "#E1E6E1",
  outline: "#848F86",
  scrim: "rgba(8, 12, 9, 0.62)",
  text: "#171D18",
  textSecondary: "#5B665D",
  primary: "#1F7A33",
  primaryContainer: "#E3F3E5",
  onPrimary: "#FFFFFF",
  warning: "#955800",
  warningContainer: "#FDF0D5",
  countdownWarning: "#C77700",
  danger: "#B92F1A",
  dangerContainer: "#FCE9E5",
  passkey: "#5B45C9",
  passkeyContainer: "#ECE9FC",
  info: "#1560BD",
  infoContainer: "#E4EEFB",
}

export type Colors = typeof lightColors

export const darkColors: Colors = {
  background: "#0E120F",
  surface: "#1A201B",
  surfaceVariant: "#252D26",
  separator: "#2B342C",
  outline: "#69756B",
  scrim: "rgba(0, 0, 0, 0.66)",
  text: "#EEF3EE",
  textSecondary: "#9CA89E",
  primary: "#6CCB7E",
  primaryContainer: "#19301E",
  onPrimary: "#06210C",
  warning: "#F2B84B",
  warningContainer: "#352A11",
  countdownWarning: "#F2B84B",
  danger: "#FF8F7A",
  dangerContainer: "#3A1C17",
  passkey: "#B3A6FF",
  passkeyContainer: "#282348",
  info: "#84B8FF",
  infoContainer: "#172A44",
}
