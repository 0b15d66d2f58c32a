import { StyleSheet } from "react-native"
import type { ReactElement } from "react"

import { minHeights } from "@app/theme/tokens"

import { Icon, type IconProps } from "./Icon"
import { Touchable } from "./Touchable"

interface IconButtonProps extends IconProps {
  label: string
  onPress: () => void
}

export function IconButton({ label, onPress, ...iconProps }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon {...iconProps} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: minHeights.touchTarget,
    height: minHeights.touchTarget,
    borderRadius: minHeights.touchTarget / 2,
    alignItems: "center",
    justifyContent: "center",
  },
})
