import { ActivityIndicator } from "react-native"
import type { ReactElement } from "react"

import { t } from "@app/i18n/translate"
import { useTheme } from "@app/theme/useTheme"

export function Spinner({ size = "large" }: { size?: "small" | "large" }): ReactElement {
  const { colors } = useTheme()
  return <ActivityIndicator aria-label={t("common.loading")} size={size} color={colors.primary} />
}
