import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon } from "@app/components/base/Icon"
import { Touchable } from "@app/components/base/Touchable"
import { t } from "@app/i18n/translate"
import { createStyles } from "@app/theme/createStyles"
import { spacing } from "@app/theme/tokens"

export const ADD_BUTTON_SIZE = 58

export function AddButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles()
  const bottom = useSafeAreaInsets().bottom + spacing.lg
  return (
    <Touchable
      aria-label={t("vault.add.open")}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    >
      <Icon icon={Plus} color="onPrimary" size={26} />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 20,
    backgroundColor: colors.primary,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.22)",
  },
}))
