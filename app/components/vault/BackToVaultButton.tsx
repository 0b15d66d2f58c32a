import type { ReactElement } from "react"

import { Button, type ButtonProps } from "@app/components/base/Button"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"

export function BackToVaultButton({
  preset = "secondary",
}: Pick<ButtonProps, "preset">): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Button preset={preset} label={t("common.backToVault")} onPress={() => navigation.popToTop()} />
  )
}
