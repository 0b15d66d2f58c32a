import Copy from "lucide-react-native/icons/copy"
import type { ReactElement } from "react"

import { IconButton } from "@app/components/base/IconButton"
import { useClipboard } from "@app/hooks/useClipboard"
import { t } from "@app/i18n/translate"

interface CopyButtonProps {
  name: string
  text: string
  isSecret: boolean
}

export function CopyButton({ name, text, isSecret }: CopyButtonProps): ReactElement {
  const { copySecret, copyText } = useClipboard()
  const copy = isSecret ? copySecret : copyText
  return (
    <IconButton
      icon={Copy}
      label={t("common.copy", { name })}
      color="textSecondary"
      onPress={() => copy(name, text)}
    />
  )
}
