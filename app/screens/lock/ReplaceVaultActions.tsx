import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"

import { ResetSheet } from "./ResetSheet"

/** The ways to replace a vault that does not open. */
export function ReplaceVaultActions({ isPrimary = true }: { isPrimary?: boolean }): ReactElement {
  const navigation = useAppNavigation()
  const resetSheet = useDisclosure()
  return (
    <>
      <Button
        preset={isPrimary ? "primary" : "secondary"}
        label={t("lock.import")}
        onPress={() => navigation.navigate("RestoreBackup")}
      />
      <Button preset="dangerText" label={t("lock.reset.action")} onPress={resetSheet.open} />
      <ResetSheet isOpen={resetSheet.isOpen} onClose={resetSheet.close} />
    </>
  )
}
