import type { ReactElement } from "react"

import { t } from "@app/i18n/translate"

import { Button, type ButtonProps } from "./Button"
import { Sheet, type SheetProps } from "./Sheet"

interface ConfirmSheetProps extends Omit<SheetProps, "footer"> {
  confirmLabel: string
  confirmPreset?: ButtonProps["preset"]
  cancelLabel?: string
  onConfirm: () => void
}

export function ConfirmSheet({
  confirmLabel,
  confirmPreset = "danger",
  cancelLabel = t("common.cancel"),
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    sheetProps.onClose()
    onConfirm()
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button preset={confirmPreset} label={confirmLabel} onPress={handleConfirm} />
          <Button preset="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
        </>
      }
    />
  )
}
