import { View } from "react-native"
import CircleX from "lucide-react-native/icons/circle-x"
import Search from "lucide-react-native/icons/search"
import type { ReactElement } from "react"

import { t } from "@app/i18n/translate"
import { createStyles } from "@app/theme/createStyles"
import { minHeights, radii, spacing } from "@app/theme/tokens"

import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { TextInput, type TextInputProps } from "./TextInput"

interface SearchFieldProps extends TextInputProps {
  value: string
  onChangeText: (text: string) => void
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textSecondary" size={20} />
      <TextInput role="searchbox" aria-label={t("vault.search")} enterKeyHint="search" {...props} />
      {props.value !== "" && (
        <IconButton
          icon={CircleX}
          label={t("common.clearSearch")}
          color="textSecondary"
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: minHeights.touchTarget,
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
}))
