import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"

import { ResetSheet } from "./ResetSheet"

/** The ways forward from a vault that does not open. */
export function ReplaceVaultActions(): ReactElement {
  const resetSheet = useDisclosure()
  return (
    <>
      <Button preset="dangerText" label={t("lock.reset.action")} onPress={resetSheet.open} />
      <ResetSheet isOpen={resetSheet.isOpen} onClose={resetSheet.close} />
    </>
  )
}
