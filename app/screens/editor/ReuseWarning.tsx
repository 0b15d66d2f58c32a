import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { useVaultStore } from "@app/stores/storeContexts"
import { isLogin } from "@core/vault/items"

interface ReuseWarningProps {
  password: string
  /** The login that is being edited, if it is stored. */
  itemId?: string
}

export const ReuseWarning = observer(function ReuseWarning({
  password,
  itemId,
}: ReuseWarningProps): ReactElement | null {
  const { items } = useVaultStore()
  if (password === "") return null

  const otherLogins = items.filter(
    (item) => isLogin(item) && item.password === password && item.id !== itemId
  )
  if (otherLogins.length === 0) return null

  return (
    <Text preset="caption" color="warning" aria-live="polite">
      {t("editor.reused", { count: otherLogins.length })}
    </Text>
  )
})
