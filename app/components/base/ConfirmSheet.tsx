import type { ReactElement } from "react"

import { t } from "@app/i18n/translate"

import { Button } from "./Button"
import { Sheet, type SheetProps } from "./Sheet"

interface ConfirmSheetProps extends Omit<SheetProps, "footer"> {
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
}

export function ConfirmSheet({
  confirmLabel,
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
          <Button preset="danger" label={confirmLabel} onPress={handleConfirm} />
          <Button preset="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
        </>
      }
    />
  )
}
