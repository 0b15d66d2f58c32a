import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import type { ReactElement } from "react"

import { t } from "@app/i18n/translate"

import { IconButton } from "./IconButton"

interface RevealButtonProps {
  name: string
  isRevealed: boolean
  onChange: (isRevealed: boolean) => void
}

export function RevealButton({ name, isRevealed, onChange }: RevealButtonProps): ReactElement {
  return (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? "common.hide" : "common.show", { name })}
      color="textSecondary"
      onPress={() => onChange(!isRevealed)}
    />
  )
}
