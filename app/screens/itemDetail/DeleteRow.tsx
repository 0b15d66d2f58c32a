import { type ReactElement, useState } from "react"
import { observer } from "mobx-react-lite"

import { Card } from "@app/components/base/Card"
import { ConfirmSheet } from "@app/components/base/ConfirmSheet"
import { ListRow } from "@app/components/base/ListRow"
import { SwitchRow } from "@app/components/base/SwitchRow"
import { showToast } from "@app/components/base/toasts"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useVaultStore } from "@app/stores/storeContexts"
import type { VaultItem } from "@core/vault/model"
import { deleteItems } from "@core/vault/operations"

export const DeleteRow = observer(function DeleteRow({ item }: { item: VaultItem }): ReactElement {
  const navigation = useAppNavigation()
  const updateVault = useVaultUpdate()
  const sheet = useDisclosure()
  const passkeys = useVaultStore().passkeysByLoginId.get(item.id) ?? []
  const [includesPasskeys, setIncludesPasskeys] = useState(false)

  function deleteItem(): void {
    const itemIds = [item, ...(includesPasskeys ? passkeys : [])].map(({ id }) => id)
    if (!updateVault((vault, now) => deleteItems(vault, itemIds, now))) return
    navigation.goBack()
    showToast(t("item.delete.done", { title: item.title }))
  }

  return (
    <>
      <ListRow
        title={t(`item.delete.${item.type}`)}
        titleColor="danger"
        trailing={null}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("item.delete.title", { title: item.title })}
        message={getConsequence(item)}
        confirmLabel={t("item.delete.confirm")}
        onConfirm={deleteItem}
      >
        {passkeys.length > 0 && (
          <Card>
            <SwitchRow
              title={t("item.delete.includePasskeys", { count: passkeys.length })}
              isOn={includesPasskeys}
              onChange={setIncludesPasskeys}
            />
          </Card>
        )}
      </ConfirmSheet>
    </>
  )
})

function getConsequence(item: VaultItem): string {
  if (item.type === "passkey") return t("item.delete.passkeyMessage", { rpId: item.rpId })
  return t(item.type === "login" && item.totp ? "item.delete.totpMessage" : "item.delete.message")
}
