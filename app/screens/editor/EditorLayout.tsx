import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { Keyboard } from "react-native"
import { type NavigationAction, usePreventRemove } from "@react-navigation/native"
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form"

import { Button } from "@app/components/base/Button"
import { ConfirmSheet } from "@app/components/base/ConfirmSheet"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { showToast } from "@app/components/base/ToastHost"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import type { Vault, VaultItem } from "@core/vault/model"
import { putItems } from "@core/vault/operations"

interface EditorLayoutProps<Input extends FieldValues, Output> {
  title: string
  form: UseFormReturn<Input, unknown, Output>
  /** Builds the item to store from the valid form and the latest vault. */
  buildItem: (values: Output, vault: Vault, now: string) => VaultItem
  children: ReactNode
}

/** Saves a form from its header, and asks before unsaved changes are discarded. */
export function EditorLayout<Input extends FieldValues, Output>({
  title,
  form,
  buildItem,
  children,
}: EditorLayoutProps<Input, Output>): ReactElement {
  const navigation = useAppNavigation()
  const updateVault = useVaultUpdate()
  const [isSaved, setIsSaved] = useState(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  const { isDirty, isSubmitting } = form.formState

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    Keyboard.dismiss()
    setBlockedAction(data.action)
  })

  // Leaves in an effect, after the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  const submitForm = form.handleSubmit((values) => {
    if (!updateVault((vault, now) => putItems(vault, [buildItem(values, vault, now)], now))) return
    showToast(t("editor.saved"))
    setIsSaved(true)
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
