import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { Keyboard } from "react-native"
import { type NavigationAction, usePreventRemove } from "@react-navigation/native"
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form"

import { Button } from "@app/components/base/Button"
import { ConfirmSheet } from "@app/components/base/ConfirmSheet"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { showToast } from "@app/components/base/toasts"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import type { Vault, VaultItem } from "@core/vault/model"
import { putItems } from "@core/vault/operations"

interface EditorLayoutProps<Input extends FieldValues, Output> {
  title: string
  isNew: boolean
  form: UseFormReturn<Input, unknown, Output>
  /** Builds the item to store from the valid form and the latest vault. */
  buildItem: (values: Output, vault: Vault, now: string) => VaultItem
  children: ReactNode
}

/** Saves a form from its header, and asks before unsaved changes are discarded. */
export function EditorLayout<Input extends FieldValues, Output>({
  title,
  isNew,
  form,
  buildItem,
  children,
}: EditorLayoutProps<Input, Output>): ReactElement {
  const navigation = useAppNavigation()
  const updateVault = useVaultUpdate()
  const [savedItem, setSavedItem] = useState<VaultItem | null>(null)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  const { isDirty, isSubmitting } = form.formState
  const isSaved = savedItem !== null

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    Keyboard.dismiss()
    setBlockedAction(data.action)
  })

  // Leaves in an effect, after the render that lifts the guard above.
  useEffect(() => {
    if (!savedItem) return
    // The site is waiting for the first code, which would be hard to find in a long list.
    const needsFirstCode = isNew && savedItem.type === "login" && savedItem.totp !== null
    if (needsFirstCode) navigation.replace("ItemDetail", { itemId: savedItem.id })
    else navigation.goBack()
  }, [isNew, navigation, savedItem])

  const submitForm = form.handleSubmit((values) => {
    let item: VaultItem | null = null
    const isStored = updateVault((vault, now) => {
      item = buildItem(values, vault, now)
      return putItems(vault, [item], now)
    })
    if (!isStored) return
    showToast(t("editor.saved"))
    setSavedItem(item)
  })

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <Header preset="close" title={title}>
            <Button
              isCompact
              label={t("common.save")}
              isDisabled={isSubmitting || isSaved}
              onPress={() => void submitForm()}
            />
          </Header>
        }
      >
        {children}
      </Screen>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title={t("editor.discard.title")}
        message={t("editor.discard.message")}
        confirmLabel={t("editor.discard.confirm")}
        cancelLabel={t("editor.discard.cancel")}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </FormProvider>
  )
}
